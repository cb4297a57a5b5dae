import {useState} from 'react';
import {useSelector} from 'react-redux';
import Button from 'common/controls/Button';
import ListRow from 'common/controls/ListRow';
import Card from 'common/display/Card';
import Sheet from 'common/overlays/Sheet';
import Row from 'common/primitives/Row';
import Text from 'common/primitives/Text';
import {countOf, possibleMoves, spanOf} from 'domain/conflicts/misdated';
import {attentionText} from 'localization/attention';
import {clockText} from 'localization/clocks';
import {keepDates, moveToDay} from 'store/attention/misdated';
import {showEntryBill} from 'store/attention/sagas';
import {useFlow, useFormat} from 'store/hooks';
import {selectSettings} from 'store/records/selectors';
import {useNow} from 'widgets/time/useNow';

export default function MisdatedEntry({entry}) {
  const run = useFlow();
  const facts = {count: countOf(entry), ...spanOf(entry)};
  const {title, happened, advice} = clockText.entry(entry, facts, useFormat());
  return (
    <Card role="group" aria-label={title} title={title}>
      <Text>{happened}</Text>
      <Text variant="label">{advice}</Text>
      <Row wrap>
        <Choices entry={entry} />
        <Button
          title={
            facts.count === 1 ? attentionText.showBill : clockText.showFirst
          }
          onPress={() => run(showEntryBill, entry.bills[0])}
        />
      </Row>
    </Card>
  );
}

function Choices({entry}) {
  const run = useFlow();
  const format = useFormat();
  const settings = useSelector(selectSettings);
  const {likeliest, all} = possibleMoves(entry, useNow(), settings);
  const [isChoosing, setChoosing] = useState(false);
  const [isMoving, setMoving] = useState(false);
  const daysOf = ({days}) => clockText.days(days, format);
  async function move(choice) {
    setChoosing(false);
    setMoving(true);
    await run(moveToDay, entry, choice);
    setMoving(false);
  }
  return (
    <>
      <Button
        variant="navy"
        title={clockText.moveTo(daysOf(likeliest))}
        busy={isMoving}
        onPress={() => move(likeliest)}
      />
      <Button
        title={clockText.otherDay}
        disabled={isMoving}
        onPress={() => setChoosing(true)}
      />
      <Button
        title={clockText.keep}
        disabled={isMoving}
        onPress={() => run(keepDates, entry)}
      />
      {isChoosing && (
        <Sheet title={clockText.chooseDay} onClose={() => setChoosing(false)}>
          {all.map(choice => (
            <ListRow
              key={choice.shiftMs}
              title={daysOf(choice)}
              onPress={() => move(choice)}
            />
          ))}
        </Sheet>
      )}
    </>
  );
}
