import chunk from 'lodash/chunk';
import {memo, useCallback, useRef} from 'react';
import {StyleSheet, useWindowDimensions} from 'react-native';
import {useFocusEffect} from '@react-navigation/native';
import EmptyState from 'common/display/EmptyState';
import List from 'common/list/List';
import Box from 'common/primitives/Box';
import {registerText} from 'localization/register';
import {useSetting} from 'store/hooks';
import OffMenuTile from './OffMenuTile';
import ProductTile from './ProductTile';
import {useGridShape} from './useGridShape';

const OFF_MENU = {id: 'off menu'};

/** Draws only the rows near the screen. It goes back to the top when `listKey` changes. */
function ProductGrid({products, listKey, isSearch}) {
  const {isList, columns, size, row, onLayout} = useGridShape();
  const screenHeight = useWindowDimensions().height;
  const hasOffMenu = useSetting('order.openItems');
  const rows = chunk(hasOffMenu ? [...products, OFF_MENU] : products, columns);
  const list = useRef(null);
  useFocusEffect(useCallback(() => list.current.toTop(), []));

  const renderRow = (item, index) => (
    <Box key={index} style={[styles.row, row]}>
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
    </Box>
  );
  return (
    <List
      ref={list}
      testID="menu"
      rows={rows}
      renderRow={renderRow}
      lengthOf={() => row.height}
      pageSize={Math.floor(screenHeight / row.height)}
      resetKey={listKey}
      onLayout={onLayout}
      showsVerticalScrollIndicator={false}
      empty={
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
