import {useSelector} from 'react-redux';
import Banner from 'common/display/Banner';
import {commonText} from 'localization/common';
import {selectOnline, selectWaitingCount} from 'store/sync/selectors';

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
