import range from 'lodash/range';
import {StyleSheet} from 'react-native';
import {useLayout} from 'common/hooks/useLayout';
import Text from 'common/primitives/Text';
import {splitText} from 'localization/split';
import {useSetting} from 'store/hooks';
import {spacing} from 'theme';
import AddBill from '../board/AddBill';
import BillBoard from '../board/BillBoard';
import DashedButton from '../board/DashedButton';
import HeldActions from './HeldActions';
import MovableItem from './MovableItem';
import {holds} from './useArrangement';

export default function ItemBills({planning: {arrangement, bills}, cardOf}) {
  const {draft, piece, actions} = arrangement;
  const canAdd = draft.count < useSetting('split.maxBills');
  const cards = range(draft.count).map(position => {
    const bill = bills.find(each => each.position === position);
    return {
      ...cardOf(bill, position + 1),
      position,
      tail: (
        <Landing
          arrangement={arrangement}
          position={position}
          isEmpty={!bill}
        />
      ),
    };
  });
  const renderItem = ({line, cents}, {position}) => {
    const isHeld = holds(piece, {lineId: line.id, from: position});
    return (
      <>
        <MovableItem
          line={line}
          cents={cents}
          from={position}
          units={isHeld && piece.units}
          isHeld={isHeld}
          actions={actions}
        />
        {isHeld && !piece.isLifted && (
          <HeldActions line={line} arrangement={arrangement} />
        )}
      </>
    );
  };
  const adder = canAdd && (
    <AddBill
      position={draft.count}
      label={piece ? splitText.moveToNew : splitText.addBill}
      onPress={piece ? () => actions.moveTo(draft.count) : actions.addBill}
    />
  );
  return <BillBoard cards={cards} renderItem={renderItem} adder={adder} />;
}

/** Where the item in hand can be put. A phone has the move bar for that. */
function Landing({arrangement: {piece, actions}, position, isEmpty}) {
  const {isPhone} = useLayout();
  if (piece && piece.from !== position && !isPhone) {
    return (
      <DashedButton
        isAccent
        label={splitText.moveTo(position + 1)}
        onPress={() => actions.moveTo(position)}>
        <Text variant="small" tone="muted" align="center">
          {splitText.moveHere}
        </Text>
      </DashedButton>
    );
  }
  return (
    isEmpty && (
      <Text variant="small" tone="muted" align="center" style={styles.hint}>
        {splitText.emptyBill}
      </Text>
    )
  );
}

const styles = StyleSheet.create({hint: {paddingVertical: spacing.lg}});
