import {counted} from './common.js';

export const floorText = {
  title: 'Floor',
  areas: 'Areas',
  allAreas: 'All',
  statuses: {free: 'Free', occupied: 'Occupied', billing: 'Billing'},
  seats: count => counted(count, 'seat'),
  held: course => `${course} held`,
  unsent: count => `${count} unsent`,
  late: 'open a long time',
  billsLeft: (left, count) => `${left} of ${count} bills left`,
  noTables: 'No tables yet',
  noTablesHint:
    'Add your tables to seat guests, or turn off "Use tables" in Settings to sell at a counter.',
  addTables: 'Add tables',

  withoutTable: 'Open without a table',
  withoutTableCount: count => `${count} without a table`,
  noneWithoutTable:
    'Open orders that have no table wait here until they are paid.',
  balanceDue: name => `Balance due · ${name}`,

  whichBill: table => `Which bill at ${table}?`,
  billChoice: (time, contents, amount) => `${time} · ${contents} · ${amount}`,

  howManyGuests: 'How many guests?',
  moreGuests: 'More guests',
  skipGuests: 'Skip',
  guestRange: max => `Type a number from 1 to ${max}`,
};

export const seatingText = {
  freeTable: 'Free the table',
  freed: table => `${table} is free`,
  stillInUse: table => `${table} still has another bill`,
  seatsGone: (guestCount, seats) => ({
    title: `Change to ${counted(guestCount, 'guest')}?`,
    message: `The items of ${seats.length > 1 ? 'seats' : 'seat'} ${seats.join(', ')} stay on the bill, for the whole table.`,
    action: 'Change guests',
  }),
};

export const rearrangeText = {
  move: {
    action: 'Move',
    pickSource: 'Tap the table to move',
    pickTarget: name => `Move ${name}: tap a free table`,
    noTarget: 'No table is free. Merge with another table instead.',
    done: (from, to) => `${from} moved to ${to}`,
  },
  merge: {
    action: 'Merge',
    pickSource: 'Tap the table that joins another',
    pickTarget: name => `Merge ${name}: tap the table it joins`,
    noTarget: 'No other table has an open order. Move to a free table instead.',
    done: (from, to) => `${from} merged into ${to}`,
  },
  moveLines: {
    pickTarget: name => `Move items from ${name}: tap a table`,
    noTarget: 'There is no other table. Add one in Manage.',
    done: (from, to) => `Items moved from ${from} to ${to}`,
  },
};

export const orderActionsText = {
  guests: 'Change guests',
  move: 'Move to another table',
  seat: 'Seat at a table',
  merge: 'Merge into another table',
  joinBills: 'Join the other bill at this table',
  moveLines: 'Move some items',
  handOver: 'Hand over to another waiter',
  makeTakeaway: label => `Change to ${label}`,
  waiveService: 'Remove service charge',
  restoreService: 'Put service charge back',
  exempt: 'Make tax exempt',
  endExemption: 'Charge tax again',
  voidBill: 'Void bill',
  locked: 'This bill can no longer be moved or changed.',
  chooseTable: 'Choose a table',
};
