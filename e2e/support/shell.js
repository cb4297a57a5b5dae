import {expect} from '@playwright/test';

export const button = (scope, name) =>
  scope.getByRole('button', {name, exact: true});

/** The topmost sheet. */
export const sheet = page => page.getByRole('dialog');

/** The rail, or on a phone the drawer, which this opens. */
async function rail(page) {
  const items = page.getByRole('navigation', {name: 'Screens'});
  const opener = button(page, /^Open navigation/);
  await expect(items.or(opener).first()).toBeVisible();
  if (!(await items.isVisible())) {
    await opener.click();
  }
  return items;
}

export async function goTo(page, screen) {
  await button(await rail(page), new RegExp(`^${screen}`)).click();
}

export const lockTill = page => goTo(page, 'Lock the till');

/** Chooses in a picker. A long list needs `search`, as it draws only what is in sight. */
export async function pick(page, label, option, {search} = {}) {
  await page.getByRole('button', {name: `${label}: `}).click();
  if (search) {
    await sheet(page).getByRole('textbox', {name: 'Search'}).fill(search);
  }
  await page.getByRole('radio', {name: option, exact: true}).click();
}
