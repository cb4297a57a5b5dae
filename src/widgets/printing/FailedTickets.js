import {useState} from 'react';
import {useSelector} from 'react-redux';
import Button from 'common/controls/Button';
import Banner from 'common/display/Banner';
import {printingText} from 'localization/printing';
import {
  selectFailedStations,
  selectFailedTicketCount,
} from 'store/printing/selectors';
import {selectStaff} from 'store/session/selectors';
import {lazyOverlay} from 'widgets/page/lazyView';

const PrintQueueSheet = lazyOverlay(() => import('./PrintQueueSheet'));

/** Stays over every screen until each ticket is printed or dismissed. */
export default function FailedTickets({style}) {
  const count = useSelector(selectFailedTicketCount);
  const stations = useSelector(selectFailedStations);
  const isUnlocked = Boolean(useSelector(selectStaff));
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      {count > 0 && (
        <Banner
          tone="red"
          icon="printer"
          message={printingText.ticketsFailed(count, stations)}
          style={style}>
          {isUnlocked && (
            <Button title={printingText.show} onPress={() => setOpen(true)} />
          )}
        </Banner>
      )}
      {isOpen && isUnlocked && (
        <PrintQueueSheet onClose={() => setOpen(false)} />
      )}
    </>
  );
}
