import {hasPayments, isOpen} from 'domain/orders/status';
import Totals from 'widgets/bill/Totals';

/** Until something is paid, the Pay button says the total. */
export default function BillFigures({bill}) {
  return bill ? (
    <Totals order={bill} hideTotal={isOpen(bill) && !hasPayments(bill)} />
  ) : null;
}
