import range from 'lodash/range';
import {StyleSheet} from 'react-native';
import Chip from 'common/controls/Chip';
import Stepper from 'common/controls/Stepper';
import {useLayout} from 'common/hooks/useLayout';
import Row from 'common/primitives/Row';
import {splitText} from 'localization/split';
import {useSetting} from 'store/hooks';
import {spacing} from 'theme';
import BillBoard from './board/BillBoard';

export default function EqualBills({
  planning: {bills, count, setCount},
  cardOf,
}) {
  const {isPhone} = useLayout();
  const most = useSetting('split.maxBills');
  const cards = bills.map((bill, index) => cardOf(bill, index + 1));
  return (
    <>
      <Row>
        {range(2, Math.min(most, isPhone ? 4 : 6) + 1).map(ways => (
          <Chip
            key={ways}
            soft
            grow={isPhone}
            title={isPhone ? String(ways) : splitText.billCount(ways)}
            label={splitText.billCount(ways)}
            selected={ways === count}
            onPress={() => setCount(ways)}
          />
        ))}
        <Stepper
          label={splitText.howManyBills}
          value={count}
          min={2}
          max={most}
          onChange={next => setCount(next)}
          style={styles.stepper}
        />
      </Row>
      <BillBoard cards={cards} />
    </>
  );
}

const styles = StyleSheet.create({stepper: {marginLeft: spacing.sm}});
