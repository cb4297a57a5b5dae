import clamp from 'lodash/clamp';
import range from 'lodash/range';
import {useState} from 'react';
import {StyleSheet} from 'react-native';
import Button from 'common/controls/Button';
import Stepper from 'common/controls/Stepper';
import {useTypedCount} from 'common/hooks/useTypedCount';
import Sheet from 'common/overlays/Sheet';
import Row from 'common/primitives/Row';
import {balanceCents} from 'domain/orders/status';
import {firstShareCents} from 'domain/payments/division';
import {paymentText} from 'localization/payment';
import {useFormat} from 'store/hooks';

const FEWEST_PEOPLE = 2;
const LARGE_PARTY = 8;
const MOST_PEOPLE = 99;

export default function DivideSheet({order, tender, onClose}) {
  const format = useFormat();
  const {sharing} = tender;
  const likely = sharing ? sharing.count - sharing.paid : order.guestCount;
  const [people, setPeople] = useState(
    clamp(likely, FEWEST_PEOPLE, MOST_PEOPLE),
  );

  function choose(count) {
    tender.shareAmong(count);
    onClose();
  }

  return (
    <Sheet
      title={paymentText.divide}
      subtitle={paymentText.divideAmong(format.money(balanceCents(order)))}
      onSubmit={() => choose(people)}
      onClose={onClose}>
      <Parties
        order={order}
        people={people}
        onCount={setPeople}
        onChoose={choose}
      />
      {sharing && (
        <Button title={paymentText.stopDividing} onPress={() => choose(null)} />
      )}
    </Sheet>
  );
}

/** Usual parties take one tap; a larger one is counted on the stepper. */
function Parties({order, people, onCount, onChoose}) {
  const format = useFormat();
  const largeParty = Math.max(people, LARGE_PARTY);
  useTypedCount({
    value: people,
    min: FEWEST_PEOPLE,
    max: MOST_PEOPLE,
    onChange: onCount,
  });

  const choice = count => (
    <Button
      key={count}
      large
      variant={count === people ? 'tint' : 'outline'}
      selected={count === people}
      title={paymentText.ways(
        count,
        format.amount(firstShareCents(order, count)),
      )}
      onPress={() => onChoose(count)}
      style={styles.half}
    />
  );

  return (
    <>
      <Row wrap>{range(FEWEST_PEOPLE, LARGE_PARTY).map(choice)}</Row>
      <Row>
        <Stepper
          label={paymentText.people}
          min={LARGE_PARTY}
          max={MOST_PEOPLE}
          value={largeParty}
          onChange={count => onCount(count)}
        />
        {choice(largeParty)}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({half: {flexGrow: 1, flexBasis: '45%'}});
