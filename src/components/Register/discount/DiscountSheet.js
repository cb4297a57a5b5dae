import {useState} from 'react';
import {useSelector} from 'react-redux';
import Button from 'common/controls/Button';
import ChipRow from 'common/controls/ChipRow';
import Labelled from 'common/controls/Labelled';
import Banner from 'common/display/Banner';
import Sheet from 'common/overlays/Sheet';
import {
  discountableCents,
  discountTarget,
  offersDiscount,
  ON_THE_HOUSE,
} from 'domain/orders/discounts';
import {discountText} from 'localization/discount';
import {QUIET} from 'store/changes/sagas';
import {useFormat, usePerform, useRecord, useSetting} from 'store/hooks';
import {selectSettings} from 'store/records/selectors';
import QuickDiscounts from './QuickDiscounts';
import TypedDiscount from './TypedDiscount';

/** Gives a discount on one line, or with no `lineId` on the whole bill. */
export default function DiscountSheet({orderId, lineId, onClose}) {
  const order = useRecord('order', orderId);
  const settings = useSelector(selectSettings);
  const format = useFormat();
  const perform = usePerform();
  const [refusal, setRefusal] = useState();
  const [reason, setReason] = useState();
  const [text, setText] = useState('');
  const target = order && discountTarget(order, lineId);
  if (!target) {
    return (
      <Sheet title={discountText.title} onClose={onClose}>
        <Banner message={discountText.lineGone} />
      </Sheet>
    );
  }

  const give = async discount => {
    const result = await perform(
      'discount.set',
      {orderId, lineId, discount, reason},
      QUIET,
    );
    return result.ok ? onClose() : setRefusal(result.refusal);
  };
  const baseCents = discountableCents(order, lineId);
  const isAllowed = offersDiscount(settings, Boolean(lineId));
  return (
    <Sheet
      title={discountText.title}
      subtitle={discountText.subtitle(
        lineId ? target.name : discountText.wholeBill,
        format.money(baseCents),
      )}
      hasWork={text !== ''}
      onClose={onClose}>
      {refusal && <Banner tone="red" message={refusal.message} />}
      {target.discount && (
        <CurrentDiscount
          discount={target.discount}
          onRemove={() => give(null)}
        />
      )}
      <Reasons value={reason} onChange={setReason} />
      {isAllowed && <QuickDiscounts baseCents={baseCents} onChoose={give} />}
      {Boolean(lineId) && settings['discount.comps'] && (
        <Button
          title={discountText.onTheHouse}
          onPress={() => give(ON_THE_HOUSE)}
        />
      )}
      {isAllowed && settings['discount.custom'] && (
        <TypedDiscount
          order={order}
          lineId={lineId}
          text={text}
          onType={setText}
          onApply={give}
        />
      )}
    </Sheet>
  );
}

function CurrentDiscount({discount: {type, value, reason}, onRemove}) {
  const format = useFormat();
  const size = type === 'pct' ? format.percent(value) : format.money(value);
  return (
    <Banner
      tone="green"
      icon="tag"
      message={discountText.current(size, reason)}>
      <Button title={discountText.remove} onPress={onRemove} />
    </Banner>
  );
}

function Reasons({value, onChange}) {
  const options = useSetting('discount.reasons').map(reason => ({
    value: reason,
    label: reason,
  }));
  const label = useSetting('discount.requireReason')
    ? discountText.reason
    : discountText.optionalReason;
  return options.length === 0 ? null : (
    <Labelled label={label}>
      <ChipRow
        label={label}
        layout="wrap"
        soft
        options={options}
        value={value}
        onChange={reason => onChange(reason === value ? undefined : reason)}
      />
    </Labelled>
  );
}
