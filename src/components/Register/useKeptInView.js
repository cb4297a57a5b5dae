import {useEffect, useRef, useState} from 'react';

const LAYOUT_WAIT_MS = 40;

/** Props for a FlatList with `getItemLayout`, which scroll it until the row at `index` is in full view. */
export function useKeptInView(index) {
  const ref = useRef(null);
  const seen = useRef([]);

  useEffect(() => {
    const reveal = () => {
      if (index >= 0 && !seen.current.includes(index)) {
        const viewPosition = index < seen.current[0] ? 0 : 1;
        ref.current?.scrollToIndex({index, viewPosition, animated: false});
      }
    };
    const timer = setTimeout(reveal, LAYOUT_WAIT_MS);
    return () => clearTimeout(timer);
  }, [index]);

  const [listProps] = useState(() => ({
    ref,
    viewabilityConfig: {itemVisiblePercentThreshold: 99},
    onViewableItemsChanged({viewableItems}) {
      seen.current = viewableItems.map(row => row.index);
    },
  }));
  return listProps;
}
