import {Platform, StyleSheet} from 'react-native';
import Box from 'common/primitives/Box';
import {isSecondHalf} from './tapGuard';

const CATCHER = Platform.select({
  web: {
    onClickCapture(event) {
      const {clientX: x, clientY: y, timeStamp: downAt} = event;
      if (isSecondHalf({x, y, downAt})) {
        event.stopPropagation();
      }
    },
  },
  default: {
    onStartShouldSetResponderCapture: ({nativeEvent: touch}) =>
      isSecondHalf({x: touch.pageX, y: touch.pageY, downAt: touch.timestamp}),
  },
});

/** Keeps the second half of a double tap from a library's own controls. It fills its parent. */
export default function TapFence({children}) {
  return (
    <Box {...CATCHER} style={styles.fence}>
      {children}
    </Box>
  );
}

const styles = StyleSheet.create({
  fence: {
    pointerEvents: 'box-none',
    position: 'absolute',
    width: '100%',
    height: '100%',
  },
});
