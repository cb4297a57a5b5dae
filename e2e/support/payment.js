import {expect} from '@playwright/test';
import sortBy from 'lodash/sortBy.js';
import {setMenuAt} from '../../test/billToPay.js';
import {openTable, seatGuests} from './floor.js';
import {addItems, startPayment} from './register.js';
import {button, goTo} from './shell.js';

export const amountGiven = page => page.getByLabel('Amount given');

export const methodButton = (page, method) =>
  page
    .getByRole('group', {name: 'Payment methods'})
    .getByRole('button', {name: method});

export const expectBalance = (page, money) =>
  expect(page.getByTestId('balance')).toHaveText(money);

/** Takes one tender on the Payment screen. With no `amount`, it is the amount offered. */
export async function tender(page, method, amount) {
  // The buttons are off while a tender is stored, and by their return the screen is ready.
  await expect(methodButton(page, method)).toBeEnabled();
  if (amount !== undefined) {
    await amountGiven(page).fill(amount);
  }
  await methodButton(page, method).click();
}

/** Takes each `[method, amount]`, the last of which closes the bill, and leaves its receipt. */
export async function settle(page, ...tenders) {
  for (const [method, amount] of tenders) {
    await tender(page, method, amount);
  }
  await button(page, 'Done').click();
}

export async function keyIn(page, amount) {
  for (const key of amount) {
    const name = /\d/.test(key) ? key : 'Decimal mark';
    await button(page, name).click();
  }
}

/** Adds a tip to the next tender. */
export async function addTip(page, amount) {
  await page.getByRole('button', {name: 'Add tip'}).click();
  await page.getByLabel('Tip amount').fill(amount);
  await page.getByLabel('Tip amount').press('Enter');
}

/** Fills in and saves the open "Edit payments" sheet: `{1: {method, amount, tip}}`, by position. */
export async function savePaymentEdits(page, edits, reason) {
  for (const [number, {method, amount, tip}] of Object.entries(edits)) {
    const group = page.getByRole('group', {
      name: `Payment ${number}`,
      exact: true,
    });
    if (method) {
      await group.getByRole('button', {name: method}).click();
    }
    if (amount) {
      await group.getByLabel('Amount').fill(amount);
    }
    if (tip) {
      await group.getByLabel('Tip').fill(tip);
    }
  }
  await page.getByLabel('Reason').fill(reason);
  await page.getByRole('button', {name: 'Save changes'}).click();
}

/** What `createOutlet` needs for a "Set menu" at this price, and for vouchers. */
export function outletSelling(priceCents, settings) {
  const {product, paymentMethod} = setMenuAt(priceCents);
  return {products: product, paymentMethods: paymentMethod, settings};
}

/** From the Floor to the Payment screen, with one set menu at this table. */
export async function askForTheBill(page, table = 'T1') {
  await seatGuests(page, table);
  await addItems(page, 'Set menu');
  await startPayment(page);
}

export async function returnToPayment(page, table) {
  await goTo(page, 'Floor');
  await openTable(page, table);
  await startPayment(page);
}

/** The bills as the server holds them, by receipt number, once it has `count` of that status. */
export async function billsOnServer(outlet, count, status = 'paid') {
  let bills;
  await expect(async () => {
    const {records} = await outlet.call('GET', `/bills?status=${status}`);
    bills = sortBy(
      records.map(({data}) => data),
      'receiptNumber',
    );
    expect(bills).toHaveLength(count);
  }).toPass();
  return bills;
}
