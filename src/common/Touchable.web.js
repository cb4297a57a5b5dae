import {domStyle} from './domStyle.web';
import {pressHandlers} from './pressHandlers.web';

/** The browser's own button, which shows a press, hover or focus with no drawing by React. */
export default function Touchable({
  label,
  selected,
  style,
  testID,
  onPress,
  onLongPress,
  delayLongPress,
  accessibilityState,
  ...props
}) {
  return (
    <button
      type="button"
      aria-label={label}
      aria-pressed={selected}
      data-testid={testID}
      {...props}
      {...(!props.disabled &&
        pressHandlers(onPress, onLongPress, delayLongPress))}
      {...domStyle('box touchable', style)}
    />
  );
}
