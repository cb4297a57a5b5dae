import {useEffect, useLayoutEffect, useRef, useState} from 'react';
import useLatestCallback from 'use-latest-callback';

const PAGE = 12;
const ROWS_ABOVE = 9;
const MOST_ROWS_TO_STEP = 25;
const FIRST_PAGE = {from: 0, to: PAGE};

/** To reach a line far down a long order at once, the rows before it are folded away. */
function reaching(span, index) {
  if (index < 0 || (index >= span.from && index < span.to)) {
    return span;
  }
  const isNear = index >= span.to && index < span.to + MOST_ROWS_TO_STEP;
  return {
    from: isNear ? span.from : Math.max(index - ROWS_ABOVE, 0),
    to: Math.max(index + 1, PAGE),
  };
}

/**
 * Which of the cart's rows are drawn: a page, which always reaches the `selected` one, and more
 * as its end comes near. A FlatList would draw a new last line only after a pause.
 */
export function useRowsDrawn(count, selected) {
  const [last, setSpan] = useState(FIRST_PAGE);
  const span = reaching(last.from < count ? last : FIRST_PAGE, selected);
  if (span !== last) {
    setSpan(span);
  }

  const sizes = useRef({offset: 0, height: 0, content: Infinity});
  const drawAhead = useLatestCallback(measured => {
    const {offset, height, content} = Object.assign(sizes.current, measured);
    if (span.to < count && offset + 2 * height > content) {
      setSpan({...span, to: span.to + PAGE});
    }
  });
  // Lines also arrive with no scroll and no selection, as from another device.
  useEffect(() => drawAhead(), [count, drawAhead]);
  // Folding or unfolding starts a new scroller.
  useLayoutEffect(() => {
    sizes.current.offset = 0;
  }, [span.from]);

  return {
    ...span,
    unfold: () => setSpan(FIRST_PAGE),
    scrollProps: {
      scrollEventThrottle: 100,
      onScroll: ({nativeEvent}) =>
        drawAhead({offset: nativeEvent.contentOffset.y}),
      onLayout: ({nativeEvent}) =>
        drawAhead({height: nativeEvent.layout.height}),
      onContentSizeChange: (_, content) => content > 0 && drawAhead({content}),
    },
    sizes,
  };
}
