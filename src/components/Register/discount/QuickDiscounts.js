import {StyleSheet} from 'react-native';
import Button from 'common/controls/Button';
import Labelled from 'common/controls/Labelled';
import Row from 'common/primitives/Row';
import Text from 'common/primitives/Text';
import {discountOn} from 'domain/pricing';
import {discountText} from 'localization/discount';
import {useFormat, useSetting} from 'store/hooks';
import {spacing} from 'theme';

export default function QuickDiscounts({baseCents, onChoose}) {
  const format = useFormat();
  const discounts = useSetting('discount.presets').map(value => ({
    type: 'pct',
    value,
  }));
  return discounts.length === 0 ? null : (
    <Labelled label={discountText.quick}>
      <Row wrap>
        {discounts.map(discount => (
          <Button
            key={discount.value}
            label={discountText.takeOff(format.percent(discount.value))}
            onPress={() => onChoose(discount)}
            style={[styles.tile, discounts.length > 4 && styles.third]}>
            <Text variant="price">{format.percent(discount.value)}</Text>
            <Text variant="caption" tone="muted">
              {format.amount(-discountOn(baseCents, discount))}
            </Text>
          </Button>
        ))}
      </Row>
    </Labelled>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    minWidth: '22%',
    flexDirection: 'column',
    gap: 0,
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.xs,
  },
  third: {minWidth: '30%'},
});
