import {useContext} from 'react';
import {LayerContext} from 'common/overlays/layers';
import {pressHandlers} from 'common/taps/pressHandlers.web';
import {domStyle} from './domStyle.web';

/** The browser's own button, which shows a press, hover or focus with no drawing by React. */
export default function Touchable({
  label,
  selected,
  repeats,
  style,
  testID,
  onPress,
  onLongPress,
  delayLongPress,
  accessibilityState,
  ...props
}) {
  const layer = useContext(LayerContext);
  return (
    <button
      type="button"
      aria-label={label}
      aria-pressed={selected}
      data-testid={testID}
      {...props}
      {...(!props.disabled &&
        pressHandlers({onPress, onLongPress, delayLongPress, repeats, layer}))}
      {...domStyle('box touchable', style)}
    />
  );
}
