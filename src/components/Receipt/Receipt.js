import {StyleSheet} from 'react-native';
import {useSelector} from 'react-redux';
import Button from 'common/controls/Button';
import EmptyState from 'common/display/EmptyState';
import {useHardwareKeys} from 'common/hooks/useHardwareKeys';
import {useLayout} from 'common/hooks/useLayout';
import Screen from 'common/layout/Screen';
import Box from 'common/primitives/Box';
import Row from 'common/primitives/Row';
import Scroller from 'common/primitives/Scroller';
import {orderTitle} from 'domain/orders/names';
import {balanceCents} from 'domain/orders/status';
import {receiptContext, receiptOf} from 'domain/printing/receipts';
import {attentionText} from 'localization/attention';
import {commonText} from 'localization/common';
import {printingText} from 'localization/printing';
import {useFlow, useRecord} from 'store/hooks';
import {afterReceipt, startPayment} from 'store/payment/sagas';
import {selectIsFromHistory} from 'store/payment/selectors';
import {printReceipt, shareDocument} from 'store/printing/sagas';
import {selectPrintContext} from 'store/printing/selectors';
import {selectNextPartId} from 'store/split/selectors';
import {sizes, spacing} from 'theme';
import ScreenHeader from 'widgets/page/ScreenHeader';
import StatusBadges from 'widgets/page/StatusBadges';
import PaperPreview from 'widgets/printing/PaperPreview';
import NextBill from './NextBill';
import Outcome from './Outcome';

function whyNoReceipt(order, format) {
  if (!order) {
    return printingText.gone;
  }
  return order.closed
    ? printingText.reopened(format.money(balanceCents(order)))
    : attentionText.changedFirst;
}

export default function Receipt({route}) {
  const {orderId, changeCents} = route.params;
  const run = useFlow();
  const order = useRecord('order', orderId);
  const context = useSelector(selectPrintContext);
  const {isPhone} = useLayout();
  const leave = () => run(afterReceipt, orderId);
  const nextId = useSelector(
    state =>
      !selectIsFromHistory(state, orderId) && selectNextPartId(state, orderId),
  );
  const payNext = () => run(startPayment, nextId);
  useHardwareKeys({
    Enter: nextId ? payNext : leave,
    Escape: leave,
    GoBack: leave,
  });
  const done = (
    <Button
      large={!nextId}
      variant={nextId ? undefined : 'accent'}
      title={commonText.done}
      onPress={leave}
    />
  );
  if (!order?.closedAt) {
    return (
      <Screen>
        <EmptyState
          icon="receipt-text"
          message={whyNoReceipt(order, context.format)}>
          {done}
        </EmptyState>
      </Screen>
    );
  }

  const {settings} = receiptContext(order, context);
  const receipt = receiptOf(order, context);
  const outcome = <Outcome order={order} changeCents={changeCents} />;
  const actions = (
    <Box style={styles.actions}>
      <Row>
        <Button
          grow
          icon="printer"
          title={
            order.printedCount ? printingText.printCopy : printingText.print
          }
          onPress={() => run(printReceipt, orderId)}
        />
        <Button
          grow
          icon="share-2"
          title={printingText.share}
          onPress={() => run(shareDocument, receipt)}
        />
      </Row>
      {done}
    </Box>
  );
  // At the top, far from where the methods were, so that a late second tap pays nobody's bill.
  const next = nextId && <NextBill orderId={orderId} onPress={payNext} />;
  return (
    <Screen
      sideWidth={sizes.cart}
      side={
        !isPhone && (
          <>
            {next}
            {outcome}
            {actions}
          </>
        )
      }>
      <ScreenHeader title={printingText.heading(orderTitle(order, settings))}>
        {!isPhone && <StatusBadges />}
      </ScreenHeader>
      {isPhone && outcome}
      {isPhone && next}
      {isPhone && next && actions}
      <Scroller>
        <PaperPreview document={receipt} />
      </Scroller>
      {isPhone && !next && actions}
    </Screen>
  );
}

const styles = StyleSheet.create({actions: {gap: spacing.sm}});
