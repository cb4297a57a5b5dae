import {useEffect, useMemo, useState} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import {historyLimits} from 'domain/history';
import {billsText} from 'localization/bills';
import {selectKeptView, viewKept} from 'store/history/slice';
import {useFlow, useFormat, useRecord, useSetting} from 'store/hooks';
import {selectIsFromHistory} from 'store/payment/selectors';
import {requireManager} from 'store/prompts/sagas';
import {selectStaff} from 'store/session/selectors';
import {useToday} from 'widgets/time/useToday';

const NOTHING_CHOSEN = {query: '', days: null, status: '', tableId: ''};

/** A visit to a bill's receipt or payment leads back to the list as it was left. */
function useView(selectedId) {
  const dispatch = useDispatch();
  const kept = useSelector(state =>
    selectIsFromHistory(state, selectedId) ? selectKeptView(state) : null,
  );
  const [view, setView] = useState(kept ?? {chosen: NOTHING_CHOSEN});
  useEffect(() => {
    dispatch(viewKept(view));
  }, [dispatch, view]);
  return [view, setView];
}

/** The staff's choices, and the `filter` that results once their role's limits are applied. */
export function useBillFilter(selectedId) {
  const run = useFlow();
  const format = useFormat();
  const [{chosen, managerId}, setView] = useView(selectedId);
  const staff = useSelector(selectStaff);
  const viewer = useRecord('staff', managerId) ?? staff;
  const allowance = useSetting('staff.history');
  const today = useToday();

  const limits = useMemo(
    () => viewer && historyLimits(viewer, allowance, today),
    [viewer, allowance, today],
  );
  const days = chosen.days ?? {preset: 'today', from: today, to: today};
  const {status, tableId} = chosen;
  const text = chosen.query.trim();

  const filter = useMemo(() => {
    // A search covers every date, so that a receipt's number is enough to find its bill.
    const scope = text
      ? {text, amountCents: format.parseAmount(text).value}
      : {from: days.from, to: days.to};
    return {status, tableId, ...scope, ...limits};
  }, [text, format, days.from, days.to, status, tableId, limits]);

  return {
    ...chosen,
    days,
    today,
    limits,
    filter,
    choose: fields =>
      setView(old => ({...old, chosen: {...old.chosen, ...fields}})),
    liftLimits: async () => {
      const id = await run(requireManager, billsText.seeAll);
      setView(old => ({...old, managerId: id}));
    },
  };
}
