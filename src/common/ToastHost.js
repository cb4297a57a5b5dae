import {useContext, useEffect} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import {useSelector} from 'react-redux';
import {selectChangeDue} from 'store/payment/selectors';
import {selectOnline} from 'store/sync/selectors';
import {colors, radii, sizes, spacing} from 'theme';
import Button from './Button';
import Icon from './Icon';
import {LayerContext} from './layers';
import Row from './Row';
import Text from './Text';
import {useTextScale} from './textSize';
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

const useIsInSheet = () => useContext(LayerContext).level > 0;

/** A toast keeps below the offline banner and the change due, which top the page. */
function useRoomForNotices() {
  const scale = useTextScale();
  const room = useSelector(
    state =>
      (selectOnline(state) ? 0 : sizes.banner) +
      (selectChangeDue(state) ? sizes.touchLarge : 0),
  );
  return useIsInSheet() ? 0 : room * scale;
}

export default function ToastHost() {
  const {top} = useSafeAreaInsets();
  const roomForNotices = useRoomForNotices();
  useEffect(() => hostToasts(Toast.show), []);
  return (
    <Toast
      type="message"
      config={CONFIG}
      animationConfig={AT_ONCE}
      swipeable={false}
      topOffset={top + roomForNotices + spacing.md}
    />
  );
}

/** On a phone a toast takes the title's place, between the header's buttons. An error needs more room. */
function usePlace(tone) {
  const isInSheet = useIsInSheet();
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
        {place === places.centred && <Icon name={icon} tone="inverse" />}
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
