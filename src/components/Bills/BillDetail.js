import {memo} from 'react';
import {StyleSheet} from 'react-native';
import Box from 'common/primitives/Box';
import Text from 'common/primitives/Text';
import {billTime} from 'domain/history';
import {guestsOnBill} from 'domain/orders/guests';
import {wasSplit} from 'domain/orders/status';
import {handBackText} from 'domain/payments/records';
import {billRows} from 'domain/splits/shares';
import {billsText} from 'localization/bills';
import {dotted} from 'localization/common';
import {orderText} from 'localization/ordering';
import {useFormat, useRecord} from 'store/hooks';
import {spacing} from 'theme';
import BillLine from 'widgets/bill/BillLine';
import ShareRow from 'widgets/bill/ShareRow';
import Totals from 'widgets/bill/Totals';
import BillBadges from './BillBadges';
import MoneyBesideBill from './MoneyBesideBill';
import MoneyTrail from './MoneyTrail';
import SplitParts from './SplitParts';
import Stamped from './Stamped';
import {discountRemark, lineRemarks} from './wording';

function BillDetail({order, onSelect}) {
  return (
    <Box testID="bill-detail" style={styles.detail}>
      <BillBadges order={order} />
      <Circumstances order={order} />
      {order.voidedBy && <Void order={order} />}
      <Lines order={order} />
      <Totals order={order} />
      <Adjustments order={order} />
      <MoneyTrail order={order} />
      <MoneyBesideBill order={order} />
      {order.parentOrderId || wasSplit(order) ? (
        <SplitParts order={order} onSelect={onSelect} />
      ) : null}
    </Box>
  );
}

function Circumstances({order}) {
  const format = useFormat();
  const device = useRecord('device', order.closed?.deviceId);
  const facts = [
    format.dateTime(billTime(order)),
    guestsOnBill(order) && orderText.guests(guestsOnBill(order)),
    order.waiterName && billsText.servedBy(order.waiterName),
    device && billsText.closedOn(`${device.name} (${device.letter})`),
  ];
  return (
    <Text variant="small" tone="muted">
      {dotted(...facts)}
    </Text>
  );
}

function Void({order}) {
  const sums = handBackText(order, useFormat());
  return (
    <Stamped
      tone="red"
      text={billsText.voided(order.voidReason)}
      detail={sums && billsText.handBack(sums)}
      by={order.voidedBy}
    />
  );
}

function Lines({order}) {
  const format = useFormat();
  return (
    <Box>
      {billRows(order, order.lines).map(({key, line, label, cents}) =>
        line ? (
          <BillLine
            key={key}
            line={line}
            cents={cents}
            remarks={lineRemarks(line, format)}
          />
        ) : (
          <ShareRow key={key} label={label} cents={cents} />
        ),
      )}
    </Box>
  );
}

function Adjustments({order: {discount, serviceWaived, taxExempt}}) {
  const format = useFormat();
  return (
    <>
      {discount && (
        <Stamped text={discountRemark(discount, format)} by={discount.by} />
      )}
      {serviceWaived && (
        <Stamped text={billsText.serviceWaived} by={serviceWaived.by} />
      )}
      {taxExempt && (
        <Stamped
          text={billsText.taxExempt(taxExempt.reference)}
          by={taxExempt.by}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({detail: {gap: spacing.md}});

export default memo(BillDetail);
