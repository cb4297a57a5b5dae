const item = ({qty, name, instructions}) =>
  instructions ? `${qty}× ${name} (${instructions})` : `${qty}× ${name}`;

export const itemList = items => items.map(item).join(', ');

/** What a refused change was about: "10% off 1× Soup". */
function subject({items = [], discount}, {money, percent}) {
  const write = discount?.type === 'pct' ? percent : money;
  return [discount && `${write(discount.value)} off`, itemList(items)]
    .filter(Boolean)
    .join(' ');
}

const CHANGES = {
  order: 'A change to the order',
  line: 'A change to an item',
  'line.void': 'A void of an item',
  'line.remove': 'A removal of an item',
  discount: 'A discount',
  service: 'A change to the service charge',
  tax: 'A tax exemption',
  split: 'A split',
  'split.undo': 'An undone split',
  payment: 'A payment',
  'payment.edit': 'A payment edit',
  'bill.void': 'A void of the bill',
  'bill.redate': 'A move to another day',
  refund: 'A refund',
  attention: 'A decision about kept money',
};

const changeName = type =>
  CHANGES[type] ?? CHANGES[type.split('.')[0]] ?? 'A change';

const CAUSES = {
  'refund.give': 'Refund',
  'bill.void': 'Void',
  'payment.edit': 'Payment edit',
  'attention.resolve': 'Hand-back',
};

export const discrepancyText = {
  cause: changeType => CAUSES[changeType],
  /** "Cash $10.00 short, Card $10.00 over" */
  amounts: (amounts, {money}) =>
    amounts
      .map(
        ({methodName, amountCents}) =>
          `${methodName} ${money(Math.abs(amountCents))} ${amountCents < 0 ? 'short' : 'over'}`,
      )
      .join(', '),
  logged: ({changeType, methodName, isRecovered}) =>
    `${CAUSES[changeType]}: ${methodName}${isRecovered ? ', put right' : ''}`,
};

const crossedItems = ({name, left, expected}) =>
  `Two devices each took ${name} off the order. That leaves ${left || 'none'}, where one of them meant to leave ${expected}.`;

const CROSSINGS = {
  items: entry => ({
    title: `${entry.name} was taken off twice`,
    happened: crossedItems(entry),
    advice: 'Ask the guests, and order again what they still want.',
  }),
  orders: ({items}) => ({
    title: 'Two orders at one table became one',
    happened: `Two devices each took this table for free. The second order brought: ${itemList(items)}.`,
    advice:
      'Take off what was ordered twice, or move another party’s items to their own table.',
  }),
  discounts: ({amountCents}, {money}) => ({
    title: 'Two discounts met on one bill',
    happened: `Each was given on a device that had not seen the other. Together they take off ${money(amountCents)}.`,
    advice: 'If only one was meant, remove the other.',
  }),
  refunds: ({amountCents}, {money}) => ({
    title: 'A bill was refunded on two devices',
    happened: `Neither had seen the other’s refund. Both count, and come to ${money(amountCents)}.`,
    advice: 'Check that the guest was not refunded twice for one thing.',
  }),
  edits: ({amountCents}, {money}) => ({
    title: 'Payments were edited on two devices',
    happened: `Neither had seen the other’s edit, and the later one stands. The bill now has ${money(amountCents)} paid.`,
    advice: 'Check its payments against the drawer and the card slips.',
  }),
};

function refusalAdvice({takenCents, amountCents}, {money}) {
  if (takenCents) {
    return `${money(takenCents)} may have been taken for it. Check the bill, and enter the payment if it is missing.`;
  }
  return amountCents
    ? `${money(amountCents)} may have been handed back for it. Check the bill and the drawer.`
    : 'Check the bill, and do it again if it is still needed.';
}

/** By the type of an entry: what happened, and what to do about it. */
export const attentionEntryText = {
  payment: ({methodName, amountCents, tipCents}, {money}) => ({
    title: `${methodName} ${money(amountCents + tipCents)} is on no bill`,
    happened:
      'It was taken for a bill that another device had already settled or changed.',
    advice:
      'If the guest still owes on another bill, put it towards that. If they paid twice, hand it back.',
  }),
  followOn: ({items}) => ({
    title: 'Items went to a new bill',
    happened: `Ordered while the bill was being settled on another device: ${itemList(items)}.`,
    advice: 'Take payment for the new bill, or void it.',
  }),
  unseen: ({items, hadOtherCharges}) => ({
    title: 'A bill was settled without a change',
    happened: [
      items.length > 0 &&
        `Another device had voided, removed or repriced: ${itemList(items)}.`,
      hadOtherCharges && 'Another device had changed its discount or charges.',
      'The bill stays as the guest saw it.',
    ]
      .filter(Boolean)
      .join(' '),
    advice: 'If the guest paid too much, give a refund.',
  }),
  dishChanged: ({items}) => ({
    title: 'The kitchen missed a change',
    happened: `Changed on one device while another sent or settled it. It should now be: ${itemList(items)}.`,
    advice: 'Tell the kitchen now.',
  }),
  surplus: ({items}) => ({
    title: 'The kitchen was asked for too much',
    happened: `Two devices changed this order at once, and the kitchen’s tickets now ask for more than is wanted. Not wanted: ${itemList(items)}.`,
    advice: 'Tell the kitchen not to make it.',
  }),
  refused: ({changeType, message, ...entry}, format) => ({
    title: `${changeName(changeType)} was not applied`,
    happened: [subject(entry, format), message].filter(Boolean).join('. '),
    advice: refusalAdvice(entry, format),
  }),
  renumbered: ({given, bill}) => ({
    title: `Receipt number ${given} was given twice`,
    happened: `Another bill already had it, so this one is ${bill.receiptNumber}. Its payment counts as usual.`,
    advice: 'If the guest has a receipt with the old number, print a new one.',
  }),
  discrepancy: ({changeType, amounts}, format) => ({
    title: discrepancyText.amounts(amounts, format),
    happened: `A ${CAUSES[changeType].toLowerCase()} was made on a device that had not seen another’s change to this bill, so the money that moved is not what the bill shows. The report counts it as a drawer difference.`,
    advice:
      'Put it right with the guest if you can. If it was only entered twice, no money moved.',
  }),
  unapplied: ({amountCents, message}, {money}) => ({
    title: `${money(amountCents)} did not go towards this bill`,
    happened: `A kept payment was put towards it. ${message}`,
    advice: 'If the bill is still open, take payment for it, or void it.',
  }),
  crossed: (entry, format) => CROSSINGS[entry.what](entry, format),
  restored: () => ({
    title: 'Two copies of a bill were joined',
    happened:
      'It was changed both before and after the server was restored from a backup.',
    advice: 'Check its items and payments.',
  }),
};

/** By the type of an entry: what the till that handled the money is told at once. */
export const moneyAlertText = {
  payment: (bill, {methodName, amountCents, tipCents}, {money}) =>
    `${bill} was paid or changed elsewhere first. Give back the ${methodName} ${money(amountCents + tipCents)} taken here, unless more is owed.`,
  discrepancy: (bill, {amounts}, format) =>
    `${bill} was changed on another device first. That leaves ${discrepancyText.amounts(amounts, format)}: put it right with the guest.`,
  unapplied: (bill, {amountCents}, {money}) =>
    `${money(amountCents)} did not go towards ${bill}, as another device was first. Check what is still due.`,
};

export const attentionText = {
  title: 'Needs attention',
  shortTitle: 'Attention',
  emptyTitle: 'Nothing needs attention',
  emptyMessage:
    'When two devices disagree about a bill, or its date cannot be right, it is listed here.',
  toSelling: 'Back to selling',
  showBill: 'Show bill',
  done: 'Done',
  handedBack: 'Handed back',
  keep: 'Keep the money',
  recovered: 'Put right',
  withdrawn: 'No money moved',
  confirmWithdrawn: {
    title: 'No money moved?',
    message:
      'The difference leaves the report for good. Check the drawer and the card slips first.',
    action: 'Remove the difference',
  },
  accept: 'Accept the difference',
  findLater: 'If the guest returns, find the bill in Bills.',
  resolve: 'Resolve',
  later: 'Leave it for a manager',
  besidesChange: amount => `besides the change of ${amount}`,
  changedFirst:
    'Another device changed this bill first, so it has no receipt yet.',
  paidElsewhere: 'Paid on another device',
  paidTwice: method => `Already paid elsewhere. Give back ${method}`,
  putTowards: 'Put towards a bill',
  chooseBill: 'Which bill does it pay?',
  noOpenBills: 'No bill has anything due.',
  due: amount => `${amount} due`,
};
