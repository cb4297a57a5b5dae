import {memo, useDeferredValue} from 'react';
import {StyleSheet} from 'react-native';
import {useSelector} from 'react-redux';
import Badge from 'common/display/Badge';
import Row from 'common/primitives/Row';
import {commonText} from 'localization/common';
import {selectOnline, selectWaitingCount} from 'store/sync/selectors';
import PrinterBadge from 'widgets/printing/PrinterBadge';

const SYNCED = {title: commonText.synced, tone: 'green', icon: 'cloud'};
const SYNCING = {
  title: commonText.syncing,
  tone: 'green',
  icon: 'cloud-upload',
};
const OFFLINE = {title: commonText.offline, tone: 'amber', icon: 'cloud-off'};

function selectSyncBadge(state) {
  if (!selectOnline(state)) {
    return OFFLINE;
  }
  return selectWaitingCount(state) > 0 ? SYNCING : SYNCED;
}

const Badges = memo(({syncBadge}) => (
  <Row>
    <Badge {...syncBadge} style={styles.sync} />
    <PrinterBadge />
  </Row>
));

// Deferred: every tap on an order changes the badge, and the tap's own result should paint first.
export default function StatusBadges() {
  return <Badges syncBadge={useDeferredValue(useSelector(selectSyncBadge))} />;
}

// Wide enough for each word, so that its neighbours do not move with every tap.
const styles = StyleSheet.create({sync: {minWidth: 86}});
