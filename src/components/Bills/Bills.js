import isEmpty from 'lodash/isEmpty';
import {useCallback, useState} from 'react';
import EmptyState from 'common/display/EmptyState';
import {useLayout} from 'common/hooks/useLayout';
import Screen from 'common/layout/Screen';
import {matchesBillFilter} from 'domain/history';
import {billsText} from 'localization/bills';
import {editPayments} from 'store/history/sagas';
import {sizes} from 'theme';
import ManagersOnly from 'widgets/page/ManagersOnly';
import ScreenHeader from 'widgets/page/ScreenHeader';
import StatusBadges from 'widgets/page/StatusBadges';
import EditPaymentsSheet from 'widgets/payments/EditPaymentsSheet';
import BillFilters from './BillFilters';
import BillList from './BillList';
import BillPane from './BillPane';
import RefundSheet from './refund/RefundSheet';
import {useBillFilter} from './useBillFilter';
import {useBillList} from './useBillList';
import {useRecalledBill} from './useRecalledBill';

export default function Bills({route, navigation}) {
  const choices = useBillFilter(route.params?.orderId);
  const select = useCallback(
    orderId => navigation.setParams({orderId}),
    [navigation],
  );
  return choices.limits ? (
    <History
      choices={choices}
      selectedId={route.params?.orderId}
      onSelect={select}
    />
  ) : (
    <ManagersOnly title={billsText.title} onAskManager={choices.liftLimits} />
  );
}

function History({choices, selectedId, onSelect}) {
  const {isPhone, width} = useLayout();
  const list = useBillList(choices.filter);
  const bill = useRecalledBill(selectedId, list.bills);
  const isHidden =
    bill.order &&
    !isEmpty(choices.limits) &&
    !matchesBillFilter(bill.order, choices.limits);
  const [correction, setCorrection] = useState(null);
  const form = correction && correction.orderId === bill.order?.id && (
    <CorrectionSheet
      kind={correction.kind}
      order={bill.order}
      onClose={() => setCorrection(null)}
    />
  );
  // Under an open form the pane keeps its shape, so that turning a tablet loses nothing typed.
  const asSheet = form ? correction.isOverSheet : isPhone;
  const pane = selectedId && !isHidden && (
    <BillPane
      key={selectedId}
      {...bill}
      asSheet={asSheet}
      onSelect={onSelect}
      onCorrect={kind =>
        setCorrection({kind, orderId: selectedId, isOverSheet: asSheet})
      }>
      {form}
    </BillPane>
  );
  const side = (!asSheet && pane) || (
    <EmptyState icon="receipt-text" message={billsText.pickOne} />
  );

  return (
    <Screen
      side={!isPhone && side}
      sideWidth={Math.min(sizes.cart, width * 0.38)}>
      <ScreenHeader title={billsText.title}>
        <StatusBadges />
      </ScreenHeader>
      <BillFilters choices={choices} />
      <BillList
        list={list}
        isSearch={Boolean(choices.filter.text)}
        selectedId={selectedId}
        onSelect={onSelect}
      />
      {asSheet ? pane : form}
    </Screen>
  );
}

function CorrectionSheet({kind, order, onClose}) {
  return kind === 'refund' ? (
    <RefundSheet orderId={order.id} onClose={onClose} />
  ) : (
    <EditPaymentsSheet
      order={order}
      saveFlow={editPayments}
      onClose={onClose}
    />
  );
}
