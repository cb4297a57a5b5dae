import {counted} from './common.js';

// What the payment rules say. The Payment screen's own words are in payment.js.
export const payingText = {
  notPayable: {
    paid: 'This bill is already paid. Find it in Bills.',
    voided: 'This bill was voided, so it takes no payment. Start a new order.',
    split: 'This bill is split. Pay each of its parts instead.',
    dropped: 'This order is no longer open. Start a new order.',
  },
  notCorrectable: {
    voided: "This bill was voided and can't be changed. Start a new order.",
    split: 'This bill is split. Open one of its parts, or undo the split.',
    dropped: 'This order is no longer open. Pick it again from the Floor.',
  },
  tooOld: days =>
    `This bill is more than ${counted(days, 'day')} old and can't be changed. Give a refund instead.`,
  emptyOrder: 'There is nothing to pay yet. Add an item first.',
  stillDue: due => `${due} is still due. Take a payment for it.`,
  nothingDue: 'Nothing is due on this bill. Close it with no payment.',
  methodMissing: 'That payment method is no longer in use. Pick another.',
  tooMany: most =>
    `A bill takes at most ${most} payments. Edit one of them to cover the rest.`,
  overBalance: (method, due) => `${method} can't take more than the ${due} due`,
  unrounded: due => `In cash the balance rounds to ${due}. Enter ${due}.`,
  noAmount: 'Enter an amount above 0.',
  onlyTip: tip => `The amount given has to be more than the ${tip} tip.`,
  figuresDiffer: 'Tendered less change must equal amount plus tip',
  needsTendered: 'Enter the cash received first.',
  tooSmall: (method, least) =>
    `${method} can't take less than ${least}. Take cash instead.`,
  tipsOff: 'Tips are turned off. Turn on "Take tips" in Settings.',
  keepChangeOff: '"Keep the change" is turned off. Add a tip instead.',
  slipPrompt: method => ({title: `${method} payment`, label: 'Slip number'}),
  largeChange: (change, given) => ({
    title: `Give ${change} in change?`,
    message: `Check that the guest gave you ${given}.`,
    action: 'Give change',
  }),
  largeTip: (tip, given) => ({
    title: `Keep ${tip} as a tip?`,
    message: `Check that the guest gave you ${given}.`,
    action: 'Keep it',
  }),
  unusualTip: ({tip, amount, sum, methodName}) => ({
    title: `A tip of ${tip} on ${amount}?`,
    message: `${methodName} pays ${sum} with the tip.`,
    action: 'Take the tip',
  }),
  closePrompt: (method, amount) => ({
    title: 'Close this bill?',
    message: `${method} pays the last ${amount}.`,
    action: 'Close bill',
  }),

  editTitle: 'Edit payments',
  editReasonPrompt: {title: 'Why is it being changed?', label: 'Reason'},
  editedTwice: 'Name each payment once',
  paymentMissing: 'That payment is not on this bill. Open the bill again.',
  nothingEdited: 'Nothing has changed. Change a method, amount or tip first.',
  overTotal: over =>
    `The payments would be ${over} more than the bill. Lower one of them.`,
  belowRefunded: refunded =>
    `${refunded} was refunded, so the payments have to come to at least that.`,

  voidTitle: 'Void bill',
  voidReasonPrompt: {title: 'Why is this bill voided?', label: 'Reason'},
  paymentsChanged:
    "This bill's payments changed on another device. Check them, then void it again.",
  handBackSum: (method, amount, tip) =>
    tip ? `${method} ${amount} (with ${tip} tip)` : `${method} ${amount}`,
  handBackPrompt: (sums, earlier) => ({
    title: 'Void this bill?',
    message: earlier
      ? `Hand back ${sums || 'nothing more'}. The guest already got ${earlier}.`
      : `Hand back ${sums}.`,
    action: 'Void bill',
  }),
};
