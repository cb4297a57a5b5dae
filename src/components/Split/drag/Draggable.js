import {useContext, useEffect, useEffectEvent, useRef} from 'react';
import {View} from 'react-native';
import {GestureDetector, usePanGesture} from 'react-native-gesture-handler';
import {scheduleOnRN} from 'react-native-worklets';
import {DragContext} from './DragArea';

const SLACK = 8;

/** With `sideways`, only a sideways pull starts a drag, so the list under it still scrolls. */
export default function Draggable({name, sideways, onLift, onDrop, ...view}) {
  const {finger, carry, positionAt} = useContext(DragContext);
  const isCarried = useRef(false);
  const lift = () => {
    isCarried.current = true;
    carry(name);
    onLift();
  };
  const drop = async point => {
    isCarried.current = false;
    carry(undefined);
    onDrop(point ? await positionAt(point) : undefined);
  };
  // Turning a tablet remounts the rows, and the old row's gesture never reports its end.
  const putBack = useEffectEvent(() => isCarried.current && drop(null));
  useEffect(() => () => putBack(), []);
  const pan = usePanGesture({
    activeOffsetX: [-SLACK, SLACK],
    activeOffsetY: sideways ? undefined : [-SLACK, SLACK],
    onActivate: ({absoluteX: x, absoluteY: y}) => {
      'worklet';
      finger.set({x, y});
      scheduleOnRN(lift);
    },
    onUpdate: ({absoluteX: x, absoluteY: y}) => {
      'worklet';
      finger.set({x, y});
    },
    onDeactivate: ({absoluteX: x, absoluteY: y, canceled}) => {
      'worklet';
      scheduleOnRN(drop, canceled ? null : {x, y});
    },
  });
  return (
    <GestureDetector gesture={pan} touchAction={sideways ? 'pan-y' : 'none'}>
      <View {...view} collapsable={false} />
    </GestureDetector>
  );
}
