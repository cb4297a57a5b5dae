import {useSelector} from 'react-redux';
import {commonText} from 'localization/common';
import {selectOnline, selectWaitingCount} from 'store/sync/selectors';
import Banner from './Banner';

const selectWaitingOffline = state =>
  selectOnline(state) ? null : selectWaitingCount(state);

export default function OfflineBanner({style}) {
  const waiting = useSelector(selectWaitingOffline);
  return waiting === null ? null : (
    <Banner
      icon="cloud-off"
      message={commonText.offlineWaiting(waiting)}
      style={style}
    />
  );
}
