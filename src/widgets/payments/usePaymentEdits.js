import isEmpty from 'lodash/isEmpty';
import omitBy from 'lodash/omitBy';
import {useState} from 'react';
import {altersPayment, editedPayment, methodOf} from 'domain/payments/edits';
import {amountUnder, standingOf} from 'domain/payments/standing';
import {paymentEditText} from 'localization/payment';
import {useFlow, useFormat} from 'store/hooks';

function readRow(payment, {method, amount, tip}, format) {
  const amountRead = format.parseAmount(amount);
  const tipRead = format.parseAmount(tip.trim() || '0');
  if (amountRead.error || tipRead.error) {
    return {payment, errors: {amount: amountRead.error, tip: tipRead.error}};
  }
  const values = {
    method,
    amountCents: amountRead.value,
    tipCents: tipRead.value,
  };
  return {payment, edit: altersPayment(payment, values) && values};
}

function shortfall(order, rows) {
  if (!rows.some(row => row.edit)) {
    return 0;
  }
  const payments = rows.map(({payment, edit}) =>
    edit ? editedPayment(payment, edit) : payment,
  );
  const {state, cents} = standingOf({...order, payments});
  return state === 'short' ? cents : 0;
}

function errorsIn(rows, reason) {
  const unread = rows.filter(row => row.errors);
  return {
    ...Object.fromEntries(unread.map(row => [row.payment.id, row.errors])),
    ...(!reason.trim() && {reason: paymentEditText.needsReason}),
  };
}

/** Only what was changed, so that it undoes nothing that another device corrected meanwhile. */
const editsIn = rows =>
  rows
    .filter(row => row.edit)
    .map(({payment, edit: {method, ...figures}}) => ({
      paymentId: payment.id,
      ...omitBy(
        {methodId: method.id, ...figures},
        (value, field) => value === payment[field],
      ),
    }));

/** The form behind EditPaymentsSheet. `errors` is by payment id, plus `reason` and `whole`. */
export function usePaymentEdits(order, saveFlow, onClose) {
  const format = useFormat();
  const run = useFlow();
  const [typed, setTyped] = useState({});
  const [reason, setReason] = useState('');
  const [errors, setErrors] = useState({});
  const [isSaving, setSaving] = useState(false);

  function valuesOf(payment) {
    const {method = methodOf(payment), ...texts} = typed[payment.id] ?? {};
    return {
      method,
      // Until it is typed over, the amount follows the method's cash rounding.
      amount: format.typed(amountUnder(method, order, payment.id)),
      tip: format.typed(payment.tipCents),
      ...texts,
    };
  }

  const rows = order.payments.map(payment =>
    readRow(payment, valuesOf(payment), format),
  );

  async function save() {
    const found = errorsIn(rows, reason);
    if (!isEmpty(found)) {
      setErrors({...found, whole: paymentEditText.checkFields});
      return;
    }
    setSaving(true);
    const {ok, refusal} = await run(saveFlow, {
      orderId: order.id,
      edits: editsIn(rows),
      reason,
    });
    setSaving(false);
    setErrors({whole: refusal?.message});
    if (ok) {
      onClose();
    }
  }

  return {
    valuesOf,
    reason,
    errors,
    isSaving,
    hasWork: Boolean(reason) || rows.some(row => row.edit || row.errors),
    shortCents: shortfall(order, rows),
    change({id}, fields) {
      setTyped(old => ({...old, [id]: {...old[id], ...fields}}));
      setErrors({});
    },
    setReason(text) {
      setReason(text);
      setErrors({});
    },
    save,
  };
}
