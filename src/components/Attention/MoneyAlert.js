import {useState} from 'react';
import {StyleSheet} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import Button from 'common/controls/Button';
import IconButton from 'common/controls/IconButton';
import Banner from 'common/display/Banner';
import {useLayout} from 'common/hooks/useLayout';
import Sheet from 'common/overlays/Sheet';
import {attentionText, moneyAlertText} from 'localization/attention';
import {selectMoneyAlert} from 'store/attention/selectors';
import {alertsNoted} from 'store/attention/slice';
import {useFormat, useOrderTitle} from 'store/hooks';
import {EntryBody, useEntryText} from './AttentionEntry';

/** On any screen, warns the till that took money which another device's change kept off the bill. */
export default function MoneyAlert({style}) {
  const entry = useSelector(selectMoneyAlert);
  return entry ? <Strip key={entry.id} entry={entry} style={style} /> : null;
}

function Strip({entry, style}) {
  const dispatch = useDispatch();
  const format = useFormat();
  const titleOf = useOrderTitle();
  const {isPhone} = useLayout();
  const {title} = useEntryText(entry);
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <Banner
        tone="red"
        icon={!isPhone && 'triangle-alert'}
        message={moneyAlertText[entry.type](titleOf(entry.bill), entry, format)}
        style={style}>
        <Button
          title={attentionText.resolve}
          onPress={() => setOpen(true)}
          style={styles.whole}
        />
        <IconButton
          icon="x"
          variant="plain"
          label={attentionText.later}
          onPress={() => dispatch(alertsNoted([entry.id]))}
        />
      </Banner>
      {isOpen && (
        <Sheet title={title} onClose={() => setOpen(false)}>
          <EntryBody entry={entry} />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({whole: {flexShrink: 0}});
