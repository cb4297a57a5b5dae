import Button from 'common/controls/Button';
import Card from 'common/display/Card';
import Row from 'common/primitives/Row';
import Text from 'common/primitives/Text';
import {attentionEntryText, attentionText} from 'localization/attention';
import {dotted} from 'localization/common';
import {leaveMoney, resolveEntry, showEntryBill} from 'store/attention/sagas';
import {useFlow, useFormat, useOrderTitle} from 'store/hooks';
import {
  DiscrepancyActions,
  KeptPaymentActions,
} from 'widgets/payments/MoneyActions';

const MONEY = {
  payment: {Actions: KeptPaymentActions, leave: attentionText.keep},
  discrepancy: {Actions: DiscrepancyActions, leave: attentionText.accept},
};

export const useEntryText = entry =>
  attentionEntryText[entry.type](entry, useFormat());

export default function AttentionEntry({entry}) {
  const run = useFlow();
  const {title} = useEntryText(entry);
  return (
    <Card role="group" aria-label={title} title={title}>
      <EntryBody entry={entry}>
        {entry.orderId ? (
          <Button
            title={attentionText.showBill}
            onPress={() => run(showEntryBill, entry)}
          />
        ) : null}
      </EntryBody>
    </Card>
  );
}

/** What happened and what to do. Children are further buttons. */
export function EntryBody({entry, children}) {
  const run = useFlow();
  const format = useFormat();
  const titleOf = useOrderTitle();
  const {happened, advice} = useEntryText(entry);
  const money = MONEY[entry.type];
  const facts = [
    entry.bill && titleOf(entry.bill),
    entry.bill?.receiptNumber,
    entry.staffName,
    format.dateTime(entry.at),
  ];
  return (
    <>
      <Text variant="small" tone="muted">
        {dotted(...facts)}
      </Text>
      <Text>{happened}</Text>
      <Text variant="label">{advice}</Text>
      <Row wrap>
        {money ? (
          <>
            <money.Actions entry={entry} />
            <Button
              title={money.leave}
              onPress={() => run(leaveMoney, entry)}
            />
          </>
        ) : (
          <Button
            variant="navy"
            title={attentionText.done}
            onPress={() => run(resolveEntry, entry, 'seen')}
          />
        )}
        {children}
      </Row>
    </>
  );
}
