import {useContext, useEffect, useImperativeHandle, useRef} from 'react';
import {ScrollView} from 'react-native';
import {CarriedContext, DragContext} from './DragArea';
import {contains, frameOf} from './frames';

const EDGE = 40;
const STEP_MS = 16;
const LONGEST_STEP = 14;

/** How far to scroll: the nearer the finger is to an end of the frame, the further. */
function stepAt(frame, point, horizontal) {
  const [along, length] = horizontal
    ? [point.x - frame.x, frame.width]
    : [point.y - frame.y, frame.height];
  const pull = distance => Math.max(0, 1 - distance / EDGE);
  return contains(frame, point)
    ? Math.round((pull(length - along) - pull(along)) * LONGEST_STEP)
    : 0;
}

/** A ScrollView that scrolls by itself while a dragged item is held at one of its ends. */
export default function EdgeScrollView({ref, onScroll, ...props}) {
  const {horizontal} = props;
  const finger = useContext(DragContext)?.finger;
  const carried = useContext(CarriedContext);
  const view = useRef();
  const offset = useRef({x: 0, y: 0});
  useImperativeHandle(ref, () => view.current, []);

  useEffect(() => {
    if (!carried) {
      return undefined;
    }
    const axis = horizontal ? 'x' : 'y';
    const timer = setInterval(async () => {
      const step = stepAt(
        await frameOf(view.current),
        finger.get(),
        horizontal,
      );
      if (step !== 0) {
        view.current?.scrollTo({
          [axis]: offset.current[axis] + step,
          animated: false,
        });
      }
    }, STEP_MS);
    return () => clearInterval(timer);
  }, [carried, finger, horizontal]);

  return (
    <ScrollView
      {...props}
      ref={view}
      scrollEventThrottle={1}
      onScroll={event => {
        offset.current = event.nativeEvent.contentOffset;
        onScroll?.(event);
      }}
    />
  );
}
