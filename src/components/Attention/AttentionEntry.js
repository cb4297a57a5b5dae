import {useState} from 'react';
import Button from 'common/Button';
import Card from 'common/Card';
import Row from 'common/Row';
import Text from 'common/Text';
import {attentionEntryText, attentionText} from 'localization/attention';
import {dotted} from 'localization/common';
import {showEntryBill} from 'store/attention/sagas';
import {useFlow, useFormat, useOrderTitle, usePerform} from 'store/hooks';
import BillChooser from './BillChooser';

export default function AttentionEntry({entry}) {
  const run = useFlow();
  const perform = usePerform();
  const format = useFormat();
  const titleOf = useOrderTitle();
  const [isChoosing, setChoosing] = useState(false);
  const {title, happened, advice} = attentionEntryText[entry.type](
    entry,
    format,
  );
  const facts = [
    entry.bill && titleOf(entry.bill),
    entry.bill?.receiptNumber,
    entry.staffName,
    format.dateTime(entry.at),
  ];
  const resolve = (resolution, billId) => {
    setChoosing(false);
    perform('attention.resolve', {attentionId: entry.id, resolution, billId});
  };
  return (
    <Card role="group" aria-label={title} title={title}>
      <Text variant="small" tone="muted">
        {dotted(...facts)}
      </Text>
      <Text>{happened}</Text>
      <Text variant="label">{advice}</Text>
      <Row wrap>
        {entry.type === 'payment' ? (
          <>
            <Button
              variant="navy"
              title={attentionText.handedBack}
              onPress={() => resolve('handed back')}
            />
            <Button
              title={attentionText.putTowards}
              onPress={() => setChoosing(true)}
            />
            <Button
              title={attentionText.keep}
              onPress={() => resolve('seen')}
            />
          </>
        ) : (
          <Button
            variant="navy"
            title={attentionText.done}
            onPress={() => resolve('seen')}
          />
        )}
        {entry.orderId ? (
          <Button
            title={attentionText.showBill}
            onPress={() => run(showEntryBill, entry)}
          />
        ) : null}
      </Row>
      {isChoosing && (
        <BillChooser
          entry={entry}
          onChoose={billId => resolve('applied', billId)}
          onClose={() => setChoosing(false)}
        />
      )}
    </Card>
  );
}
