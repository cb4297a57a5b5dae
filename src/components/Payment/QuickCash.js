import {useSelector} from 'react-redux';
import ChipRow from 'common/controls/ChipRow';
import {cashSuggestions} from 'domain/payments/suggestions';
import {paymentText} from 'localization/payment';
import {useFormat} from 'store/hooks';
import {selectSettings} from 'store/records/selectors';

const EXACT = {value: null, label: paymentText.exact};

export default function QuickCash({tender, scrolls}) {
  const format = useFormat();
  const settings = useSelector(selectSettings);
  if (!settings['pay.quickCash']) {
    return null;
  }
  const sums = cashSuggestions(tender.cashDueCents, settings).map(cents => ({
    value: cents,
    label: format.amount(cents),
  }));
  return (
    <ChipRow
      soft
      label={paymentText.quickCash}
      layout={scrolls ? 'scroll' : 'fill'}
      options={settings['pay.requireTendered'] ? sums : [EXACT, ...sums]}
      value={tender.text ? tender.enteredCents : EXACT.value}
      onChange={tender.pick}
    />
  );
}
