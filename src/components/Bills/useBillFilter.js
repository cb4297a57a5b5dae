import {useMemo, useState} from 'react';
import {useSelector} from 'react-redux';
import {useToday} from 'common/useToday';
import {historyLimits} from 'domain/history';
import {billsText} from 'localization/bills';
import {useFlow, useFormat, useRecord, useSetting} from 'store/hooks';
import {requireManager} from 'store/prompts/sagas';
import {selectStaff} from 'store/session/selectors';

const NOTHING_CHOSEN = {query: '', days: null, status: '', tableId: ''};

/** What the staff chose to see, and the `filter` that comes of it within what they may see. */
export function useBillFilter() {
  const run = useFlow();
  const format = useFormat();
  const [chosen, setChosen] = useState(NOTHING_CHOSEN);
  const [managerId, setManagerId] = useState();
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
    // Someone holding a receipt should not have to know its date as well.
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
    choose: fields => setChosen(old => ({...old, ...fields})),
    liftLimits: async () =>
      setManagerId(await run(requireManager, billsText.seeAll)),
  };
}
