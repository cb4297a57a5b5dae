import {useState} from 'react';
import Button from 'common/controls/Button';
import {attentionText} from 'localization/attention';
import {resolveEntry, withdrawDiscrepancy} from 'store/attention/sagas';
import {useFlow} from 'store/hooks';
import BillChooser from './BillChooser';

// Both take an attention `entry`, or just the fields of one that a bill has: `{id, orderId, bill}`.

export function KeptPaymentActions({entry, disabled}) {
  const run = useFlow();
  const [isChoosing, setChoosing] = useState(false);
  const putTowards = billId => {
    setChoosing(false);
    run(resolveEntry, entry, 'applied', billId);
  };
  return (
    <>
      <Button
        variant="navy"
        title={attentionText.handedBack}
        disabled={disabled}
        onPress={() => run(resolveEntry, entry, 'handed back')}
      />
      <Button
        title={attentionText.putTowards}
        disabled={disabled}
        onPress={() => setChoosing(true)}
      />
      {isChoosing && (
        <BillChooser
          entry={entry}
          onChoose={putTowards}
          onClose={() => setChoosing(false)}
        />
      )}
    </>
  );
}

export function DiscrepancyActions({entry, disabled}) {
  const run = useFlow();
  return (
    <>
      <Button
        variant="navy"
        title={attentionText.recovered}
        disabled={disabled}
        onPress={() => run(resolveEntry, entry, 'recovered')}
      />
      <Button
        title={attentionText.withdrawn}
        disabled={disabled}
        onPress={() => run(withdrawDiscrepancy, entry)}
      />
    </>
  );
}
