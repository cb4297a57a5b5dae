import {useCallback, useState} from 'react';
import {useSelector} from 'react-redux';
import {useFocusEffect} from '@react-navigation/native';
import Button from 'common/controls/Button';
import Chip from 'common/controls/Chip';
import Banner from 'common/display/Banner';
import EmptyState from 'common/display/EmptyState';
import {useLayout} from 'common/hooks/useLayout';
import Screen from 'common/layout/Screen';
import {commonText} from 'localization/common';
import {floorText, rearrangeText} from 'localization/floor';
import {enterTable} from 'store/floor/sagas';
import {selectAreas} from 'store/floor/selectors';
import {useFlow, useSetting} from 'store/hooks';
import {leaveOrder} from 'store/register/sagas';
import {sizes} from 'theme';
import ScreenHeader from 'widgets/page/ScreenHeader';
import StatusBadges from 'widgets/page/StatusBadges';
import GuestSheet from 'widgets/tables/GuestSheet';
import TableGrid from 'widgets/tables/TableGrid';
import {useRearranging} from './useRearranging';
import WithoutTable from './WithoutTable';

export default function Floor({navigation}) {
  const run = useFlow();
  const {isPhone, width, gutter} = useLayout();
  const hasTables = useSelector(state => selectAreas(state).length > 0);
  const startArea = useSetting('floor.startArea');
  const rearranging = useRearranging();
  const {enter, guestSheet} = useSeating();
  useFocusEffect(
    useCallback(() => {
      run(leaveOrder);
    }, [run]),
  );

  const gridWidth =
    width - 2 * gutter - (isPhone ? 0 : sizes.rail + sizes.sidePanel);
  return (
    <Screen side={!isPhone && <WithoutTable />}>
      <ScreenHeader title={floorText.title}>
        {!isPhone && <StatusBadges />}
        <RearrangeChip
          kind="move"
          icon="arrow-right"
          rearranging={rearranging}
        />
        <RearrangeChip kind="merge" icon="merge" rearranging={rearranging} />
      </ScreenHeader>
      {hasTables ? (
        <TableGrid
          key={startArea}
          width={gridWidth}
          firstAreaId={startArea}
          chosenId={rearranging.table?.id}
          accepts={rearranging.accepts}
          onPress={rearranging.kind ? rearranging.pick : enter}
        />
      ) : (
        <EmptyState
          icon="layout-grid"
          title={floorText.noTables}
          message={floorText.noTablesHint}>
          <Button
            variant="navy"
            icon="plus"
            title={floorText.addTables}
            onPress={() => navigation.navigate('Manage', {section: 'tables'})}
          />
        </EmptyState>
      )}
      {rearranging.kind ? (
        <Banner tone="inverse" message={rearranging.instruction}>
          <Button title={commonText.cancel} onPress={rearranging.stop} />
        </Banner>
      ) : (
        isPhone && <WithoutTable />
      )}
      {guestSheet}
    </Screen>
  );
}

function RearrangeChip({kind, icon, rearranging}) {
  // With no icons, a phone's header leaves room for a toast.
  const {isPhone} = useLayout();
  const isOn = rearranging.kind === kind;
  return (
    <Chip
      icon={isPhone ? undefined : icon}
      title={rearrangeText[kind].action}
      selected={isOn}
      onPress={isOn ? rearranging.stop : () => rearranging.start(kind)}
    />
  );
}

function useSeating() {
  const run = useFlow();
  const rule = useSetting('floor.guestCount');
  const usual = useSetting('floor.defaultGuests');
  const [table, setTable] = useState(null);
  const enter = useCallback(
    (tapped, {status}) =>
      status === 'free' && rule !== 'never'
        ? setTable(tapped)
        : run(enterTable, tapped),
    [rule, run],
  );
  const seat = guestCount => {
    setTable(null);
    run(enterTable, table, guestCount);
  };
  const guestSheet = table && (
    <GuestSheet
      table={table}
      suggested={usual}
      canSkip={rule === 'optional'}
      onChoose={seat}
      onClose={() => setTable(null)}
    />
  );
  return {enter, guestSheet};
}
