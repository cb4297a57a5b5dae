import {Pressable, StyleSheet} from 'react-native';

/** The base of every control: a button that shows it is pressed or disabled. */
export default function Touchable({
  label,
  selected,
  disabled,
  style,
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
