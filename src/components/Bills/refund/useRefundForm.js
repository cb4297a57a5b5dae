import sumBy from 'lodash/sumBy';
import {useRef, useState} from 'react';
import {planRefund, refundMethod} from 'domain/refunds';
import {refundText} from 'localization/refund';
import {QUIET} from 'store/changes/sagas';
import {newId} from 'store/context';
import {
  useFlow,
  useFormat,
  usePerform,
  useRecord,
  useSetting,
} from 'store/hooks';
import {toastSuccess} from 'store/toasts/sagas';

const BLANK = {
  kind: 'items',
  chosen: {},
  amount: '',
  methodId: null,
  reason: '',
};

/** `{lines}`, `{amountCents}` or `{error}`. */
function requestOf({kind, chosen, amount}, format) {
  if (kind === 'amount') {
    const {value, error} = format.parseAmount(amount);
    return error ? {error} : {amountCents: value};
  }
  const lines = Object.entries(chosen)
    .map(([lineId, qty]) => ({lineId, qty}))
    .filter(({qty}) => qty > 0);
  return lines.length > 0 ? {lines} : {error: refundText.chooseItems};
}

function usePreview(order, values) {
  const format = useFormat();
  const sameMethod = useSetting('refund.sameMethod');
  const method = refundMethod(
    order,
    values.methodId,
    useRecord('paymentMethod', values.methodId),
  );
  const request = requestOf(values, format);
  const {
    refunds = [],
    error,
    note,
  } = request.error
    ? request
    : planRefund(order, {...request, method}, {sameMethod, format});
  return {
    request,
    error,
    note,
    cents: sumBy(refunds, 'amountCents'),
    payouts: refunds
      .map(({methodName, amountCents}) =>
        refundText.payout(methodName, format.money(amountCents)),
      )
      .join(', '),
  };
}

export function useRefundForm(order, onDone) {
  const run = useFlow();
  const perform = usePerform();
  const [values, setValues] = useState(BLANK);
  const [attempt, setAttempt] = useState(null);
  // One id for the life of the form, so that a double tap refunds once.
  const refundId = useRef();
  const {request, error, note, cents, payouts} = usePreview(order, values);

  async function submit() {
    setAttempt({isBusy: !error});
    if (error) {
      return;
    }
    refundId.current ??= run(newId);
    const {methodId, reason} = values;
    const {ok, refusal} = await perform(
      'refund.give',
      {
        orderId: order.id,
        refundId: await refundId.current,
        methodId,
        reason,
        ...request,
      },
      QUIET,
    );
    if (ok) {
      onDone();
      run(toastSuccess, refundText.given(payouts));
    } else {
      setAttempt({refusal});
    }
  }

  function set(changed) {
    setValues({...values, ...changed});
    setAttempt(null);
  }

  const field = values.kind === 'amount' ? 'amount' : 'form';
  const errors =
    error && attempt && !attempt.isBusy
      ? {[field]: error}
      : {form: attempt?.refusal?.message};
  return {
    values,
    errors,
    note,
    cents,
    payouts,
    hasWork: Boolean(cents || values.amount || values.reason),
    isBusy: attempt?.isBusy,
    set,
    submit,
  };
}
