import {memo, useMemo, useState} from 'react';
import {StyleSheet} from 'react-native';
import {useSelector} from 'react-redux';
import ChipRow from 'common/controls/ChipRow';
import {useLayout} from 'common/hooks/useLayout';
import List from 'common/list/List';
import Box from 'common/primitives/Box';
import Text from 'common/primitives/Text';
import {useTextScale} from 'common/primitives/textSize';
import {floorText} from 'localization/floor';
import {selectAreas} from 'store/floor/selectors';
import {useSetting} from 'store/hooks';
import {gridRows, TILE_GAP, tileShape} from './gridRows';
import TableTile, {TileClock} from './TableTile';

const ALL = {value: 'all', label: floorText.allAreas};

/** The tables by area. With `accepts`, only those whose summary passes it can be tapped. */
function TableGrid({width, firstAreaId, chosenId, accepts, onPress}) {
  const areas = useSelector(selectAreas);
  const [areaId, setAreaId] = useState(firstAreaId);
  const area = areas.find(({id}) => id === areaId);
  const shape = useTileShape(width);
  const rows = useMemo(
    () => gridRows(area ? [area] : areas, shape),
    [area, areas, shape],
  );
  const {height} = useLayout();

  const drawTable = table => (
    <Box
      key={table.id}
      style={[styles.cell, {width: `${100 / shape.columns}%`}]}>
      <TableTile
        table={table}
        isNarrow={shape.isNarrow}
        isChosen={table.id === chosenId}
        accepts={accepts}
        onPress={onPress}
      />
    </Box>
  );
  const drawRow = ({key, heading, tables, length}) =>
    tables ? (
      <Box key={key} testID="table-row" style={[styles.row, {height: length}]}>
        {tables.map(drawTable)}
      </Box>
    ) : (
      <Text
        key={key}
        role="heading"
        aria-level={2}
        variant="strong"
        numberOfLines={1}
        style={[styles.cell, {height: length}]}>
        {heading}
      </Text>
    );

  return (
    <TileClock>
      {areas.length > 1 && (
        <ChipRow
          label={floorText.areas}
          options={[
            ALL,
            ...areas.map(({id, name}) => ({value: id, label: name})),
          ]}
          value={area?.id ?? ALL.value}
          onChange={setAreaId}
        />
      )}
      <List
        key={area?.id}
        rows={rows}
        renderRow={drawRow}
        lengthOf={row => row.length}
        pageSize={Math.ceil(height / shape.rowHeight) + 1}
        style={styles.list}
      />
    </TileClock>
  );
}

export default memo(TableGrid);

function useTileShape(width) {
  const size = useSetting('floor.tileSize');
  const textScale = useTextScale();
  return useMemo(
    () => tileShape(size, width, textScale),
    [size, width, textScale],
  );
}

const styles = StyleSheet.create({
  list: {flex: 1, marginHorizontal: -TILE_GAP / 2},
  row: {flexDirection: 'row', paddingBottom: TILE_GAP},
  cell: {paddingHorizontal: TILE_GAP / 2},
});
