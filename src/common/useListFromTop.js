import {useCallback, useEffect, useMemo, useRef, useState} from 'react';

const TYPING_PAUSE_MS = 400;

/**
 * For a FlatList that starts afresh whenever `listKey` changes, as at each key of a search.
 * It goes to its top, and draws no more than `rowsInSight` until the changes pause.
 */
export function useListFromTop(rows, listKey, rowsInSight) {
  const ref = useRef(null);
  const isScrolled = useRef(false);
  const [settledKey, setSettledKey] = useState(listKey);
  const isSettled = settledKey === listKey;

  const toTop = useCallback(() => {
    // In a browser even a scroll to where it is lays the page out.
    if (isScrolled.current) {
      ref.current.scrollToOffset({offset: 0, animated: false});
    }
  }, []);

  useEffect(() => {
    toTop();
    const timer = setTimeout(() => setSettledKey(listKey), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [listKey, toTop]);

  const listProps = {
    ref,
    data: useMemo(
      () => (isSettled ? rows : rows.slice(0, rowsInSight)),
      [rows, rowsInSight, isSettled],
    ),
    initialNumToRender: rowsInSight,
    onScroll: useCallback(({nativeEvent}) => {
      isScrolled.current = nativeEvent.contentOffset.y > 0;
    }, []),
  };
  return {listProps, toTop};
}
