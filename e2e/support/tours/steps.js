import {expect} from '@playwright/test';
import {sizes} from '../../../src/theme/metrics.js';
import {seatGuests} from '../floor.js';
import {addItems, openCart, sendToKitchen} from '../register.js';
import {goTo, sheet} from '../shell.js';

export const isPhone = page => page.viewportSize().width < sizes.tabletFrom;

/** Brings the order's lines and buttons into sight. A tablet always shows them. */
export async function showOrder(page) {
  if (isPhone(page)) {
    await openCart(page);
  }
}

export async function serve(page, table, guests, ...dishes) {
  await goTo(page, 'Floor');
  await seatGuests(page, table, guests);
  await addItems(page, ...dishes);
  await sendToKitchen(page);
}

const openSheets = page => page.locator('[aria-modal]');

/** Closes the topmost sheet by Escape, and no other. */
export async function escape(page) {
  const count = await openSheets(page).count();
  await page.keyboard.press('Escape');
  await expect(openSheets(page)).toHaveCount(count - 1);
}

/** Opens a sheet by tapping `opener`, stops at it, and closes it by Escape. */
export async function peek(stop, name, opener) {
  const page = opener.page();
  await opener.waitFor();
  const count = await openSheets(page).count();
  await opener.click();
  await expect(openSheets(page)).toHaveCount(count + 1);
  await expect(sheet(page)).toBeVisible();
  await stop(page, name);
  await escape(page);
}
