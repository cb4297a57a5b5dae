import {StyleSheet} from 'react-native';
import {useSelector} from 'react-redux';
import Box from 'common/Box';
import Button from 'common/Button';
import EmptyState from 'common/EmptyState';
import Row from 'common/Row';
import Screen from 'common/Screen';
import ScreenHeader from 'common/ScreenHeader';
import Scroller from 'common/Scroller';
import StatusBadges from 'common/StatusBadges';
import {useHardwareKeys} from 'common/useHardwareKeys';
import {useLayout} from 'common/useLayout';
import PaperPreview from 'components/Printing/PaperPreview';
import {orderTitle} from 'domain/orders/names';
import {receiptContext, receiptOf} from 'domain/printing/receipts';
import {attentionText} from 'localization/attention';
import {commonText} from 'localization/common';
import {printingText} from 'localization/printing';
import {useFlow, useRecord} from 'store/hooks';
import {afterReceipt} from 'store/payment/sagas';
import {printReceipt, shareDocument} from 'store/printing/sagas';
import {selectPrintContext} from 'store/printing/selectors';
import {sizes, spacing} from 'theme';
import Outcome from './Outcome';

export default function Receipt({route}) {
  const {orderId, changeCents} = route.params;
  const run = useFlow();
  const order = useRecord('order', orderId);
  const context = useSelector(selectPrintContext);
  const {isPhone} = useLayout();
  const leave = () => run(afterReceipt, orderId);
  useHardwareKeys({Enter: leave, Escape: leave, GoBack: leave});
  const done = (
    <Button large variant="accent" title={commonText.done} onPress={leave} />
  );
  if (!order?.closedAt) {
    return (
      <Screen>
        <EmptyState
          icon="receipt-text"
          message={order ? attentionText.changedFirst : printingText.gone}>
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
  return (
    <Screen
      sideWidth={sizes.cart}
      side={
        !isPhone && (
          <>
            {outcome}
            {actions}
          </>
        )
      }>
      <ScreenHeader title={printingText.heading(orderTitle(order, settings))}>
        {!isPhone && <StatusBadges />}
      </ScreenHeader>
      {isPhone && outcome}
      <Scroller>
        <PaperPreview document={receipt} />
      </Scroller>
      {isPhone && actions}
    </Screen>
  );
}

const styles = StyleSheet.create({actions: {gap: spacing.sm}});
