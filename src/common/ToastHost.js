import {useEffect} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import {colors, radii, sizes, spacing} from 'theme';
import Button from './Button';
import Icon from './Icon';
import Row from './Row';
import Text from './Text';
import {resumeToast} from './toaster';

const LOOKS = {
  success: {icon: 'circle-check', backgroundColor: colors.green},
  error: {icon: 'circle-alert', backgroundColor: colors.red},
  info: {icon: 'info', backgroundColor: colors.navy},
};

const CONFIG = {
  message: ({isVisible, props, hide}) =>
    isVisible ? <Message {...props} onHide={hide} /> : null,
};

export default function ToastHost() {
  const {top} = useSafeAreaInsets();
  useEffect(resumeToast, []);
  return (
    <Toast
      type="message"
      config={CONFIG}
      swipeable={false}
      topOffset={top + spacing.md}
    />
  );
}

// Taps pass through all but the action, so a toast never holds up the next one.
function Message({tone = 'info', message, action, onHide}) {
  const {icon, backgroundColor} = LOOKS[tone];
  const act = () => {
    onHide();
    action.onPress();
  };
  return (
    <View
      role="alert"
      aria-live="assertive"
      style={[styles.toast, {backgroundColor}]}>
      <Row style={styles.words}>
        <Icon name={icon} tone="inverse" />
        <Text variant="label" tone="inverse" style={styles.message}>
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
  toast: {
    maxWidth: 560,
    minHeight: sizes.touch,
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: spacing.md,
    borderRadius: radii.md,
    boxShadow: `0 6px 24px ${colors.shadow}`,
    pointerEvents: 'box-none',
  },
  words: {
    flexShrink: 1,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    pointerEvents: 'none',
  },
  message: {flexShrink: 1},
  action: {margin: spacing.xs, borderRadius: radii.sm},
});
