import {savePaymentEdits} from './payment.js';
import {button, goTo} from './shell.js';

export const billRows = page => page.getByTestId('bill-row');

export const billRow = (page, text) => billRows(page).filter({hasText: text});

export const billDetail = page => page.getByTestId('bill-detail');

export const searchBills = (page, text) =>
  page.getByLabel('Receipt, slip or amount').fill(text);

/** Goes to Bills and opens the one whose row has this text, such as its receipt number. */
export async function openBill(page, text) {
  await goTo(page, 'Bills');
  await billRow(page, text).click();
}

/** Edits the open bill's payments: see `savePaymentEdits`. */
export async function editPayments(page, edits, reason) {
  await button(page, 'Edit payments').click();
  await savePaymentEdits(page, edits, reason);
}
