import {expect} from '@playwright/test';
import {fillIn} from './admin.js';
import {button, pick, sheet} from './shell.js';

export async function showSection(page, title) {
  const links = page.getByRole('navigation', {name: 'Section'});
  await expect(links.or(button(page, /^Section: /))).toBeVisible();
  await ((await links.isVisible())
    ? button(links, title).click()
    : pick(page, 'Section', title));
}

export const recordRows = (page, section) =>
  page.getByRole('group', {name: section, exact: true}).getByRole('button');

export const recordRow = (page, section, name) =>
  recordRows(page, section).filter({has: page.getByText(name, {exact: true})});

/** Fills the open form in and saves it, which must succeed. */
export async function saveForm(page, textByLabel = {}) {
  await fillIn(page, textByLabel);
  await button(page, 'Save').click();
  await expect(button(page, 'Save')).toBeHidden();
}

export async function deleteOpenRecord(page) {
  await button(page, 'Delete').click();
  await button(sheet(page).filter({hasText: 'Past bills'}), 'Delete').click();
}
