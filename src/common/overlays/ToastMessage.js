import {StyleSheet, View} from 'react-native';
import Button from 'common/controls/Button';
import {useLayout} from 'common/hooks/useLayout';
import Icon from 'common/primitives/Icon';
import Row from 'common/primitives/Row';
import Text from 'common/primitives/Text';
import {colors, radii, sizes, spacing} from 'theme';

const LOOKS = {
  success: {icon: 'circle-check', backgroundColor: colors.green},
  error: {icon: 'circle-alert', backgroundColor: colors.red},
  info: {icon: 'info', backgroundColor: colors.navy},
};

/** Between a phone's header buttons it `isTight`: smaller words, and no icon. */
export default function ToastMessage({toast, isTight, onHide, onLayout}) {
  const {tone = 'info', message, action} = toast;
  const {icon, backgroundColor} = LOOKS[tone];
  const isSmall = useLayout().isPhone && isTight;
  const act = () => {
    onHide();
    action.onPress();
  };
  return (
    <View
      role="alert"
      aria-live="assertive"
      onLayout={onLayout}
      style={[styles.toast, {backgroundColor}, isTight && styles.wide]}>
      <Row style={styles.words}>
        {!isTight && <Icon name={icon} tone="inverse" />}
        <Text
          variant={isSmall ? 'small' : 'label'}
          weight="medium"
          tone="inverse"
          numberOfLines={action ? 2 : undefined}
          style={styles.message}>
          {message}
        </Text>
      </Row>
      {action ? (
        <Button title={action.label} onPress={act} style={styles.action} />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  // Taps pass through all but the action, so a toast never holds up the next one.
  toast: {
    minHeight: sizes.touch,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.md,
    boxShadow: `0 6px 24px ${colors.shadow}`,
    pointerEvents: 'box-none',
  },
  wide: {alignSelf: 'stretch'},
  words: {
    flexGrow: 1,
    flexShrink: 1,
    paddingHorizontal: 10,
    paddingVertical: 2,
    pointerEvents: 'none',
  },
  message: {flexShrink: 1},
  action: {margin: spacing.xs, borderRadius: radii.sm},
});
