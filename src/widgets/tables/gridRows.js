import chunk from 'lodash/chunk';
import {spacing} from 'theme';

export const TILE_GAP = spacing.md;

const HEADING_HEIGHT = 32;
const TILES = {
  small: {minWidth: 112, height: 116},
  medium: {minWidth: 160, height: 128},
  large: {minWidth: 240, height: 152},
};

/** How many tiles of a size fit across `width`, and how much text each has room for. */
export function tileShape(size, width, textScale) {
  const minWidth = Math.max(
    TILES[size].minWidth,
    TILES.small.minWidth * textScale,
  );
  const columns = Math.max(
    1,
    Math.floor((width + TILE_GAP) / (minWidth + TILE_GAP)),
  );
  return {
    columns,
    isNarrow: width / columns / textScale < TILES.medium.minWidth,
    rowHeight: Math.round(TILES[size].height * textScale) + TILE_GAP,
    headingHeight: Math.round(HEADING_HEIGHT * textScale),
  };
}

/** Each area as a heading and its rows of tables. */
export const gridRows = (areas, {columns, rowHeight, headingHeight}) =>
  areas.flatMap(area => [
    {key: `area:${area.id}`, heading: area.name, length: headingHeight},
    ...chunk(area.tables, columns).map(tables => ({
      key: tables[0].id,
      tables,
      length: rowHeight,
    })),
  ]);
