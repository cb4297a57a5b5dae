import range from 'lodash/range';
import {useState} from 'react';
import {StyleSheet} from 'react-native';
import Button from 'common/Button';
import Row from 'common/Row';
import Sheet from 'common/Sheet';
import Stepper from 'common/Stepper';
import {balanceCents} from 'domain/orders/status';
import {nextPortionCents} from 'domain/payments/tender';
import {paymentText} from 'localization/payment';
import {useFormat} from 'store/hooks';

const LARGE_PARTY = 8;
const MOST_PEOPLE = 99;

/** Usual parties take one tap; a larger one is counted on the stepper. */
export default function DivideSheet({order, tender, onClose}) {
  const format = useFormat();
  const [people, setPeople] = useState(LARGE_PARTY);

  function choose(count) {
    tender.shareAmong(count);
    onClose();
  }

  const choice = count => (
    <Button
      key={count}
      large
      title={paymentText.ways(
        count,
        format.amount(nextPortionCents(order, count)),
      )}
      onPress={() => choose(count)}
      style={styles.half}
    />
  );

  return (
    <Sheet
      title={paymentText.divide}
      subtitle={paymentText.divideAmong(format.money(balanceCents(order)))}
      onClose={onClose}>
      <Row wrap>{range(2, LARGE_PARTY).map(choice)}</Row>
      <Row>
        <Stepper
          label={paymentText.people}
          min={LARGE_PARTY}
          max={MOST_PEOPLE}
          value={people}
          onChange={count => setPeople(count)}
        />
        {choice(people)}
      </Row>
      {tender.sharing && (
        <Button title={paymentText.stopDividing} onPress={() => choose(null)} />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({half: {flexGrow: 1, flexBasis: '45%'}});
