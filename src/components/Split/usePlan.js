import clamp from 'lodash/clamp';
import {useMemo, useState} from 'react';
import {useSelector} from 'react-redux';
import {firstSplitMode, splitBills, splitWays} from 'domain/splits';
import {amountError} from 'domain/splits/byAmount';
import {EMPTY_DRAFT, draftBySeat, planOfDraft} from 'domain/splits/draft';
import {useFormat} from 'store/hooks';
import {selectSettings} from 'store/records/selectors';
import {useArrangement} from './byItem/useArrangement';

/** Each typed amount as `{text, cents}` or `{text, error}`. A blank one makes no bill. */
function readAmounts(order, texts, format) {
  const earlier = [];
  return texts.map(text => {
    if (text.trim() === '') {
      return {text};
    }
    const read = format.parseAmount(text);
    const error = read.error ?? amountError(order, earlier, read.value, format);
    if (error) {
      return {text, error};
    }
    earlier.push(read.value);
    return {text, cents: read.value};
  });
}

function planFor(way, order, {draft, count, amounts}) {
  switch (way) {
    case 'equal':
      return {mode: way, count};
    case 'by amount':
      return {mode: way, amounts: amounts.flatMap(({cents}) => cents ?? [])};
    default:
      return planOfDraft(draft, order);
  }
}

/** A split while it is being planned. Each way keeps its own work when another is tried. */
export function usePlan(order, firstDraft) {
  const settings = useSelector(selectSettings);
  const format = useFormat();
  const [way, setWay] = useState(
    firstDraft ? 'by item' : firstSplitMode(settings),
  );
  const byItem = useArrangement(order, () => firstDraft ?? EMPTY_DRAFT);
  const bySeat = useArrangement(order, () => draftBySeat(order));
  const [count, setCount] = useState(
    clamp(order.guestCount, 2, settings['split.maxBills']),
  );
  const [texts, setTexts] = useState(['']);

  const arrangement = way === 'by seat' ? bySeat : byItem;
  const {draft} = arrangement;
  const remainder = settings['split.remainder'];
  const preview = useMemo(() => {
    const amounts = readAmounts(order, texts, format);
    const plan = planFor(way, order, {draft, count, amounts});
    const {bills = [], error} = splitBills(order, plan, {remainder, format});
    return {amounts, plan, bills, error};
  }, [way, order, draft, count, texts, remainder, format]);

  const hasBadAmount =
    way === 'by amount' && preview.amounts.some(({error}) => error);
  return {
    ...preview,
    ways: splitWays(order, settings),
    way,
    setWay,
    arrangement,
    count,
    setCount,
    setTexts,
    hasBadAmount,
    isReady: preview.bills.length > 1 && !hasBadAmount,
    hasWork: byItem.isChanged || bySeat.isChanged || texts.some(Boolean),
  };
}
