import {counted} from './common.js';

export const reportText = {
  title: 'Reports',
  name: 'Sales report',
  period: (from, to) => `${from} – ${to}`,
  fileName: period => `sales-${period}.csv`,
  printedAt: time => `Printed ${time}`,
  exportCsv: 'Export CSV',
  print: 'Print summary',
  exportFailed: 'The report could not be exported. Try again.',
  showMore: (count, left) =>
    count < left ? `Show ${count} more of ${left}` : `Show ${count} more`,
  chart: (title, peak, amount) => `${title}. Highest: ${peak}, ${amount}`,
  noBills: 'No bills in this period',
  noBillsHint: 'A bill shows here once it is paid. Or choose other dates.',
  unavailable: 'This report needs the server',
  unavailableHint:
    'Check the connection and try again. Today’s report also works offline.',
  deviceOnly:
    'Made offline, from the bills on this device. Sales on other devices may be missing.',
  unsent: count =>
    `Not in these figures yet: ${counted(count, 'change')} that this device is still sending.`,
  cut: (listed, count) =>
    `Only the latest ${listed} of ${count} are listed. A single day lists them all.`,

  tables: {
    summary: 'Summary',
    days: 'Sales by day',
    hours: 'Sales by hour',
    methods: 'Sales by payment method',
    categories: 'Sales by category',
    products: 'Sales by product',
    taxes: 'Tax collected',
    refundedTaxes: 'Tax refunded',
    drawer: 'Money in and out',
    tips: 'Tips by waiter',
    discounts: 'Discounts',
    voids: 'Voids',
    edits: 'Payment edits',
    refunds: 'Refunds',
    overpayments: 'Overpayments',
    exemptions: 'Tax-exempt bills',
  },

  columns: {
    figure: 'Figure',
    value: 'Value',
    day: 'Day',
    hour: 'Hour',
    category: 'Category',
    product: 'Product',
    quantity: 'Quantity',
    withTax: 'With tax',
    beforeTax: 'Before tax',
    method: 'Method',
    payments: 'Payments',
    amount: 'Amount',
    rate: 'Rate',
    taxable: 'Charged on',
    waiter: 'Waiter',
    what: 'What',
    time: 'When',
    bill: 'Bill',
    who: 'Who',
    why: 'Why',
    difference: 'Difference',
  },

  rows: {
    sales: 'Sales',
    bills: 'Bills',
    average: 'Average bill',
    tax: 'Tax',
    tips: 'Tips',
    taxOnService: 'Tax on service charge',
    offMenu: 'Off the menu',
    wholeBill: 'Whole bill',
    netOf: method => `${method} in all`,
    earlier: count => `${count} earlier`,
    approved: (staff, manager) => `${staff}, approved by ${manager}`,
    payment: (method, amount, tip) =>
      tip ? `${method} ${amount} + ${tip} tip` : `${method} ${amount}`,
    edited: (was, became) => `${was} → ${became}`,
    handedBack: method => `${method}, handed back`,
  },

  differences: {
    unpaidCents: 'Unpaid on reopened bills',
    stillOpenCents: 'Paid towards bills still open',
    otherDayCents: 'Paid on another day than the sale',
  },

  movements: {
    paidCents: 'payments',
    tipCents: 'tips',
    refundCents: 'refunds',
    voidedCents: 'taken for voided bills',
    returnedCents: 'handed back for voided bills',
    overpaidCents: 'overpayments',
    overpaidReturnedCents: 'overpayments handed back',
  },
};
