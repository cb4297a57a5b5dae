import {useState} from 'react';
import {StyleSheet} from 'react-native';
import {useSelector} from 'react-redux';
import Badge from 'common/display/Badge';
import Touchable from 'common/primitives/Touchable';
import {printingText} from 'localization/printing';
import {selectPrinterState} from 'store/printing/selectors';
import {sizes} from 'theme';
import PrintQueueSheet from './PrintQueueSheet';

// An idle printer is never polled, so the badge does not say that it is ready.
const TONES = {ready: 'muted', printing: 'blue', failed: 'red'};

export default function PrinterBadge() {
  const state = useSelector(selectPrinterState);
  const [isOpen, setOpen] = useState(false);
  const title = printingText.states[state];
  return (
    <>
      {state && (
        <Touchable
          label={printingText.badge(title)}
          style={styles.target}
          onPress={() => setOpen(true)}>
          <Badge icon="printer" title={title} tone={TONES[state]} />
        </Touchable>
      )}
      {isOpen && <PrintQueueSheet onClose={() => setOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  target: {minHeight: sizes.touch, justifyContent: 'center'},
});
