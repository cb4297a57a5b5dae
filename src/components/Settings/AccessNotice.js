import {useSelector} from 'react-redux';
import Button from 'common/controls/Button';
import Banner from 'common/display/Banner';
import {pairingText} from 'localization/pairing';
import {settingsText} from 'localization/settings';
import {selectIsPaired} from 'store/session/selectors';
import {selectOnline} from 'store/sync/selectors';
import {useManagerAdmission} from 'widgets/page/useManagerAdmission';
import PairedNotice from 'widgets/pairing/PairedNotice';

/** Says what stands in the way of a change. A manager can unlock the screen for one visit. */
export default function AccessNotice() {
  const isOnline = useSelector(selectOnline);
  const isPaired = useSelector(selectIsPaired);
  const {isAdmitted, askManager} = useManagerAdmission(
    settingsText.approveUnlock,
  );

  if (isPaired) {
    return <PairedNotice message={pairingText.closed.settings} />;
  }
  if (!isOnline) {
    return <Banner icon="cloud-off" message={settingsText.offlineNotice} />;
  }
  return isAdmitted ? null : (
    <Banner icon="lock" tone="blue" message={settingsText.cashierNotice}>
      <Button title={settingsText.unlock} onPress={askManager} />
    </Banner>
  );
}
