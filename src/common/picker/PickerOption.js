import {StyleSheet} from 'react-native';
import {inputStyles} from 'common/controls/inputStyles';
import Box from 'common/primitives/Box';
import Icon from 'common/primitives/Icon';
import Text from 'common/primitives/Text';
import Touchable from 'common/primitives/Touchable';
import {colors, sizes, spacing} from 'theme';

/** A row of a picker's list. Where several can be chosen, each has a box to tick. */
export default function PickerOption({title, isChosen, multiple, ...press}) {
  const isMarked = isChosen && !multiple;
  return (
    <Touchable
      role={multiple ? 'checkbox' : 'radio'}
      aria-checked={isChosen}
      {...press}
      style={[styles.option, isMarked && styles.marked]}>
      {multiple ? (
        <Box style={[styles.box, isChosen && styles.ticked]}>
          {isChosen ? <Icon name="check" size={16} tone="inverse" /> : null}
        </Box>
      ) : null}
      <Text tone={isMarked ? 'accent' : 'default'} style={inputStyles.value}>
        {title}
      </Text>
      {isMarked ? <Icon name="check" tone="accent" /> : null}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  option: {
    minHeight: sizes.touch,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    backgroundColor: colors.surface,
  },
  marked: {backgroundColor: colors.accentTint},
  box: {
    width: 22,
    height: 22,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderColor: colors.control,
    borderRadius: spacing.xs,
  },
  ticked: {borderColor: colors.accentFill, backgroundColor: colors.accentFill},
});
