import chunk from 'lodash/chunk';
import clamp from 'lodash/clamp';
import {memo, useEffect, useMemo, useRef} from 'react';
import {FlatList, StyleSheet, useWindowDimensions, View} from 'react-native';
import EmptyState from 'common/EmptyState';
import {useTextScale} from 'common/textSize';
import {registerText} from 'localization/register';
import {useSetting} from 'store/hooks';
import {spacing} from 'theme';
import OffMenuTile from './OffMenuTile';
import ProductTile from './ProductTile';

const OFF_MENU = {id: 'off menu'};
const TILE = {height: 108, gap: spacing.md, usualWidth: 160, leastWidth: 90};
const LIST_ROW = {height: 56, gap: spacing.xs};

function useGridShape(width) {
  const isList = useSetting('menu.layout') === 'list';
  const wanted = useSetting('menu.columns');
  const scale = useTextScale() * useWindowDimensions().fontScale;
  return useMemo(() => {
    const {height, gap} = isList ? LIST_ROW : TILE;
    const fitting = tileWidth => Math.floor((width + gap) / (tileWidth + gap));
    const asked = wanted === 'auto' ? fitting(TILE.usualWidth * scale) : wanted;
    const columns = isList ? 1 : clamp(asked, 2, fitting(TILE.leastWidth));
    const size = {
      width: (width + gap) / columns - gap,
      height: Math.round(height * scale),
    };
    return {isList, columns, size, row: {gap, height: size.height + gap}};
  }, [isList, wanted, scale, width]);
}

/** Draws only the rows near the screen. It goes back to the top when `listKey` changes. */
function ProductGrid({products, listKey, isSearch, width}) {
  const list = useRef(null);
  const {isList, columns, size, row} = useGridShape(width);
  const screenHeight = useWindowDimensions().height;
  const hasOffMenu = useSetting('order.openItems');
  const rows = chunk(hasOffMenu ? [...products, OFF_MENU] : products, columns);

  useEffect(() => {
    list.current?.scrollToOffset({offset: 0, animated: false});
  }, [listKey]);

  const renderRow = ({item}) => (
    <View style={[styles.row, row]}>
      {item.map((product, column) =>
        product === OFF_MENU ? (
          <OffMenuTile key={column} size={size} />
        ) : (
          <ProductTile
            key={column}
            product={product}
            size={size}
            isRow={isList}
          />
        ),
      )}
    </View>
  );
  return (
    <FlatList
      ref={list}
      testID="menu"
      data={rows}
      keyExtractor={(_, index) => String(index)}
      renderItem={renderRow}
      getItemLayout={(_, index) => ({
        index,
        length: row.height,
        offset: row.height * index,
      })}
      initialNumToRender={Math.floor(screenHeight / row.height)}
      windowSize={3}
      showsVerticalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      ListEmptyComponent={
        <EmptyState
          icon="search"
          {...(isSearch ? registerText.noMatches : registerText.allSoldOut)}
        />
      }
      style={styles.list}
    />
  );
}

export default memo(ProductGrid);

const styles = StyleSheet.create({
  list: {flex: 1},
  row: {flexDirection: 'row'},
});
