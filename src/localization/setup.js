export const setupText = {
  step: (n, of) => `Step ${n} of ${of}`,
  next: 'Next',
  skip: 'Skip',
  finish: 'Finish',
  otherAccount: 'Use another account',
  doneAlready:
    'This outlet is already set up. Its staff will show in a moment.',

  outletTitle: 'Your outlet',
  outletIntro: 'This is all that the till needs to start selling.',
  yourName: 'Your name',
  yourPin: 'Your PIN',
  pinHint: '4 to 6 digits. It unlocks the till and approves voids and refunds.',
  pinKept: 'Leave it empty to keep the PIN that you chose before.',

  receiptTitle: 'Your receipt',
  receiptIntro: 'Optional. You can change both later, in Manage.',

  floorTitle: 'Tax and tables',
  floorIntro: 'Optional. You can add more of each later, in Manage.',
  taxName: 'Tax name',
  taxRate: 'Tax rate (%)',
  taxRateHint: 'Leave it empty for no tax.',
  tableCount: 'Number of tables',
  tableCountHint: 'They are numbered from 1. Enter 0 if you have none.',

  tax: 'Tax',
  area: 'Main',
  cash: 'Cash',
  card: 'Card',
};
