import clamp from 'lodash/clamp';
import {useMemo, useState} from 'react';
import {useLayout} from 'common/hooks/useLayout';
import {useTextScale} from 'common/primitives/textSize';
import {useSetting} from 'store/hooks';
import {sizes, spacing} from 'theme';

const TILE = {height: 108, gap: spacing.md, usualWidth: 160, leastWidth: 90};
const LIST_ROW = {height: 56, gap: spacing.xs};

/** An estimate serves until the grid is measured, so that the first frame has its tiles. */
function useGridWidth() {
  const {isPhone, width, gutter} = useLayout();
  const [measured, setMeasured] = useState(0);
  const beside = 2 * gutter + (isPhone ? 0 : sizes.rail + sizes.cart);
  // A screen that is out of sight measures 0.
  const onLayout = ({nativeEvent: {layout}}) =>
    layout.width > 0 && setMeasured(layout.width);
  return [measured || width - beside, onLayout];
}

export function useGridShape() {
  const [width, onLayout] = useGridWidth();
  const isList = useSetting('menu.layout') === 'list';
  const wanted = useSetting('menu.columns');
  const scale = useTextScale();
  const shape = useMemo(() => {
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
  return {...shape, onLayout};
}
