import moment from 'moment';
import Banner from 'common/display/Banner';
import Text from 'common/primitives/Text';
import {backupText} from 'localization/backups';
import {downloadOwnData, loadBackups} from 'store/admin/backups';
import {useFlow, useFormat} from 'store/hooks';
import FromServer from './FromServer';
import OwnerPasswordSheet from './OwnerPasswordSheet';
import SummaryCard from './SummaryCard';

const CARD_TEXT = {title: backupText.title, edit: backupText.download};

export default function Backups({disabled}) {
  return (
    <FromServer flow={loadBackups} failedTitle={backupText.unknown}>
      {status => (
        <SummaryCard
          text={CARD_TEXT}
          icon="download"
          Editor={DownloadSheet}
          disabled={disabled}>
          <LastBackup {...status} />
          <Text tone="muted">{backupText.advice}</Text>
        </SummaryCard>
      )}
    </FromServer>
  );
}

function LastBackup({isAutomatic, lastAt, hasFailed, now}) {
  const format = useFormat();
  if (!isAutomatic) {
    return <Banner icon="triangle-alert" message={backupText.notAutomatic} />;
  }
  return (
    <>
      {hasFailed && (
        <Banner tone="red" icon="triangle-alert" message={backupText.failed} />
      )}
      {lastAt ? (
        <Text>
          {backupText.last(moment(lastAt).from(now), format.dateTime(lastAt))}
        </Text>
      ) : (
        !hasFailed && <Text>{backupText.first}</Text>
      )}
    </>
  );
}

function DownloadSheet({onClose}) {
  const run = useFlow();
  return (
    <OwnerPasswordSheet
      title={backupText.download}
      submitTitle={backupText.start}
      onSubmit={password => run(downloadOwnData, password)}
      onClose={onClose}
    />
  );
}
