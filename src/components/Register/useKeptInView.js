import {useCallback, useEffect, useRef, useState} from 'react';

const LAYOUT_WAIT_MS = 40;
const MOST_ROWS_TO_STEP = 25;

/**
 * Props for a FlatList that scroll it to the row at `index`, unless that row is in full view
 * already. A list has not measured its far rows: it steps to a near one, and leaves a distant
 * one to `onFar(index)`.
 */
export function useKeptInView(index, {onFar, rowGrows} = {}) {
  const ref = useRef(null);
  const seen = useRef({indexes: [], fellShort: false});

  useEffect(() => {
    let timer;
    const reveal = () => {
      const {indexes} = seen.current;
      const needed = rowGrows ? [index, index + 1] : [index];
      if (index < 0 || needed.every(each => indexes.includes(each))) {
        return;
      }
      seen.current.fellShort = false;
      ref.current?.scrollToIndex({
        index,
        viewPosition: index < indexes[0] ? 0 : 1,
        animated: false,
      });
      if (seen.current.fellShort) {
        timer = setTimeout(reveal, LAYOUT_WAIT_MS);
      }
    };
    timer = setTimeout(reveal, LAYOUT_WAIT_MS);
    return () => clearTimeout(timer);
  }, [index, rowGrows]);

  const [listProps] = useState(() => ({
    ref,
    viewabilityConfig: {itemVisiblePercentThreshold: 99},
    onViewableItemsChanged({viewableItems}) {
      seen.current.indexes = viewableItems.map(row => row.index);
    },
  }));

  const onScrollToIndexFailed = useCallback(
    row => {
      if (row.index - row.highestMeasuredFrameIndex > MOST_ROWS_TO_STEP) {
        onFar(row.index);
        return;
      }
      seen.current.fellShort = true;
      const offset = row.averageItemLength * row.index;
      ref.current.scrollToOffset({offset, animated: false});
    },
    [onFar],
  );
  return {...listProps, onScrollToIndexFailed};
}
