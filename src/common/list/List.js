import {
  useEffect,
  useImperativeHandle,
  useLayoutEffect,
  useMemo,
  useRef,
  useState,
} from 'react';
import {ScrollView} from 'react-native';
import useLatestCallback from 'use-latest-callback';
import {edgesOf, spanAround, spanReaching} from './spans';

const TYPING_PAUSE_MS = 400;
const LAYOUT_WAIT_MS = 40;

/**
 * A list that draws `pageSize` rows at once and more as it scrolls. Unlike a FlatList, it draws a
 * new row in the same frame as the tap that made it.
 *
 * With `lengthOf(row)` it also drops the rows left behind, and may be `horizontal`. The row at
 * index `revealed` is scrolled into view; with no `lengthOf`, it must take the ref that
 * `renderRow(row, index, ref)` is given, and `renderFold(unfold)` stands for any rows skipped.
 * A new `resetKey` starts from the top, with one page until the keys of a search pause.
 */
export default function List({
  rows,
  renderRow,
  pageSize,
  lengthOf,
  revealed = -1,
  resetKey,
  renderFold,
  empty,
  footer,
  ref,
  ...props
}) {
  const {horizontal} = props;
  const scroller = useRef(null);
  const revealedRow = useRef(null);
  const viewport = useRef({offset: 0, size: 0, content: Infinity}).current;
  const edges = useMemo(
    () => lengthOf && edgesOf(rows, lengthOf),
    [rows, lengthOf],
  );

  const firstPage = {from: 0, to: pageSize};
  const [drawn, setDrawn] = useState({...firstPage, resetKey});
  const draw = next => setDrawn({...next, resetKey});
  const isReset = drawn.resetKey !== resetKey;
  const kept =
    isReset || (drawn.from > 0 && drawn.from >= rows.length)
      ? firstPage
      : drawn;
  const span = edges ? kept : spanReaching(kept, revealed, pageSize);
  if (span !== drawn) {
    draw(span);
  }
  const {from} = span;
  const to = Math.min(span.to, rows.length);

  const drawAhead = useLatestCallback(measured => {
    const {offset, size, content, isTyping} = Object.assign(viewport, measured);
    // A screen that is out of sight measures 0.
    if (size === 0 || (isTyping && offset === 0)) {
      return;
    }
    if (edges) {
      const next = spanAround(edges, viewport, pageSize);
      if (next.from !== from || Math.min(next.to, rows.length) !== to) {
        draw(next);
      }
    } else if (to < rows.length && content > 0 && offset + 2 * size > content) {
      draw({from, to: to + pageSize});
    }
  });
  useEffect(() => drawAhead(), [rows, drawAhead]);

  const scrollTo = useLatestCallback(offset => {
    scroller.current.scrollTo({
      [horizontal ? 'x' : 'y']: offset,
      animated: false,
    });
    drawAhead({offset});
  });
  // In a browser, even a scroll to where it is already lays the page out.
  const toTop = useLatestCallback(() => {
    if (viewport.offset > 0) {
      scrollTo(0);
    }
  });
  useImperativeHandle(ref, () => ({toTop}), [toTop]);

  const lastResetKey = useRef(resetKey);
  useLayoutEffect(() => {
    viewport.isTyping = lastResetKey.current !== resetKey;
    lastResetKey.current = resetKey;
    toTop();
    const timer = setTimeout(drawAhead, TYPING_PAUSE_MS, {isTyping: false});
    return () => clearTimeout(timer);
  }, [resetKey, viewport, toTop, drawAhead]);

  const reveal = useLatestCallback(() => {
    const {scrollLeft, scrollTop, clientWidth, clientHeight} = scroller.current;
    const [offset, size] = horizontal
      ? [scrollLeft, clientWidth]
      : [scrollTop, clientHeight];
    const {offsetTop, offsetHeight} = revealedRow.current ?? {};
    const [start, end] = edges
      ? edges.slice(revealed)
      : [offsetTop, offsetTop + offsetHeight];
    const nearest = Math.min(start, Math.max(offset, end - size));
    if (size > 0 && Math.abs(nearest - offset) >= 1) {
      scrollTo(nearest);
    }
  });
  const revealedKey = rows[revealed]?.key;
  useLayoutEffect(() => {
    if (revealed >= 0) {
      if (revealedRow.current) {
        reveal();
      }
      // Again later, as a phone cannot scroll past content that it has yet to lay out.
      const timer = setTimeout(reveal, LAYOUT_WAIT_MS);
      return () => clearTimeout(timer);
    }
  }, [revealed, revealedKey, reveal]);

  const unfold = () => {
    toTop();
    draw(firstPage);
  };
  const undrawn = edges && {
    [horizontal ? 'paddingLeft' : 'paddingTop']: edges[from],
    [horizontal ? 'paddingRight' : 'paddingBottom']: edges.at(-1) - edges[to],
  };
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      {...props}
      ref={scroller}
      contentContainerStyle={[props.contentContainerStyle, undrawn]}
      scrollEventThrottle={50}
      onScroll={({nativeEvent: {contentOffset}}) =>
        drawAhead({offset: contentOffset[horizontal ? 'x' : 'y']})
      }
      onLayout={event => {
        props.onLayout?.(event);
        drawAhead({
          size: event.nativeEvent.layout[horizontal ? 'width' : 'height'],
        });
      }}
      onContentSizeChange={(_, content) => drawAhead({content})}>
      {from > 0 && renderFold?.(unfold)}
      {rows.length === 0 && empty}
      {rows
        .slice(from, to)
        .map((row, at) =>
          renderRow(
            row,
            from + at,
            from + at === revealed ? revealedRow : undefined,
          ),
        )}
      {to === rows.length && footer}
    </ScrollView>
  );
}
