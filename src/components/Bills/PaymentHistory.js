import Text from 'common/primitives/Text';
import {billsText} from 'localization/bills';
import {useFormat} from 'store/hooks';
import PaymentRow from 'widgets/payments/PaymentRow';
import Stamped from './Stamped';
import {editText, stampText} from './wording';

export default function PaymentHistory({payment, children}) {
  const format = useFormat();
  return (
    <PaymentRow payment={payment}>
      <Text variant="small" tone="muted">
        {billsText.takenBy(stampText(payment.taken, format))}
      </Text>
      {payment.edits.map((edit, index) => (
        <Stamped key={index} text={editText(edit, format)} by={edit.by} />
      ))}
      {children}
    </PaymentRow>
  );
}
