import {useState} from 'react';
import Button from 'common/controls/Button';
import ChipRow from 'common/controls/ChipRow';
import Field from 'common/controls/Field';
import {useHardwareKeys} from 'common/hooks/useHardwareKeys';
import {sizeError, withDiscount} from 'domain/orders/discounts';
import {priceOrder} from 'domain/pricing';
import {discountText} from 'localization/discount';
import {useFormat} from 'store/hooks';

const KINDS = Object.entries(discountText.kinds).map(([value, label]) => ({
  value,
  label,
}));

export default function TypedDiscount({order, lineId, text, onType, onApply}) {
  const format = useFormat();
  const [type, setType] = useState('pct');
  const [wasTried, setTried] = useState(false);

  const read =
    type === 'pct' ? format.parsePercent(text) : format.parseAmount(text);
  const discount = {type, value: read.value};
  const error = read.error ?? sizeError(order, lineId, discount, format);
  const totals = !error && priceOrder(withDiscount(order, lineId, discount));
  const apply = () => (error ? setTried(true) : onApply(discount));
  useHardwareKeys({Enter: apply});
  return (
    <>
      <ChipRow
        label={discountText.kind}
        layout="fill"
        options={KINDS}
        value={type}
        onChange={setType}
      />
      <Field
        label={discountText.fields[type]}
        inputMode="decimal"
        suffix={type === 'pct' ? '%' : format.sign}
        value={text}
        error={wasTried ? error : undefined}
        hint={totals && discountText.newTotal(format.money(totals.totalCents))}
        onChangeText={onType}
        onSubmitEditing={apply}
      />
      <Button
        variant="accent"
        large
        title={discountText.apply}
        onPress={apply}
      />
    </>
  );
}
