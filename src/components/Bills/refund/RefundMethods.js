import uniqBy from 'lodash/uniqBy';
import ChipRow from 'common/controls/ChipRow';
import Labelled from 'common/controls/Labelled';
import {paidMethods} from 'domain/payments/methods';
import {refundText} from 'localization/refund';
import {useList, useSetting} from 'store/hooks';

/** The first choice, whose value is null, is the way that the bill was paid. */
export default function RefundMethods({order, hint, value, onChange}) {
  const methods = useList('paymentMethod');
  const others = useSetting('refund.sameMethod')
    ? []
    : methods.filter(method => method.active);
  const paid = paidMethods(order);
  const options = [
    {value: null, label: refundText.asPaid(paid.map(each => each.methodName))},
    ...paid.map(each => ({value: each.methodId, label: each.methodName})),
    ...others.map(({id, name}) => ({value: id, label: name})),
  ];
  return (
    <Labelled label={refundText.method} hint={paid.length > 1 && hint}>
      <ChipRow
        label={refundText.method}
        layout="wrap"
        soft
        options={uniqBy(options, 'label')}
        value={value}
        onChange={onChange}
      />
    </Labelled>
  );
}
