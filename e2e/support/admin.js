import {expect} from '@playwright/test';
import {button} from './shell.js';

export const field = (page, name) =>
  page.getByRole('textbox', {name, exact: true});

/** Takes `{label: text}`. */
export async function fillIn(page, textByLabel) {
  for (const [label, text] of Object.entries(textByLabel)) {
    await field(page, label).fill(text);
  }
}

export async function signIn(page, {email, password}) {
  await fillIn(page, {'E-mail': email, Password: password});
  await button(page, 'Sign in').click();
}

export async function signUp(page, {email, password}) {
  await button(page, 'Create an account').click();
  await fillIn(page, {'E-mail': email, Password: password});
  await button(page, 'Create account').click();
}

const pinPad = page => page.getByRole('group', {name: /enter your PIN/});

export async function typePin(page, pin) {
  for (const digit of pin) {
    await button(pinPad(page), digit).click();
  }
}

/** Taps the person's tile and enters their right PIN. */
export async function enterPin(page, {name, pin}) {
  await button(
    page.getByRole('group', {name: 'Staff', exact: true}),
    name,
  ).click();
  await typePin(page, pin);
  await expect(pinPad(page)).toBeHidden();
}

/** The prompt for a manager has the same tiles and keypad as Staff PIN. */
export const approveAsManager = enterPin;

/** The field keeps what was typed, and has the message right under it. */
export async function expectRefused(page, label, {typed, message}) {
  await expect(
    field(page, label).locator('../..').getByRole('alert'),
  ).toHaveText(message);
  await expect(field(page, label)).toHaveValue(typed);
}
