import {useSelector} from 'react-redux';
import ChipRow from 'common/ChipRow';
import {useLayout} from 'common/useLayout';
import {cashSuggestions} from 'domain/payments/suggestions';
import {paymentText} from 'localization/payment';
import {useFormat} from 'store/hooks';
import {selectSettings} from 'store/records/selectors';

const EXACT = {value: null, label: paymentText.exact};

export default function QuickCash({tender}) {
  const {isPhone} = useLayout();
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
      layout={isPhone ? 'scroll' : 'fill'}
      options={settings['pay.requireTendered'] ? sums : [EXACT, ...sums]}
      value={tender.text ? tender.enteredCents : EXACT.value}
      onChange={tender.pick}
    />
  );
}
