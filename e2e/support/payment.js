import {expect} from '@playwright/test';

export const amountGiven = page => page.getByLabel('Amount given');

export const methodButton = (page, method) =>
  page
    .getByRole('group', {name: 'Payment methods'})
    .getByRole('button', {name: method});

export const expectBalance = (page, money) =>
  expect(page.getByTestId('balance')).toHaveText(money);

/** Takes one tender on the Payment screen. With no `amount`, it is the amount offered. */
export async function tender(page, method, amount) {
  // The buttons rest after a tender, and by their return the screen is ready for the next.
  await expect(methodButton(page, method)).toBeEnabled();
  if (amount !== undefined) {
    await amountGiven(page).fill(amount);
  }
  await methodButton(page, method).click();
}

export async function keyIn(page, amount) {
  for (const key of amount) {
    const name = /\d/.test(key) ? key : 'Decimal mark';
    await page.getByRole('button', {name, exact: true}).click();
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
