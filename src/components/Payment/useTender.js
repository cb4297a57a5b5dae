import {useSelector} from 'react-redux';
import {balanceCents} from 'domain/orders/status';
import {divisionAmong, progressOf} from 'domain/payments/division';
import {askedCents, divideTender, tenderedFor} from 'domain/payments/tender';
import {useFlow, useFormat} from 'store/hooks';
import {takePayment} from 'store/payment/sagas';
import {selectTenderMethods} from 'store/payment/selectors';
import {buzz} from 'store/toasts/sagas';
import {afterKey} from './afterKey';
import {useKeptEntry} from './useKeptEntry';

const CASH = {isCash: true};

// `isPicked`: the text came from a quick amount, so the next key starts afresh.
const BLANK = {
  text: '',
  isPicked: false,
  tipCents: 0,
  keepsChange: false,
  error: null,
};

// Clear the typed amount and tip once the bill's payments change.
const resumed = (kept, order) =>
  kept?.paymentCount === order.payments.length ? kept : {...kept, ...BLANK};

/** The tender being entered for a bill. With nothing entered, it is exactly what is asked for. */
export function useTender(order) {
  const format = useFormat();
  const run = useFlow();
  const [firstMethod] = useSelector(selectTenderMethods);
  const [draft, setDraft] = useKeptEntry(order.id, kept =>
    resumed(kept, order),
  );
  const edit = fieldsFrom =>
    setDraft(old => ({
      ...old,
      error: null,
      paymentCount: order.payments.length,
      ...fieldsFrom(old),
    }));
  const update = fields => edit(() => fields);

  const {tipCents, keepsChange, division} = draft;
  const sharing = division && progressOf(division, order);
  const entered = draft.text.trim() ? format.parseAmount(draft.text) : {};
  const portionCents = sharing?.dueCents;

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
      // Record the amount that was on screen, even if the bill grows while a prompt is open.
      tenderedCents: takenBy(method),
      isUntyped: entered.value === undefined,
    };
    const {ok, refusal} = await run(takePayment, tender);
    if (ok) {
      update(BLANK);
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
      edit(old => ({
        text: afterKey(old.isPicked ? '' : old.text, key, format),
        isPicked: false,
      })),
    setTip: cents => update({tipCents: cents}),
    toggleKeepChange: () => update({keepsChange: !keepsChange}),
    shareAmong: count =>
      update({text: '', division: count && divisionAmong(count, order)}),
    payBy,
    // For Enter. It needs an amount, so that one press too many records no money.
    submit: () => draft.text.trim() && firstMethod && payBy(firstMethod),
  };
}
