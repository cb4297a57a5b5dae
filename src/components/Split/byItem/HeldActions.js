import {useState} from 'react';
import {StyleSheet} from 'react-native';
import Button from 'common/controls/Button';
import Chip from 'common/controls/Chip';
import Stepper from 'common/controls/Stepper';
import Row from 'common/primitives/Row';
import {dishName} from 'domain/menu/naming';
import {itemText, quantityText} from 'domain/orders/lineText';
import {splitText} from 'localization/split';
import {spacing} from 'theme';
import ShareSheet from './ShareSheet';

/** Under the item in hand: take only some of it, or share it. */
export default function HeldActions({line, arrangement}) {
  const {
    piece: {units},
    actions,
  } = arrangement;
  const [isSharing, setSharing] = useState(false);
  const all = line.share ? quantityText(line) : line.qty;
  return (
    <Row wrap style={styles.actions}>
      {line.qty > 1 && (
        <Chip
          soft
          title={splitText.moveSome(units ?? 1, all)}
          selected={Boolean(units)}
          onPress={() => actions.setUnits(units ? undefined : 1)}
          style={styles.action}
        />
      )}
      <Button
        title={splitText.share}
        onPress={() => setSharing(true)}
        style={styles.action}
      />
      {units > 0 && line.qty > 2 && (
        <Stepper
          label={splitText.howMany}
          value={units}
          min={1}
          max={line.qty - 1}
          onChange={actions.setUnits}
        />
      )}
      {isSharing && (
        <ShareSheet
          name={itemText(units ? {qty: units, name: dishName(line)} : line)}
          arrangement={arrangement}
          onClose={() => setSharing(false)}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  actions: {justifyContent: 'center', marginTop: spacing.sm},
  action: {flexGrow: 1},
});
