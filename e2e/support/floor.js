import {addItems} from './register.js';
import {button, goTo} from './shell.js';

/** Its accessible name says all that it shows: "T1, Occupied, $5.00, 2 guests, …". */
export const tableTile = (scope, label) =>
  button(scope, new RegExp(`^${label}, (Free|Occupied|Billing)`));

export const openTable = (page, label) => tableTile(page, label).click();

export async function seatGuests(page, label, count = 2) {
  await openTable(page, label);
  await button(page, new RegExp(`^${count} guests?$`)).click();
}

export const startTakeaway = page => button(page, 'Takeaway').click();

/** Seats guests, takes their order, and goes back to the Floor. */
export async function orderAt(page, table, guests, ...items) {
  await seatGuests(page, table, guests);
  await addItems(page, ...items);
  await goTo(page, 'Floor');
}
