/** Would `{method, amountCents, tipCents}` change the payment? */
export const altersPayment = (payment, {method, amountCents, tipCents}) =>
  method.id !== payment.methodId ||
  amountCents !== payment.amountCents ||
  tipCents !== payment.tipCents;

/** The method as the payment recorded it, which still works if the method has been deleted. */
export const methodOf = payment => ({
  id: payment.methodId,
  name: payment.methodName,
  isCash: payment.isCash,
});

export const paidBy = method => ({
  methodId: method.id,
  methodName: method.name,
  isCash: method.isCash,
});

/** The payment with new values and one more entry, `{at, by, reason}`, in its history. */
export function editedPayment(payment, values, entry) {
  const {method, amountCents} = values;
  // Cancelling a payment cancels its tip.
  const tipCents = amountCents === 0 ? 0 : values.tipCents;
  const edit = {
    ...entry,
    oldMethodId: payment.methodId,
    oldMethodName: payment.methodName,
    oldAmountCents: payment.amountCents,
    oldTipCents: payment.tipCents,
    newMethodId: method.id,
    newMethodName: method.name,
    newAmountCents: amountCents,
    newTipCents: tipCents,
  };
  return {
    ...payment,
    ...paidBy(method),
    amountCents,
    tipCents,
    tenderedCents: amountCents + tipCents,
    changeCents: 0,
    edits: [...payment.edits, edit],
  };
}
