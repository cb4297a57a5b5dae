import escapeRegExp from 'lodash/escapeRegExp.js';
import {sheet} from './shell.js';

const startingWith = text => new RegExp(`^${escapeRegExp(text)}`);

export const productTile = (page, name) =>
  page
    .getByTestId('menu')
    .getByRole('button', {name: new RegExp(`^${escapeRegExp(name)}(,|$)`)});

/** Taps each product's tile once. */
export async function addItems(page, ...names) {
  for (const name of names) {
    await productTile(page, name).click();
  }
}

export const modifierOption = (page, name) =>
  sheet(page).getByRole('button', {name: startingWith(name)});

export const confirmButton = page =>
  sheet(page).getByRole('button', {name: /^Confirm/});

export async function addWithOptions(page, name, options = []) {
  await addItems(page, name);
  for (const option of options) {
    await modifierOption(page, option).click();
  }
  await confirmButton(page).click();
}

/** On a phone these are in the sheet that `openCart` opens. */
export const cartLines = page => page.getByTestId('cart-line');

export const cartLine = (page, text) => cartLines(page).filter({hasText: text});

export const openCart = page =>
  page.getByRole('button', {name: /^Show the order/}).click();

/** Shows a plain line's buttons if they are hidden, and taps one. */
export async function lineAction(page, text, name) {
  const line = cartLine(page, text).last();
  const summary = line.getByRole('button').first();
  if ((await summary.getAttribute('aria-expanded')) !== 'true') {
    await summary.click();
  }
  await line.getByRole('button', {name}).click();
}

export const orderChip = (page, title) =>
  page.getByRole('button', {name: startingWith(`Switch to ${title},`)});

// The page has these buttons too, and must not stand in while the cart's sheet is covered.
const UNDER_NO_SHEET = '[aria-modal] *, body:not(:has([aria-modal])) *';
const clickOnTop = target =>
  target.and(target.page().locator(UNDER_NO_SHEET)).click();

export const sendButton = page =>
  page.getByRole('button', {name: /^Send( to kitchen)?( \(\d+\))?$/}).last();

export const sendToKitchen = page => clickOnTop(sendButton(page));

export const payButton = page =>
  page.getByRole('button', {name: /^Pay\b/}).last();

export const startPayment = page => clickOnTop(payButton(page));

export const openOrderActions = page =>
  page.getByRole('button', {name: 'Order actions'}).click();
