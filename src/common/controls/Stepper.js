import {StyleSheet} from 'react-native';
import Row from 'common/primitives/Row';
import Text from 'common/primitives/Text';
import {commonText} from 'localization/common';
import {spacing} from 'theme';
import Button from './Button';
import IconButton from './IconButton';

/** Calls `onChange(next, step)`. With `onPressValue` the number is a button too. */
export default function Stepper({
  label,
  value,
  onChange,
  min = 0,
  max = Infinity,
  onPressValue,
  style,
}) {
  return (
    <Row style={[styles.stepper, style]}>
      <IconButton
        icon="minus"
        label={commonText.decrease(label)}
        repeats={label}
        disabled={value <= min}
        onPress={() => onChange(value - 1, -1)}
      />
      {onPressValue ? (
        <Button
          variant="plain"
          title={String(value)}
          label={commonText.typeValue(label, value)}
          onPress={onPressValue}
          style={styles.typed}
        />
      ) : (
        <Text
          variant="price"
          align="center"
          aria-live="polite"
          style={styles.value}>
          {value}
        </Text>
      )}
      <IconButton
        icon="plus"
        label={commonText.increase(label)}
        repeats={label}
        disabled={value >= max}
        onPress={() => onChange(value + 1, 1)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  stepper: {gap: 0},
  value: {minWidth: 40},
  typed: {paddingHorizontal: spacing.xs},
});
