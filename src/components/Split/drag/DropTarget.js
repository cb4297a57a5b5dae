import {useContext, useEffect, useRef} from 'react';
import {View} from 'react-native';
import {DragContext} from './DragArea';

/** An item dropped here goes to the bill at `position`. With none, it is a plain view. */
export default function DropTarget({position, ...props}) {
  const targets = useContext(DragContext)?.targets;
  const ref = useRef();
  useEffect(() => {
    if (position === undefined) {
      return undefined;
    }
    const view = ref.current;
    targets.set(view, position);
    return () => targets.delete(view);
  }, [targets, position]);
  return <View {...props} ref={ref} collapsable={false} />;
}
