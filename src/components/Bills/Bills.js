import isEmpty from 'lodash/isEmpty';
import {useCallback} from 'react';
import EmptyState from 'common/EmptyState';
import ManagersOnly from 'common/ManagersOnly';
import Screen from 'common/Screen';
import ScreenHeader from 'common/ScreenHeader';
import StatusBadges from 'common/StatusBadges';
import {useLayout} from 'common/useLayout';
import {matchesBillFilter} from 'domain/history';
import {billsText} from 'localization/bills';
import {sizes} from 'theme';
import BillFilters from './BillFilters';
import BillList from './BillList';
import BillPane from './BillPane';
import {useBillFilter} from './useBillFilter';
import {useBillList} from './useBillList';
import {useRecalledBill} from './useRecalledBill';

export default function Bills({route, navigation}) {
  const choices = useBillFilter();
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
  const pane =
    selectedId && !isHidden ? (
      <BillPane key={selectedId} {...bill} onSelect={onSelect} />
    ) : null;
  const side = pane ?? (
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
      {isPhone && pane}
    </Screen>
  );
}
