import {memo, useMemo} from 'react';
import {StyleSheet} from 'react-native';
import {useSelector} from 'react-redux';
import Button from 'common/controls/Button';
import SearchField from 'common/controls/SearchField';
import Picker from 'common/picker/Picker';
import Row from 'common/primitives/Row';
import Text from 'common/primitives/Text';
import {BILL_STATUSES, NO_TABLE} from 'domain/history';
import {tableName} from 'domain/orders/names';
import {firstPairedDay, PAIRED_HISTORY_DAYS} from 'domain/pairing';
import {billsText} from 'localization/bills';
import {orderStatusText} from 'localization/common';
import {pairingText} from 'localization/pairing';
import {useList, useSetting} from 'store/hooks';
import {selectIsPaired} from 'store/session/selectors';
import {sizes} from 'theme';
import PairedNotice from 'widgets/pairing/PairedNotice';
import DayRangePicker from 'widgets/time/DayRangePicker';

const STATUS_OPTIONS = [
  {value: '', label: billsText.allStatuses},
  ...BILL_STATUSES.map(value => ({value, label: orderStatusText[value]})),
];

function useTableOptions() {
  const tables = useList('table');
  const takeaway = useSetting('order.takeawayLabel');
  return useMemo(
    () => [
      {value: '', label: billsText.allTables},
      {value: NO_TABLE, label: takeaway},
      ...tables.map(({id, label}) => ({value: id, label: tableName(label)})),
    ],
    [tables, takeaway],
  );
}

function BillFilters({choices}) {
  const {choose, filter, today} = choices;
  const isCutShort =
    useSelector(selectIsPaired) && !(filter.from >= firstPairedDay(today));
  return (
    <>
      <Row wrap>
        <SearchField
          label={billsText.search}
          value={choices.query}
          onChangeText={query => choose({query})}
          style={styles.half}
        />
        <Row style={styles.half}>
          <Picker
            hideLabel
            label={billsText.status}
            options={STATUS_OPTIONS}
            value={choices.status}
            onChange={status => choose({status})}
            style={styles.fill}
          />
          <Picker
            hideLabel
            label={billsText.table}
            options={useTableOptions()}
            value={choices.tableId}
            onChange={tableId => choose({tableId})}
            style={styles.fill}
          />
        </Row>
      </Row>
      {isCutShort && filter.text ? null : <Dates choices={choices} />}
      {isCutShort && (
        <PairedNotice message={pairingText.closed.bills(PAIRED_HISTORY_DAYS)} />
      )}
    </>
  );
}

export default memo(BillFilters);

function Dates({choices: {limits, filter, days, today, choose, liftLimits}}) {
  if (!limits.from && !filter.text) {
    return (
      <DayRangePicker
        value={days}
        today={today}
        onChange={range => choose({days: range})}
      />
    );
  }
  const limitNote = limits.waiterId
    ? billsText.onlyOwnToday
    : billsText.onlyToday;
  return (
    <Row style={styles.note}>
      <Text tone="muted" style={styles.fill}>
        {limits.from ? limitNote : billsText.searchingAllDates}
      </Text>
      {limits.from ? (
        <Button icon="lock" title={billsText.seeAll} onPress={liftLimits} />
      ) : null}
    </Row>
  );
}

const styles = StyleSheet.create({
  half: {flexGrow: 1, flexBasis: 280},
  fill: {flex: 1},
  note: {minHeight: sizes.touch},
});
