import {useState} from 'react';
import {StyleSheet, TextInput} from 'react-native';
import {useTypedText} from 'common/overlays/sheetStack';
import Box from 'common/primitives/Box';
import Icon from 'common/primitives/Icon';
import Text from 'common/primitives/Text';
import {useTypeStyle} from 'common/primitives/textSize';
import {colors, sizes, spacing} from 'theme';
import {inputStyles} from './inputStyles';
import Labelled from './Labelled';

/** A labelled text field. Props it does not name go to the TextInput. */
export default function Field({
  label,
  hideLabel,
  error,
  hint,
  icon,
  suffix,
  right,
  disabled,
  style,
  boxStyle,
  onFocus,
  onBlur,
  ...input
}) {
  const [isFocused, setFocused] = useState(false);
  const {fontFamily, fontSize} = useTypeStyle('label');
  const typedText = useTypedText(input);
  return (
    <Labelled {...{label, hideLabel, error, hint, style}}>
      <Box
        style={[
          inputStyles.box,
          isFocused && inputStyles.focused,
          error && inputStyles.invalid,
          disabled && inputStyles.disabled,
          boxStyle,
        ]}>
        {icon ? <Icon name={icon} /> : null}
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          readOnly={disabled}
          placeholderTextColor={colors.muted}
          disableFullscreenUI
          {...input}
          {...typedText}
          onFocus={event => {
            setFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setFocused(false);
            onBlur?.(event);
          }}
          style={[
            inputStyles.value,
            styles.input,
            input.multiline && styles.multiline,
            {fontFamily, fontSize},
          ]}
        />
        {suffix ? <Text tone="muted">{suffix}</Text> : null}
        {right ? <Box style={styles.right}>{right}</Box> : null}
      </Box>
    </Labelled>
  );
}

const styles = StyleSheet.create({
  // The box's border shows the focus, in place of the browser's outline.
  input: {
    minHeight: sizes.touch,
    marginVertical: -1,
    padding: 0,
    color: colors.text,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  multiline: {
    minHeight: 88,
    paddingVertical: spacing.md,
    textAlignVertical: 'top',
  },
  right: {marginVertical: -1, marginRight: -spacing.md},
});
