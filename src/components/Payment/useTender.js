import {useState} from 'react';
import {balanceCents} from 'domain/orders/status';
import {
  askedCents,
  divideTender,
  nextPortionCents,
  tenderedFor,
} from 'domain/payments/tender';
import {useFlow, useFormat} from 'store/hooks';
import {takePayment} from 'store/payment/sagas';
import {buzz} from 'store/toasts/sagas';
import {afterKey} from './afterKey';

const CASH = {isCash: true};

// `isPicked`: the text came from a quick amount, so the next key starts afresh.
const BLANK = {
  text: '',
  isPicked: false,
  tipCents: 0,
  keepsChange: false,
  error: null,
};

/** The tender being entered for a bill. With nothing entered, it is exactly what is asked for. */
export function useTender(order) {
  const format = useFormat();
  const run = useFlow();
  const [draft, setDraft] = useState(BLANK);
  const [sharing, setSharing] = useState(null);
  const update = fields => setDraft(old => ({...old, error: null, ...fields}));

  const {tipCents, keepsChange} = draft;
  const entered = draft.text.trim() ? format.parseAmount(draft.text) : {};
  const portionCents = sharing
    ? nextPortionCents(order, sharing.count - sharing.paid)
    : undefined;

  const tenderBy = method => ({
    tenderedCents:
      entered.value === undefined
        ? undefined
        : tenderedFor(method, entered.value, tipCents),
    tipCents,
    portionCents,
    keepsChange: keepsChange && method.isCash,
  });

  const takenBy = method =>
    divideTender(order, method, tenderBy(method)).tenderedCents;

  function refuse(error) {
    update({error});
    run(buzz);
  }

  async function payBy(method) {
    if (entered.error) {
      refuse(entered.error);
      return;
    }
    const tender = {
      orderId: order.id,
      methodId: method.id,
      ...tenderBy(method),
      // What was on screen is what was taken, even if the bill grows during a question.
      tenderedCents: takenBy(method),
      isUntyped: entered.value === undefined,
    };
    const {ok, refusal} = await run(takePayment, tender);
    if (ok) {
      setDraft(BLANK);
      setSharing(afterOnePaid);
    } else if (refusal) {
      refuse(refusal.message);
    }
  }

  return {
    ...draft,
    sharing,
    enteredCents: entered.value,
    offeredCents: portionCents ?? balanceCents(order),
    cashDueCents: askedCents(order, CASH, portionCents) + tipCents,
    changeCents: divideTender(order, CASH, {
      ...tenderBy(CASH),
      keepsChange: false,
    }).changeCents,
    takenBy,
    type: text => update({text, isPicked: false}),
    pick: cents =>
      update({text: cents ? format.typed(cents) : '', isPicked: true}),
    press: key =>
      setDraft(old => ({
        ...old,
        text: afterKey(old.isPicked ? '' : old.text, key, format),
        isPicked: false,
        error: null,
      })),
    setTip: cents => update({tipCents: cents}),
    toggleKeepChange: () => update({keepsChange: !keepsChange}),
    shareAmong(count) {
      setSharing(count ? {count, paid: 0} : null);
      update({text: ''});
    },
    payBy,
  };
}

const afterOnePaid = sharing =>
  sharing && sharing.paid + 1 < sharing.count
    ? {...sharing, paid: sharing.paid + 1}
    : null;
