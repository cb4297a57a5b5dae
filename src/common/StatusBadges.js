import {useContext} from 'react';
import {StyleSheet} from 'react-native';
import {useSelector} from 'react-redux';
import {commonText} from 'localization/common';
import {selectOnline, selectWaitingCount} from 'store/sync/selectors';
import Badge from './Badge';
import Row from './Row';
import {PrinterBadgeContext} from './shellContexts';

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

export default function StatusBadges() {
  const syncBadge = useSelector(selectSyncBadge);
  const printerBadge = useContext(PrinterBadgeContext);
  return (
    <Row>
      <Badge {...syncBadge} style={styles.sync} />
      {printerBadge}
    </Row>
  );
}

// Wide enough for each word, so that its neighbours do not move with every tap.
const styles = StyleSheet.create({sync: {minWidth: 86}});
