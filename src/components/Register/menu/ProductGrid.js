import chunk from 'lodash/chunk';
import {memo} from 'react';
import {FlatList, StyleSheet, useWindowDimensions} from 'react-native';
import {useFocusEffect} from '@react-navigation/native';
import EmptyState from 'common/display/EmptyState';
import Box from 'common/primitives/Box';
import {useListFromTop} from 'common/useListFromTop';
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
  const rowsInSight = Math.floor(screenHeight / row.height);
  const {listProps, toTop} = useListFromTop(rows, listKey, rowsInSight);
  useFocusEffect(toTop);

  const renderRow = ({item}) => (
    <Box style={[styles.row, row]}>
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
    <FlatList
      {...listProps}
      testID="menu"
      onLayout={onLayout}
      keyExtractor={(_, index) => String(index)}
      renderItem={renderRow}
      getItemLayout={(_, index) => ({
        index,
        length: row.height,
        offset: row.height * index,
      })}
      maxToRenderPerBatch={2}
      windowSize={2}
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
