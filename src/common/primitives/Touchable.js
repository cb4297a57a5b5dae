import {useContext} from 'react';
import {Pressable, StyleSheet} from 'react-native';
import {LayerContext} from 'common/overlays/layers';
import {admitTap} from 'common/taps/tapGuard';

function isAdmitted(event, traits) {
  const {pageX: x, pageY: y, timestamp: at} = event?.nativeEvent ?? {};
  const control = event?.currentTarget;
  // A press by a key or a screen reader has no coordinates, and always counts.
  return !x || admitTap({...traits, control, x, y, downAt: at, upAt: at});
}

/**
 * The base of every control: a button that shows it is pressed or disabled, and takes a double
 * tap as one. On a key, tile or stepper every tap counts: `repeats` names what it counts.
 */
export default function Touchable({
  label,
  selected,
  disabled,
  repeats,
  style,
  onPress,
  ...props
}) {
  const layer = useContext(LayerContext);
  return (
    <Pressable
      role="button"
      aria-label={label}
      // Browsers read the first of these, phones the second.
      aria-pressed={selected}
      accessibilityState={{selected}}
      disabled={disabled}
      onPress={event => isAdmitted(event, {repeats, layer}) && onPress?.(event)}
      {...props}
      style={({pressed}) => [
        style,
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  pressed: {opacity: 0.65},
  disabled: {opacity: 0.4},
});
