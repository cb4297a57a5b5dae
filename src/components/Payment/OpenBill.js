import {memo, useCallback, useState} from 'react';
import {StyleSheet} from 'react-native';
import IconButton from 'common/controls/IconButton';
import {useHardwareKeys} from 'common/hooks/useHardwareKeys';
import {useLayout} from 'common/hooks/useLayout';
import Screen from 'common/layout/Screen';
import Sheet from 'common/overlays/Sheet';
import Row from 'common/primitives/Row';
import Text from 'common/primitives/Text';
import {balanceCents, hasPayments, isEditable} from 'domain/orders/status';
import {paymentText} from 'localization/payment';
import {useFlow, useOrderTitle} from 'store/hooks';
import {backFromPayment, correctTenders} from 'store/payment/sagas';
import {sizes, spacing} from 'theme';
import EditBillButton from 'widgets/bill/EditBillButton';
import ScreenHeader from 'widgets/page/ScreenHeader';
import StatusBadges from 'widgets/page/StatusBadges';
import EditPaymentsSheet from 'widgets/payments/EditPaymentsSheet';
import BillSummary from './BillSummary';
import DivideSheet from './DivideSheet';
import NothingDue from './NothingDue';
import PaidSoFar from './PaidSoFar';
import PartChips from './PartChips';
import TenderEntry from './TenderEntry';
import TenderOptions from './TenderOptions';
import TipSheet from './TipSheet';
import {useTender} from './useTender';

export default function OpenBill({order}) {
  const {isPhone, width} = useLayout();
  const [isBillShown, setBillShown] = useState(false);
  // The sheets belong here, not to their buttons, which are remounted when a tablet is turned.
  const [sheet, setSheet] = useState(null);
  const tender = useTender(order);
  const isDue = balanceCents(order) > 0;
  const options = isDue && <TenderOptions tender={tender} onOpen={setSheet} />;
  const showBill = useCallback(() => setBillShown(true), []);
  const edit = useCallback(() => setSheet('edit'), []);
  const summary = <BillSummary order={order} onEdit={edit} />;
  const sheetProps = {order, onClose: () => setSheet(null)};
  const editor = sheet === 'edit' && (
    <EditPaymentsSheet {...sheetProps} saveFlow={correctTenders} />
  );
  const editButton = <EditBillButton bill={order} icon="pencil" />;
  const side = (
    <>
      <Row spread>
        <Text role="heading" aria-level={2} variant="heading">
          {paymentText.bill}
        </Text>
        {editButton}
      </Row>
      {summary}
      {options}
    </>
  );

  return (
    <Screen
      side={!isPhone && side}
      sideWidth={Math.min(sizes.cart, width / 3)}
      style={isPhone && styles.close}>
      <Header order={order} onShowBill={showBill} />
      <PartChips order={order} />
      {isPhone && hasPayments(order) && (
        <PaidSoFar order={order} onPress={showBill} />
      )}
      {isDue ? (
        <TenderEntry order={order} tender={tender}>
          {isPhone && options}
        </TenderEntry>
      ) : (
        <NothingDue order={order} />
      )}
      {isDue && sheet === 'tip' && <TipSheet {...sheetProps} tender={tender} />}
      {isDue && sheet === 'divide' && (
        <DivideSheet {...sheetProps} tender={tender} />
      )}
      {isBillShown ? (
        <Sheet
          title={paymentText.bill}
          scroll={false}
          headerRight={editButton}
          onClose={() => setBillShown(false)}>
          {summary}
          {editor}
        </Sheet>
      ) : (
        editor
      )}
    </Screen>
  );
}

const Header = memo(({order, onShowBill}) => {
  const {isPhone} = useLayout();
  const run = useFlow();
  const titleOf = useOrderTitle();
  const goBack = () => run(backFromPayment, order.id);
  useHardwareKeys({Escape: goBack});
  return (
    <ScreenHeader
      title={paymentText.title(titleOf(order))}
      backTitle={isEditable(order) ? paymentText.order : undefined}
      onBack={goBack}>
      {isPhone ? (
        <IconButton
          icon="receipt-text"
          label={paymentText.showBill}
          onPress={onShowBill}
        />
      ) : (
        <StatusBadges />
      )}
    </ScreenHeader>
  );
});

const styles = StyleSheet.create({close: {gap: spacing.sm}});
