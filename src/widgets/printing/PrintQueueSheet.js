import {Fragment} from 'react';
import {useSelector} from 'react-redux';
import Button from 'common/controls/Button';
import ListRow from 'common/controls/ListRow';
import EmptyState from 'common/display/EmptyState';
import Sheet from 'common/overlays/Sheet';
import Row from 'common/primitives/Row';
import {printingText} from 'localization/printing';
import {useFlow, useFormat} from 'store/hooks';
import {dismissJob, retryJob} from 'store/printing/queue';
import {showPrinterSettings} from 'store/printing/sagas';
import {selectPrintJobs} from 'store/printing/selectors';
import PaperPreview from './PaperPreview';

export default function PrintQueueSheet({onClose}) {
  const run = useFlow();
  const format = useFormat();
  const jobs = useSelector(selectPrintJobs);
  const toSettings = () => {
    onClose();
    run(showPrinterSettings);
  };
  return (
    <Sheet
      title={printingText.queue}
      onClose={onClose}
      footer={
        <Button
          grow
          icon="settings"
          title={printingText.printerSettings}
          onPress={toSettings}
        />
      }>
      {jobs.map(job => (
        <Fragment key={job.id}>
          <ListRow
            title={job.title}
            subtitle={
              job.hasFailed
                ? printingText.unreachable
                : printingText.states.printing
            }
            value={format.time(job.at)}
          />
          {job.hasFailed && (
            <Row>
              <Button
                grow
                variant="navy"
                title={printingText.retry}
                onPress={() => run(retryJob, job)}
              />
              <Button
                grow
                title={printingText.dismiss}
                onPress={() => run(dismissJob, job)}
              />
            </Row>
          )}
          {/* So that the waiter can tell the kitchen by word of mouth. */}
          {job.hasFailed &&
            job.isTicket &&
            job.documents.map((document, index) => (
              <PaperPreview key={index} document={document} />
            ))}
        </Fragment>
      ))}
      {jobs.length === 0 && (
        <EmptyState icon="printer" message={printingText.queueEmpty} />
      )}
    </Sheet>
  );
}
