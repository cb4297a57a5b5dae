export const paymentText = {
  title: name => `Pay · ${name}`,
  order: 'Order',
  bill: 'Bill',
  showBill: 'Show the bill',
  balanceDue: 'Balance due',
  amountGiven: 'Amount given',
  changeIfCash: 'Change, if cash',
  keptAsTip: 'Kept as a tip',
  quickCash: 'Quick amounts',
  exact: 'Exact',
  methods: 'Payment methods',
  payments: 'Payments',
  paid: amount => `Paid ${amount}`,
  toGo: amount => `${amount} to go`,
  billPaid: receiptNumber => `Bill ${receiptNumber} is paid`,

  parts: 'Bills of this split',
  part: (part, state) => `Bill ${part} · ${state}`,

  changeDue: change => `Change due ${change}`,
  changeGiven: 'Change given',
  numberGiven: 'Number given',

  tip: amount => `tip ${amount}`,
  given: (given, change) => `${given} given, ${change} change`,
  slip: reference => `slip ${reference}`,
  cancelled: 'cancelled',
  returned: 'handed back',

  addTip: 'Add tip',
  tipAdded: amount => `Tip ${amount}`,
  tipHint: amount =>
    `The ${amount} tip goes on top of a card, or comes out of the cash given.`,
  tipAmount: 'Tip amount',
  suggestedTip: (percent, amount) => `${percent} · ${amount}`,
  noTip: 'No tip',
  keepChange: 'Keep the change',

  divide: 'Divide the rest',
  divideAmong: balance => `How many people share the ${balance}?`,
  people: 'People',
  ways: (count, each) => `${count} people · ${each}`,
  payer: (number, count) => `Person ${number} of ${count}`,
  payerHint: (number, count, amount) =>
    `Person ${number} of ${count} pays ${amount}.`,
  stopDividing: 'Stop dividing',

  nothingDue: 'Nothing is due',
  nothingDueHint: 'This bill closes with no further payment.',
  closeBill: 'Close bill',
  noMethods: 'No payment method is in use. Add one in Manage.',
  changedElsewhere: 'This bill is no longer open here',
  merged: 'Its items moved to another bill. Open that one from the Floor.',
  receipt: 'Receipt',
};

export const paymentEditText = {
  title: 'Edit payments',
  edit: (method, amount) => `Edit the ${method} payment of ${amount}`,
  payment: number => `Payment ${number}`,
  recordedAs: (number, method, amount) =>
    `Payment ${number}, recorded as ${method} ${amount}`,
  method: 'Method',
  amount: 'Amount',
  amountHint: '0 cancels this payment',
  tip: 'Tip',
  reason: 'Reason',
  checkFields: 'Check the fields marked in red.',
  needsReason: 'Pick or type a reason.',
  leavesDue: amount => `${amount} will be left to pay.`,
  reopens: amount => `The bill will reopen with ${amount} due.`,
  save: 'Save changes',
};
