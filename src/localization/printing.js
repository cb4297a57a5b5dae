import {counted} from './common.js';

export const receiptText = {
  preBill: 'Bill',
  notReceipt: 'This is not a receipt',
  refund: 'Refund',
  copy: 'COPY',
  voided: 'VOID',
  servedBy: name => `Served by ${name}`,
  part: part => `Bill ${part}`,
  each: amount => `${amount} each`,
  taxExempt: reference => `Tax exempt: ${reference}`,
  taxColumns: ['Rate', 'Net', 'Tax', 'Gross'],
  tip: 'Tip',
  tipOf: percent => `Tip ${percent}`,
  withTip: 'Total with tip',
  blank: '____________',
  given: 'Given',
  change: 'Change',
  due: 'Balance due',
  charged: method => `Charged to ${method}`,
  handedBack: method => `Handed back, ${method}`,
  otherRefunds: 'Adjusted for other refunds',
  refunded: method => `Refunded, ${method}`,
  perGuest: count => `Per guest (${count})`,
};

export const ticketText = {
  stations: {kitchen: 'Kitchen', bar: 'Bar'},
  title: (station, order) => `${station} ticket · ${order}`,
  voided: 'VOID: DO NOT MAKE',
  fired: 'FIRE NOW',
  moved: from => `MOVED FROM ${from}`,
  reseated: 'SEAT CHANGED',
  wholeTable: 'Whole table',
  seatWas: (seat, before) => `${seat} (was ${before})`,
  updated: 'UPDATED: replaces earlier tickets for these items',
  alreadyOrdered: 'Already ordered: do not make again',
  mayRepeat: 'MAY BE A REPEAT: CHECK FIRST',
};

const items = count => counted(count, 'item');

/** By what became of the items that Send gave to a station. */
export const sendText = {
  sent: (count, station) => `${items(count)} sent to the ${station}`,
  waiting: (count, station) =>
    `${items(count)} waiting for the ${station}’s printer`,
  allWaiting: count => `${items(count)} waiting to be printed`,
  noPrinter: (count, station) =>
    `${items(count)} marked as sent: no ${station} printer`,
  noTicket: count => `${items(count)} marked as sent, with no ticket`,
};

export const sampleText = {
  call: 'A12',
  waiter: 'Sam',
  method: 'Cash',
  food: 'Mains',
  drinks: 'Drinks',
  dish: 'Garden burger',
  extra: 'Cheddar',
  plainOption: 'Medium',
  note: 'No onion',
  drink: 'Lemonade',
  free: 'Tap water',
  testTitle: 'Test print',
  testBody: 'If you can read this, the printer works.',
  edges: ['| left edge', 'right edge |'],
};

export const printingText = {
  unreachable: 'Printer not reachable',
  noPrinter:
    'Printer not reachable. Add its address in Settings, under Printers.',
  failed: title => `Printer not reachable: ${title}`,
  ticketsFailed: (count, stations) =>
    `Printer not reachable. ${counted(count, 'ticket')} did not reach the ${stations.join(' and the ')}.`,
  drawer: 'Cash drawer',
  reprintTitle: 'Reprint a receipt',
  noReceipt: 'This bill has no receipt until it is paid.',
  shareFailed: "The picture couldn't be shared. Try again.",
  states: {ready: 'Printer', printing: 'Printing', failed: 'Not printed'},
  badge: state => `${state}: show the print queue`,
  queue: 'Print queue',
  queueEmpty: 'Everything has been printed.',
  printerSettings: 'Printer settings',
  show: 'Show',
  retry: 'Print again',
  dismiss: 'Dismiss',
  heading: order => `Receipt · ${order}`,
  paper: title => `Preview: ${title}`,
  paid: 'Paid',
  voided: 'Voided',
  refunded: 'Refunded',
  reopened: due =>
    `A payment was edited, so this bill is open again. Balance due: ${due}`,
  partRefunded: 'Partly refunded',
  changeDue: 'Change',
  print: 'Print',
  printCopy: 'Print a copy',
  share: 'Share as image',
  gone: 'This bill is no longer here. Find it under Bills.',
};
