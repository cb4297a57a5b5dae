import sumBy from 'lodash/sumBy';
import {useSelector} from 'react-redux';
import Button from 'common/controls/Button';
import {useLayout} from 'common/hooks/useLayout';
import Row from 'common/primitives/Row';
import {splitObstacle} from 'domain/orders/family';
import {balanceCents, isAmendable, isOpen} from 'domain/orders/status';
import {commonText} from 'localization/common';
import {splitText} from 'localization/split';
import {useFlow, useFormat} from 'store/hooks';
import {showReceipt, startPayment} from 'store/payment/sagas';
import {printPreBill} from 'store/printing/sagas';
import {goHome} from 'store/register/sagas';
import {selectCanUndoSplit} from 'store/split/selectors';
import EditBillButton from 'widgets/bill/EditBillButton';
import OrderStatusBadge from 'widgets/bill/OrderStatusBadge';
import BillBoard from './board/BillBoard';
import PayButton from './PayButton';
import PrintAllButton from './PrintAllButton';
import SplitFrame from './SplitFrame';

function statusOf(bills, format) {
  const open = bills.filter(isOpen);
  const due = format.money(sumBy(open, balanceCents));
  return open.length > 0
    ? {
        tone: 'blue',
        icon: 'receipt-text',
        message: splitText.leftToPay(open.length, bills.length, due),
      }
    : {tone: 'green', icon: 'check', message: splitText.allSettled};
}

/** The bills of a split that has been made. */
export default function SplitBills({
  root,
  bills,
  onBack,
  onUndo,
  onSplitAgain,
}) {
  const format = useFormat();
  const run = useFlow();
  const cards = bills.map(bill => ({
    number: bill.part,
    bill,
    badge: <OrderStatusBadge status={bill.status} />,
    actions: (
      <BillActions
        bill={bill}
        onSplitAgain={onSplitAgain}
        onRejoin={bill.parentOrderId !== root.id && onUndo}
      />
    ),
    pay: isOpen(bill) && (
      <PayButton
        number={bill.part}
        cents={balanceCents(bill)}
        onPress={() => run(startPayment, bill.id)}
      />
    ),
  }));
  return (
    <SplitFrame
      order={root}
      backTitle={splitText.order}
      onBack={onBack}
      status={statusOf(bills, format)}
      actions={<SplitActions root={root} bills={bills} onUndo={onUndo} />}>
      <BillBoard cards={cards} />
    </SplitFrame>
  );
}

function SplitActions({root, bills, onUndo}) {
  const run = useFlow();
  const {isPhone} = useLayout();
  const openIds = bills.filter(isOpen).map(bill => bill.id);
  const canUndo = useSelector(state => selectCanUndoSplit(state, root.id));
  return (
    <>
      {canUndo && (
        <Button
          title={splitText.undo}
          grow={isPhone}
          onPress={() => onUndo(root.id)}
        />
      )}
      <PrintAllButton
        disabled={openIds.length === 0}
        onPress={() => run(printPreBill, ...openIds)}
      />
      <Button
        variant="navy"
        title={commonText.done}
        grow={isPhone}
        onPress={() => run(goHome)}
      />
    </>
  );
}

function BillActions({bill, onSplitAgain, onRejoin}) {
  const run = useFlow();
  const {id, part, parentOrderId} = bill;
  const canRejoin = useSelector(state =>
    selectCanUndoSplit(state, parentOrderId),
  );
  const action = (title, onPress) => (
    <Button
      key={title}
      grow
      title={title}
      label={splitText.onBill(title, part)}
      onPress={onPress}
    />
  );
  const actions = [
    isAmendable(bill) && <EditBillButton key="change" grow bill={bill} />,
    onSplitAgain &&
      !splitObstacle(bill) &&
      action(splitText.splitAgain, () => onSplitAgain(id)),
    onRejoin &&
      canRejoin &&
      action(splitText.rejoin, () => onRejoin(parentOrderId)),
    bill.status === 'paid' &&
      action(splitText.receipt, () => run(showReceipt, id)),
  ].filter(Boolean);
  return actions.length > 0 && <Row wrap>{actions}</Row>;
}
