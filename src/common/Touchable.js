import {Pressable, StyleSheet} from 'react-native';
import {isStrayTap} from './strayTap';

// A press by a key or a screen reader has no place.
const isStray = ({currentTarget, nativeEvent: touch} = {}) =>
  touch?.pageX &&
  isStrayTap({
    control: currentTarget,
    at: touch.timestamp,
    x: touch.pageX,
    y: touch.pageY,
  });

/** The base of every control: a button that shows it is pressed or disabled. */
export default function Touchable({
  label,
  selected,
  disabled,
  style,
  onPress,
  ...props
}) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      // Browsers read the first of these, phones the second.
      aria-pressed={selected}
      accessibilityState={{selected}}
      disabled={disabled}
      onPress={event => isStray(event) || onPress?.(event)}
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
