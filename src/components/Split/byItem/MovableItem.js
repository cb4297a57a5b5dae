import {memo} from 'react';
import {StyleSheet} from 'react-native';
import {useLayout} from 'common/hooks/useLayout';
import Box from 'common/primitives/Box';
import Icon from 'common/primitives/Icon';
import Touchable from 'common/primitives/Touchable';
import {dishName} from 'domain/menu/naming';
import {itemText} from 'domain/orders/lineText';
import {splitText} from 'localization/split';
import {useFormat} from 'store/hooks';
import {colors, radii, sizes, spacing} from 'theme';
import ItemFace from '../board/ItemFace';
import Draggable from '../drag/Draggable';

/** On a phone a drag goes the same way as a scroll, so only the grip starts one. */
function MovableItem({line, cents, from, units, isHeld, actions}) {
  const {isPhone} = useLayout();
  const format = useFormat();
  const item = {lineId: line.id, from};
  const name = itemText(line);
  const dragging = {
    name: units ? itemText({qty: units, name: dishName(line)}) : name,
    onLift: () => actions.lift(item),
    onDrop: position =>
      position === undefined || position === from
        ? actions.release()
        : actions.moveTo(position),
  };
  const grip = <Icon name="grip-vertical" />;
  const row = (
    <Touchable
      label={splitText.onBill(`${name} ${format.amount(cents)}`, from + 1)}
      selected={isHeld}
      onPress={() => actions.toggle(item)}
      style={[styles.row, isHeld && styles.held]}>
      {isPhone ? (
        <Draggable {...dragging} style={[styles.grip, styles.thumbGrip]}>
          {grip}
        </Draggable>
      ) : (
        <Box style={styles.grip}>{grip}</Box>
      )}
      <ItemFace
        line={line}
        cents={cents}
        tone={isHeld ? 'accent' : undefined}
        style={styles.face}
      />
    </Touchable>
  );
  return isPhone ? (
    row
  ) : (
    <Draggable {...dragging} sideways>
      {row}
    </Draggable>
  );
}

export default memo(MovableItem);

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.touchLarge,
    flexDirection: 'row',
    paddingRight: spacing.md,
    borderWidth: 1,
    borderColor: colors.hairline,
    borderRadius: radii.md,
  },
  held: {borderColor: colors.accent, backgroundColor: colors.accentTint},
  grip: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
  },
  thumbGrip: {width: sizes.touch},
  face: {flex: 1, paddingVertical: spacing.xs},
});
