import {memo} from 'react';
import {StyleSheet} from 'react-native';
import Stepper from 'common/controls/Stepper';
import Box from 'common/primitives/Box';
import Icon from 'common/primitives/Icon';
import Text from 'common/primitives/Text';
import Touchable from 'common/primitives/Touchable';
import {useFormat, useSetting} from 'store/hooks';
import {colors, radii, sizes, spacing} from 'theme';
import {priceDeltaText} from '../cart/lineWords';

/** A tap picks it or drops it. Once picked, a stepper repeats it where the group allows. */
function ModifierOption({
  option,
  count,
  canRepeat,
  isBlocked,
  isWide,
  onToggle,
  onStep,
}) {
  const format = useFormat();
  const showsPrice =
    useSetting('modifier.showPrices') && option.priceDeltaCents !== 0;
  const isPicked = count > 0;
  return (
    <Box
      style={[styles.option, isWide && styles.wide, isPicked && styles.picked]}>
      <Touchable
        selected={isPicked}
        disabled={isBlocked && !isPicked}
        onPress={() => onToggle(option.id)}
        style={styles.body}>
        <Box
          style={[
            styles.mark,
            !canRepeat && styles.round,
            isPicked && styles.marked,
          ]}>
          {isPicked && <Icon name="check" size={14} tone="inverse" />}
        </Box>
        <Box style={styles.words}>
          <Text variant="label">{option.name}</Text>
          {showsPrice && (
            <Text variant="small" tone="muted">
              {priceDeltaText(option.priceDeltaCents, format)}
            </Text>
          )}
        </Box>
      </Touchable>
      {isPicked && canRepeat && (
        <Stepper
          label={option.name}
          value={count}
          max={isBlocked ? count : undefined}
          onChange={(_, step) => onStep(option.id, step)}
          style={styles.stepper}
        />
      )}
    </Box>
  );
}

export default memo(ModifierOption);

const styles = StyleSheet.create({
  option: {
    flexBasis: '40%',
    flexGrow: 1,
    maxWidth: '49.4%',
    flexDirection: 'row',
    borderWidth: 1,
    borderColor: colors.hairline,
    borderRadius: radii.md,
  },
  wide: {flexBasis: '100%', maxWidth: '100%'},
  picked: {borderColor: colors.accent, backgroundColor: colors.accentWash},
  body: {
    flex: 1,
    minHeight: sizes.touchLarge,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
  },
  mark: {
    width: 20,
    height: 20,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderColor: colors.control,
    borderRadius: spacing.xs,
  },
  round: {borderRadius: radii.round},
  marked: {borderColor: colors.accentFill, backgroundColor: colors.accentFill},
  words: {flex: 1},
  stepper: {marginRight: spacing.xs},
});
