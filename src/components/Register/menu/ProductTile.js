import {memo} from 'react';
import {StyleSheet} from 'react-native';
import {shallowEqual, useSelector} from 'react-redux';
import Badge from 'common/display/Badge';
import Box from 'common/primitives/Box';
import Text from 'common/primitives/Text';
import Touchable from 'common/primitives/Touchable';
import {registerText} from 'localization/register';
import {useFlow} from 'store/hooks';
import {pickProduct, toggleSoldOut} from 'store/register/menuSagas';
import {selectTile} from 'store/register/menuSelectors';
import {colors, radii, spacing} from 'theme';
import TileName from './TileName';

// Longer than usual, so that a slow tap still orders.
const HOLD_MS = 800;

function stockBadge({isSoldOut, leftCount}) {
  if (isSoldOut) {
    return {title: registerText.soldOut, tone: 'red'};
  }
  return leftCount === null
    ? null
    : {title: registerText.left(leftCount), tone: 'amber'};
}

function ProductTile({product, size, isRow}) {
  const run = useFlow();
  const tile = useSelector(state => selectTile(state, product), shallowEqual);
  const {price, orderedCount} = tile;
  const badge = stockBadge(tile);
  const spoken = [
    tile.name,
    price,
    badge?.title,
    orderedCount && registerText.ordered(orderedCount),
  ];
  // Most tiles have only these two children, which keeps a screenful quick to render.
  const name = (
    <TileName
      name={tile.name}
      width={size.width}
      isRow={isRow}
      tone={tile.isSoldOut ? 'muted' : 'default'}
      style={(isRow || orderedCount > 0) && styles.name}
    />
  );
  const priceTag = (
    <Text
      variant="strong"
      tone="accent"
      numberOfLines={1}
      style={badge && styles.price}>
      {price}
    </Text>
  );
  return (
    <Touchable
      label={spoken.filter(Boolean).join(', ')}
      repeats={product.id}
      onPress={() => run(pickProduct, product)}
      delayLongPress={HOLD_MS}
      onLongPress={() => run(toggleSoldOut, product)}
      style={[
        styles.tile,
        isRow && styles.asRow,
        orderedCount > 0 && styles.ordered,
        size,
      ]}>
      {orderedCount > 0 ? (
        <Box style={[styles.top, isRow && styles.rowStart]}>
          {name}
          <Box style={styles.count}>
            <Text variant="strong" tone="inverse">
              {orderedCount}
            </Text>
          </Box>
        </Box>
      ) : (
        name
      )}
      {badge ? (
        <Box style={styles.bottom}>
          <Badge {...badge} />
          {priceTag}
        </Box>
      ) : (
        priceTag
      )}
    </Touchable>
  );
}

export default memo(ProductTile);

const styles = StyleSheet.create({
  tile: {
    justifyContent: 'space-between',
    paddingHorizontal: spacing.md,
    paddingVertical: 9,
    borderWidth: 1.5,
    borderColor: colors.surface,
    borderRadius: radii.md,
    backgroundColor: colors.surface,
    userSelect: 'none',
  },
  asRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: 0,
  },
  ordered: {borderColor: colors.accent},
  top: {flexDirection: 'row', alignItems: 'flex-start', gap: spacing.xs},
  rowStart: {flex: 1, alignItems: 'center'},
  name: {flex: 1},
  count: {
    minWidth: 26,
    minHeight: 26,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.round,
    backgroundColor: colors.accentFill,
  },
  bottom: {flexDirection: 'row-reverse', alignItems: 'center', gap: spacing.sm},
  price: {flexGrow: 1, flexShrink: 1},
});
