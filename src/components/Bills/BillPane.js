import EmptyState from 'common/display/EmptyState';
import Heading from 'common/display/Heading';
import Loading from 'common/display/Loading';
import Sheet from 'common/overlays/Sheet';
import Row from 'common/primitives/Row';
import Scroller from 'common/primitives/Scroller';
import Text from 'common/primitives/Text';
import {wasSplit} from 'domain/orders/status';
import {billsText} from 'localization/bills';
import {payingText} from 'localization/paying';
import {useOrderTitle} from 'store/hooks';
import BillActions from './BillActions';
import BillDetail from './BillDetail';
import MoneyBesideBill from './MoneyBesideBill';

/** The chosen bill over its actions: a column, or `asSheet` with any further sheet as its child. */
export default function BillPane({
  order,
  isHeld,
  isOutOfReach,
  asSheet,
  onSelect,
  onCorrect,
  children,
}) {
  const titleOf = useOrderTitle();
  const name = order ? titleOf(order) : billsText.title;
  const heading = order?.receiptNumber
    ? {title: order.receiptNumber, subtitle: name}
    : {title: name};
  const body = (
    <Body order={order} isOutOfReach={isOutOfReach} onSelect={onSelect} />
  );
  const hasActions = order && order.status !== 'dropped' && !wasSplit(order);
  const actions =
    hasActions &&
    (isOutOfReach ? (
      <Text tone="muted">{billsText.readOnly}</Text>
    ) : (
      <BillActions order={order} disabled={!isHeld} onCorrect={onCorrect} />
    ));

  return asSheet ? (
    <Sheet
      {...heading}
      tall
      footer={actions}
      onClose={() => onSelect(undefined)}>
      {body}
      {children}
    </Sheet>
  ) : (
    <>
      <Row>
        <Heading {...heading} level={2} lines={2} />
      </Row>
      <Scroller tabIndex={0}>{body}</Scroller>
      {actions}
    </>
  );
}

function Body({order, isOutOfReach, onSelect}) {
  if (!order) {
    return isOutOfReach ? (
      <EmptyState icon="cloud-off" message={billsText.notHere} />
    ) : (
      <Loading />
    );
  }
  return order.status === 'dropped' ? (
    <>
      <EmptyState icon="info" message={payingText.notCorrectable.dropped} />
      <MoneyBesideBill order={order} />
    </>
  ) : (
    <BillDetail order={order} onSelect={onSelect} />
  );
}
