import {useContext, useEffect} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import {colors, radii, sizes, spacing} from 'theme';
import Button from './Button';
import Icon from './Icon';
import {LayerContext} from './layers';
import Row from './Row';
import Text from './Text';
import {hostToasts} from './toaster';
import {useLayout} from './useLayout';

const LOOKS = {
  success: {icon: 'circle-check', backgroundColor: colors.green},
  error: {icon: 'circle-alert', backgroundColor: colors.red},
  info: {icon: 'info', backgroundColor: colors.navy},
};

// Its slide would be drawn by React frame by frame, in the way of the next tap.
const AT_ONCE = {type: 'timing', duration: 0};

const CONFIG = {
  message: ({isVisible, props, hide}) =>
    isVisible ? <Message {...props} onHide={hide} /> : null,
};

export default function ToastHost() {
  const {top} = useSafeAreaInsets();
  useEffect(() => hostToasts(Toast.show), []);
  return (
    <Toast
      type="message"
      config={CONFIG}
      animationConfig={AT_ONCE}
      swipeable={false}
      topOffset={top + spacing.md}
    />
  );
}

/** On a phone a toast takes the title's place, between the header's buttons. An error needs more room. */
function usePlace(tone) {
  const isInSheet = useContext(LayerContext).level > 0;
  if (!useLayout().isPhone || tone === 'error') {
    return places.centred;
  }
  return isInSheet ? places.sheetTitle : places.pageTitle;
}

// Taps pass through all but the action, so a toast never holds up the next one.
function Message({tone = 'info', message, action, onHide}) {
  const {icon, backgroundColor} = LOOKS[tone];
  const place = usePlace(tone);
  const act = () => {
    onHide();
    action.onPress();
  };
  return (
    <View
      role="alert"
      aria-live="assertive"
      style={[styles.toast, {backgroundColor}, place]}>
      <Row style={styles.words}>
        {action ? null : <Icon name={icon} tone="inverse" />}
        <Text
          variant="label"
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

const roomFor = buttons => spacing.sm + buttons * (sizes.touch + spacing.sm);

const betweenButtons = (left, right) => ({
  alignSelf: 'stretch',
  marginLeft: roomFor(left),
  marginRight: roomFor(right),
});

const places = StyleSheet.create({
  centred: {maxWidth: 560, marginHorizontal: spacing.md},
  pageTitle: betweenButtons(1, 2),
  sheetTitle: betweenButtons(0, 2),
});

const styles = StyleSheet.create({
  toast: {
    minHeight: sizes.touch,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.md,
    boxShadow: `0 6px 24px ${colors.shadow}`,
    pointerEvents: 'box-none',
  },
  words: {
    flexGrow: 1,
    flexShrink: 1,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    pointerEvents: 'none',
  },
  message: {flexShrink: 1},
  action: {margin: spacing.xs, borderRadius: radii.sm},
});
