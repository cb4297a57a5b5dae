import {useMemo, useState} from 'react';
import {movePiece, sharePiece, withBills} from 'domain/splits/draft';

function pieceOf(order, held) {
  const line = order.lines.find(({id}) => id === held?.lineId);
  return line && {...held, line};
}

export const holds = (held, {lineId, from}) =>
  held?.lineId === lineId && held.from === from;

const toggled = (held, item) => (holds(held, item) ? undefined : item);

function createActions(order, setState) {
  const hold = next => setState(state => ({...state, held: next(state.held)}));
  const place = arrange =>
    setState(state => {
      const piece = pieceOf(order, state.held);
      return piece
        ? {draft: arrange(state.draft, piece), isChanged: true}
        : state;
    });
  return {
    // A browser sends a click after a drag, which must not deselect the item.
    toggle: item => hold(held => (held?.isLifted ? held : toggled(held, item))),
    lift: item =>
      hold(held => ({...(holds(held, item) ? held : item), isLifted: true})),
    release: () => hold(() => undefined),
    setUnits: units => hold(held => ({...held, units})),
    moveTo: position =>
      place((draft, piece) => movePiece(draft, piece, position)),
    shareAmong: positions =>
      place((draft, piece) => sharePiece(draft, piece, positions)),
    addBill: () =>
      setState(state => ({
        ...state,
        draft: withBills(state.draft, state.draft.count + 1),
      })),
  };
}

/** Items being arranged over bills: the draft, the `piece` in hand, and what can be done with it. */
export function useArrangement(order, createDraft) {
  const [state, setState] = useState(() => ({draft: createDraft()}));
  const actions = useMemo(() => createActions(order, setState), [order]);
  return {
    draft: state.draft,
    isChanged: state.isChanged,
    piece: pieceOf(order, state.held),
    actions,
  };
}
