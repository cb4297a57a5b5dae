import {useEffect, useRef, useState} from 'react';

const LAYOUT_WAIT_MS = 40;

/**
 * Props for a FlatList that scroll it to the row at `index`, unless that row is in full view
 * already. A long list has not measured its far rows, so it may get there in steps.
 */
export function useKeptInView(index) {
  const ref = useRef(null);
  const seen = useRef({indexes: [], fellShort: false});

  useEffect(() => {
    let timer;
    const reveal = () => {
      // The row after it must show too, as a row grows when it is selected.
      const {indexes} = seen.current;
      if (
        index < 0 ||
        (indexes.includes(index) && indexes.includes(index + 1))
      ) {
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
  }, [index]);

  const [listProps] = useState(() => ({
    ref,
    viewabilityConfig: {itemVisiblePercentThreshold: 99},
    onViewableItemsChanged({viewableItems}) {
      seen.current.indexes = viewableItems.map(row => row.index);
    },
    onScrollToIndexFailed(row) {
      seen.current.fellShort = true;
      ref.current.scrollToOffset({
        offset: row.averageItemLength * row.index,
        animated: false,
      });
    },
  }));
  return listProps;
}
