import {StyleSheet} from 'react-native';
import Touchable from 'common/primitives/Touchable';
import {colors, radii, sizes, spacing} from 'theme';

/** An empty place that something can go into. */
export default function DashedButton({isAccent, style, ...props}) {
  return (
    <Touchable
      {...props}
      style={[styles.place, isAccent && styles.accent, style]}
    />
  );
}

const styles = StyleSheet.create({
  place: {
    minWidth: sizes.touchLarge,
    minHeight: sizes.touchLarge,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.control,
    borderRadius: radii.md,
  },
  accent: {borderColor: colors.accent},
});
