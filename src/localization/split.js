export const splitText = {
  notPlaced: name =>
    `${name} is not on any bill. Place every item, then split.`,
  tooSmall: (total, count) =>
    `${total} is too little for ${count} bills. Choose fewer.`,
  zeroAmount: 'A bill can’t be for nothing. Enter an amount above 0.',
  nothingLeft: left =>
    `Enter less than ${left}, so that something is left for the last bill.`,
  notAStep: step => `Totals are rounded to ${step}. Enter a multiple of it.`,
  needsTwo: 'Everything is on one bill. Move an item to another bill first.',
  tooMany: most => `One split can make ${most} bills at most. Use fewer.`,
  modeOff:
    'That way of splitting is turned off. Choose another, or turn it on in Settings.',
  alreadySplit:
    'This bill is already split. Split one of its bills, or undo the split.',
  notOpen: 'This bill is no longer open, so it can’t be split.',
  hasPayment:
    'A bill with a payment can’t be split. Use “Divide the rest” in Payment.',
  hasReceipt:
    'A reopened bill keeps its receipt, so it can’t be split. Use “Divide the rest” in Payment.',
  noItems: 'There is nothing to split yet. Add an item first.',
  notSplit: 'This bill is not split, so there is nothing to undo.',
  undoAfterPayment: part =>
    `Bill ${part} has a payment, so the split can’t be undone. The unpaid bills can still be split again.`,
  undoAfter: {
    paid: part =>
      `Bill ${part} is closed, so the split can’t be undone. The unpaid bills can still be split again.`,
    voided: part =>
      `Bill ${part} was voided, so the split can’t be undone. The unpaid bills can still be split again.`,
  },
  undoAfterReceipts:
    'Every bill has had its receipt, so the split can’t be undone. Pay or void each one.',
  undoWithOtherCharges:
    'Only some of these bills have the service charge or tax. Make them alike, then undo.',
  undone: 'Split undone',
  undoneMeanwhile:
    'The split was undone, and this was meant for one of its bills. Make the change again on the whole bill.',
  shareIsFixed: name =>
    `${name} is shared with another bill, so it takes only a discount or a void here.`,
  shareOf: name => `this bill’s share of ${name}`,
  yourShare: 'Your share',
  yourShareOf: (num, den) => `Your share, ${num} of ${den}`,

  title: name => `Split · ${name}`,
  order: 'Order',
  bills: 'Bills',
  way: 'Way to split',
  ways: {
    'by item': 'By item',
    'by seat': 'By seat',
    equal: 'Equally',
    'by amount': 'By amount',
  },
  allOff: 'Splitting is turned off. A manager can allow it in Settings.',
  bill: number => `Bill ${number}`,
  newBill: 'Bill',
  addBill: 'Add a bill',
  pay: total => `Pay ${total}`,
  onBill: (what, number) => `${what}, bill ${number}`,
  emptyBill: 'Tap or drag an item to put it here',
  moveHere: 'Drop or tap to move here',
  moveTo: number => `Move to bill ${number}`,
  moveToNew: 'Move to a new bill',
  moveItem: item => `Move ${item} to`,
  moveSome: (units, all) => `Move ${units} of ${all}`,
  howMany: 'how many to move',
  share: 'Share…',
  shareTitle: item => `Share ${item}`,
  shareHint: 'Each chosen bill pays an equal part.',
  shareAmong: count =>
    count === 1 ? 'Put it on one bill' : `Share among ${count} bills`,
  howManyBills: 'number of bills',
  billCount: count => `${count} bills`,
  amount: number => `Amount of bill ${number}`,
  theRest: 'The rest',
  placeItems: 'Move an item to another bill',
  enterAmount: 'Enter what the first bill pays',
  mendAmount: 'Correct the amount marked in red',
  addsUp: (count, total) => `${count} bills add up to ${total}`,
  make: 'Save split',
  leftToPay: (open, all, due) => `${open} of ${all} bills to pay · ${due}`,
  allSettled: 'Every bill is settled',
  edit: 'Edit',
  editOne: 'Edit a bill',
  onlyThisBill: part => `Changes here are for bill ${part} only.`,
  allBills: 'All bills',
  onThisBill: quantity => `${quantity} on this bill`,
  discountShare: name => `Discount this bill’s share of ${name}`,
  removeOne: 'Remove one',
  nextBill: 'Next bill',
  splitAgain: 'Split again',
  rejoin: 'Rejoin',
  receipt: 'Receipt',
  undo: 'Undo split',
  printAll: 'Print all',
  leavePrompt: {
    title: 'Leave without splitting?',
    message: 'The bills that you arranged here will not be kept.',
    action: 'Leave',
  },
};
