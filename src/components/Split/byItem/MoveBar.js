import range from 'lodash/range';
import {StyleSheet} from 'react-native';
import Button from 'common/controls/Button';
import {useLayout} from 'common/hooks/useLayout';
import Box from 'common/primitives/Box';
import Text from 'common/primitives/Text';
import {dishName} from 'domain/menu/naming';
import {splitText} from 'localization/split';
import {useSetting} from 'store/hooks';
import {spacing} from 'theme';
import DropTarget from '../drag/DropTarget';
import EdgeScrollView from '../drag/EdgeScrollView';

/** Every other bill within reach of the item in hand, for when they are not all in sight. */
export default function MoveBar({arrangement: {draft, piece, actions}}) {
  const {isPhone} = useLayout();
  const count = Math.min(draft.count + 1, useSetting('split.maxBills'));
  const look = position =>
    position === draft.count
      ? {icon: 'plus', title: splitText.newBill, label: splitText.moveToNew}
      : {
          variant: 'navy',
          title: splitText.bill(position + 1),
          label: splitText.moveTo(position + 1),
        };
  return (
    <Box style={[styles.spaced, !isPhone && styles.wide]}>
      <Text variant="label" numberOfLines={1} style={!isPhone && styles.words}>
        {splitText.moveItem(dishName(piece.line))}
      </Text>
      <EdgeScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.spaced}>
        {range(count)
          .filter(position => position !== piece.from)
          .map(position => (
            <DropTarget key={position} position={position}>
              <Button
                {...look(position)}
                large={isPhone}
                onPress={() => actions.moveTo(position)}
              />
            </DropTarget>
          ))}
      </EdgeScrollView>
    </Box>
  );
}

const styles = StyleSheet.create({
  spaced: {gap: spacing.sm},
  wide: {flexDirection: 'row', alignItems: 'center'},
  words: {flexShrink: 0, maxWidth: '30%'},
});
