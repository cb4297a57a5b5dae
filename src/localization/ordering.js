import {counted} from './common.js';

export const orderText = {
  table: label => `Table ${label}`,
  part: (name, part) => `${name} · bill ${part}`,
  guests: count => counted(count, 'guest'),
  items: count => counted(count, 'item'),
  seat: seat => `Seat ${seat}`,
  wholeTable: 'Table',
  noCourse: 'No course',
  offMenu: 'Off-menu',
  inCategory: (name, category) => `${name} (${category})`,
  option: (name, count, group) =>
    [group && `${group}:`, count > 1 && `${count}×`, name]
      .filter(Boolean)
      .join(' '),
};

export const modifierText = {
  exactly: count => `Choose ${count}`,
  upTo: max => `Optional, up to ${max}`,
  between: (min, max) => `Choose ${min} to ${max}`,
  tooFew: (group, missing, chosen) =>
    `${group}: choose ${missing}${chosen > 0 ? ' more' : ''}.`,
  tooMany: (group, max) => `${group}: choose no more than ${max}.`,
  gone: 'One of the options is no longer on the menu. Choose again.',
};

export const orderingText = {
  tableMissing: 'That table no longer exists. Pick another on the Floor.',
  takeawayOff: 'Pick a table on the Floor first.',
  alreadyOpen: 'That order was already opened.',
  overSeats: (label, seats, guests) => ({
    title: `Seat ${guests} guests at ${label}?`,
    message: `${label} has ${counted(seats, 'seat')}.`,
    action: 'Seat them',
  }),
  othersTable: waiter => `Open ${waiter}'s table`,
  waiterMissing: 'That person no longer works here. Pick someone else.',
  moveTitle: 'Move or merge tables',
  sameOrder: 'That is the same order. Pick another table.',
  productMissing: 'That product is no longer on the menu.',
  soldOut: name => `${name} is sold out.`,
  onlyLeft: (name, count) => `Only ${count} left of ${name}.`,
  soldOutTitle: 'Change what is sold out',
  offMenuOff: 'Off-menu items are turned off in Settings.',
  typedNotesOff: 'Typed notes are turned off in Settings. Use a quick note.',
  largeQty: (name, qty) => ({
    title: `Order ${qty} × ${name}?`,
    message: 'That is more than usual.',
    action: `Order ${qty}`,
  }),
  lineMissing: 'That item is no longer on this order.',
  alreadySent: name => `${name} has gone to the kitchen. Void it instead.`,
  notSent: name => `${name} has not gone to the kitchen. Remove it instead.`,
  notThatMany: (name, qty) => `This line has only ${qty} × ${name}.`,
  stillBilled: name =>
    `${name} was sent or settled on another device, and is still on the bill.`,
  nothingToMove: 'Choose the items to move',
  anItem: 'an item',
  priceTitle: 'Change a price',
  voidTitle: name => `Void ${name}`,
  voidReason: name => ({title: `Why is ${name} voided?`, label: 'Reason'}),
  voidConfirm: (name, qty) => ({
    title: `Void ${qty} × ${name}?`,
    message: 'A void cannot be undone.',
    action: 'Void',
  }),
  kitchenOff: 'Sending to the kitchen is turned off in Settings.',
  nothingToSend: 'There is nothing new to send.',
  sendFirst: 'Send the order to the kitchen first.',
  fireFirst: 'Fire the held courses first, or remove them.',
  firesHeld: courses => ({
    title: `Fire ${courses.join(' and ')} now?`,
    message: 'Paying or splitting sends all that is held to the kitchen.',
    action: 'Fire and go on',
  }),
  guestName: {title: 'Who is this order for?', label: 'Name'},
};
