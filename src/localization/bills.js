export const billsText = {
  title: 'Bills',
  search: 'Receipt, slip or amount',
  searchingAllDates: 'Searching bills of every date.',
  status: 'Status',
  allStatuses: 'All bills',
  table: 'Table',
  allTables: 'All tables',
  onlyToday: "You can see today's bills.",
  onlyOwnToday: 'You can see your own bills of today.',
  seeAll: 'See all bills',

  none: 'No bills here',
  noneHint: 'Try other dates or filters, or take an order.',
  noneFoundHint:
    'Check the receipt number, slip number or amount, and the filters.',
  deviceOnly:
    "The server can't be reached, so these are only the bills on this device.",
  pickOne: 'Pick a bill to see its items and payments.',
  notHere:
    "This bill isn't on this device. Connect to the server and open it again.",
  readOnly: 'Connect to the server to change this bill.',

  pending: 'Pending',
  refunded: 'Refunded',
  partRefunded: 'Partly refunded',
  overpaid: 'Overpaid',
  edited: 'Edited',
  due: amount => `${amount} due`,

  servedBy: name => `served by ${name}`,
  closedOn: device => `closed on ${device}`,
  voided: reason => (reason ? `Voided: ${reason}` : 'Voided'),
  handBack: sums => `Handed back: ${sums}`,
  discount: (size, reason) => `Discount ${size}${reason ? `: ${reason}` : ''}`,
  serviceWaived: 'Service charge removed',
  taxExempt: reference =>
    reference ? `Tax exempt: ${reference}` : 'Tax exempt',
  payments: 'Payments',
  takenBy: name => `Taken by ${name}`,
  edit: (before, after, reason) => `${before} → ${after}: ${reason}`,
  balanceDue: 'Balance due',
  overpayments: 'Overpayments',
  overpaymentsHint:
    'Taken on another device after this bill was settled. They are not part of its total.',
  discrepancies: 'Drawer differences',
  discrepanciesHint:
    'Money that moved while another device changed this bill. It is not part of its total.',
  alsoPrintedAs: numbers =>
    `Another device gave it receipt ${numbers.join(', ')}.`,
  refunds: 'Refunds',
  refund: (method, amount, reason) => `${method} ${amount}: ${reason}`,
  printRefund: amount => `Print the slip for the refund of ${amount}`,
  splitFrom: (total, status) => `The whole bill: ${total} · ${status}`,
  part: part => `Bill ${part}`,

  takeBalance: amount => `Take ${amount}`,
  receipt: 'Receipt',
  openOrder: 'Open order',
  editPayments: 'Edit payments',
  refundAction: 'Refund',
  voidBill: 'Void bill',
};
