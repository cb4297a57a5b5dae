import {useEffect, useRef, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import useLatestCallback from 'use-latest-callback';
import {spacing} from 'theme';
import {dismiss, passOn} from './toaster';
import ToastMessage from './ToastMessage';

// Narrower than this, words would break in the middle.
const LEAST_WIDTH = 110;
const LEAST_WIDTH_WITH_ACTION = 180;

// No animation: React would render every frame of it, and delay the next tap.
const AT_ONCE = {type: 'timing', duration: 0};

const CONFIG = {
  message: ({isVisible, props}) =>
    isVisible ? <ToastMessage {...props} /> : null,
};

function fits(toast, height, room) {
  const leastWidth = toast.action ? LEAST_WIDTH_WITH_ACTION : LEAST_WIDTH;
  return height <= room.height && room.width >= leastWidth && room.y >= 0;
}

/** Shows a toast for the time it has left, or passes it on if it proves too large for the place. */
export default function ToastHost({toast, place}) {
  const {top} = useSafeAreaInsets();
  const room = useRef(null);
  const [height, setHeight] = useState(0);
  const measured = useRef(0);

  // The room can shrink later too, as when a sheet grows or the keyboard opens.
  const judge = useLatestCallback(() =>
    room.current?.measureInWindow((x, y, width, roomHeight) => {
      const grows = place.kind === 'row' || place.kind === 'top';
      if (
        grows ||
        fits(toast, measured.current, {y, width, height: roomHeight})
      ) {
        setHeight(measured.current);
      } else {
        passOn(toast, place);
      }
    }),
  );

  useEffect(() => {
    const onHide = () => dismiss(toast);
    const onLayout = ({nativeEvent}) => {
      measured.current = nativeEvent.layout.height;
      judge();
    };
    Toast.show({
      type: 'message',
      props: {toast, isTight: place.kind === 'title', onHide, onLayout},
      visibilityTime: Math.max(1, toast.until - Date.now()),
      onHide,
    });
  }, [toast, place, judge]);

  return (
    <View
      ref={room}
      onLayout={judge}
      style={[
        styles.room,
        rooms[place.kind],
        place.kind === 'top' && {marginTop: top},
        !height && styles.unmeasured,
      ]}>
      <View style={[styles.room, {height}]}>
        <Toast
          type="message"
          config={CONFIG}
          animationConfig={AT_ONCE}
          swipeable={false}
          topOffset={0}
        />
      </View>
    </View>
  );
}

const row = {paddingVertical: spacing.sm, paddingHorizontal: spacing.md};

const rooms = StyleSheet.create({
  overSheet: {
    position: 'absolute',
    top: 0,
    bottom: spacing.sm,
    left: spacing.md,
    right: spacing.md,
    justifyContent: 'flex-end',
  },
  // It may reach into the gaps over and under a header.
  title: {
    position: 'absolute',
    top: -spacing.sm,
    bottom: -spacing.sm,
    left: 0,
    right: 0,
    justifyContent: 'center',
  },
  row,
  top: row,
});

const styles = StyleSheet.create({
  room: {pointerEvents: 'box-none'},
  unmeasured: {opacity: 0},
});
