import {expect} from '@playwright/test';
import escapeRegExp from 'lodash/escapeRegExp.js';
import {button} from './shell.js';

const onBill = (page, start, bill) =>
  button(
    page,
    new RegExp(
      `^${escapeRegExp(start)}.*, bill ${escapeRegExp(String(bill))}$`,
    ),
  );

/** `item` as its row starts: "2× Soup" or "1/3 Wine". */
export const splitItem = (page, item, bill = 1) => onBill(page, item, bill);

export const payPart = (page, bill) => onBill(page, 'Pay ', bill).click();

export const editPart = (page, bill) => onBill(page, 'Edit', bill).click();

export const nextBill = page => button(page, 'Next bill').click();

export const splitAgain = (page, bill) =>
  onBill(page, 'Split again', bill).click();

/** What each bill that is still to pay comes to. */
export const expectBills = (page, ...totals) =>
  expect(button(page, /^Pay .*, bill /)).toHaveText(
    totals.map(total => `Pay ${total}`),
  );

/** Moves an item, or `units` of it, by tapping. `to` is a bill's number or 'new'. */
export async function moveItem(page, item, {from, to, units = 0}) {
  await splitItem(page, item, from).click();
  for (let unit = 1; unit <= units; unit += 1) {
    await button(
      page,
      unit === 1 ? /^Move 1 of/ : 'Increase how many to move',
    ).click();
  }
  await button(page, to === 'new' ? 'Move to a new bill' : `Move to bill ${to}`)
    .last()
    .click();
}

export async function shareAmongAll(page, item, from) {
  await splitItem(page, item, from).click();
  await button(page, 'Share…').click();
  await button(page, /^Share among/).click();
}

export async function splitEqually(page, count) {
  await button(page, 'Equally').click();
  await button(page, `${count} bills`).click();
}
