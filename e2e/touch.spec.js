import {field} from './support/admin.js';
import {expect, test} from './support/fixtures.js';
import {openTable, seatGuests} from './support/floor.js';
import {amountGiven, methodButton} from './support/payment.js';
import {cartLines, payButton, productTile} from './support/register.js';
import {button, sheet} from './support/shell.js';

async function atRegister({createOutlet, openTill}, size) {
  const page = await openTill(await createOutlet(), {hasTouch: true, size});
  await seatGuests(page, 'T1');
  await productTile(page, 'Soup').waitFor();
  return page;
}

/** Puts a finger on `target`, and returns the ways to go on from there. */
async function touch(target) {
  const {x, y} = await target.boundingBox();
  const screen = await target.page().context().newCDPSession(target.page());
  const send = (type, ...touchPoints) =>
    screen.send('Input.dispatchTouchEvent', {type, touchPoints});
  await send('touchStart', {x: x + 20, y: y + 20});
  return {
    moveDown: by => send('touchMove', {x: x + 20, y: y + 20 + by}),
    lift: () => send('touchEnd'),
  };
}

test('each tap of a finger counts once, and a swipe not at all @ordering', async ({
  createOutlet,
  openTill,
}) => {
  const page = await atRegister({createOutlet, openTill});
  await (await touch(payButton(page))).lift();
  const finger = await touch(productTile(page, 'Salad'));
  await finger.moveDown(30);
  await finger.moveDown(60);
  await finger.lift();
  await productTile(page, 'Soup').tap();
  await productTile(page, 'Soup').tap();
  await field(page, 'Search the menu').fill('sou');
  await productTile(page, 'Soup').tap();
  await expect(cartLines(page)).toHaveText([/^3.?Soup/]);
  await expect(field(page, 'Search the menu')).not.toBeFocused();
});

/** The taps carry their own times, 0.1 s apart, and the second waits for what the first brings. */
async function doubleTap(target, outcome) {
  await expect(target).toBeEnabled();
  const {x, y} = await target.boundingBox();
  const screen = await target.page().context().newCDPSession(target.page());
  const tapAt = async timestamp => {
    const send = (type, ...touchPoints) =>
      screen.send('Input.dispatchTouchEvent', {type, touchPoints, timestamp});
    await send('touchStart', {x: x + 20, y: y + 20});
    await send('touchEnd');
  };
  const now = Date.now() / 1000;
  await tapAt(now - 0.1);
  await outcome.waitFor();
  await tapAt(now);
}

test('a double tap does not press what its first half brings up @ordering', async ({
  createOutlet,
  openTill,
}) => {
  const page = await openTill(await createOutlet(), {
    hasTouch: true,
    size: 'phone',
  });
  await openTable(page, 'T1');
  await doubleTap(button(page, '5 guests'), productTile(page, 'Wine'));
  await productTile(page, 'Soup').click();
  await button(page, 'Pay $5.00').click();
  await amountGiven(page).fill('20');
  await doubleTap(methodButton(page, 'Cash'), button(page, 'Done'));
  await expect(page.getByTestId('outcome')).toContainText('$15.00');
});

test('a button dims while a finger is on it @ordering', async ({
  createOutlet,
  openTill,
}) => {
  const page = await atRegister({createOutlet, openTill});
  const finger = await touch(button(page, 'Drinks'));
  await expect(button(page, 'Drinks')).toHaveCSS('opacity', '0.65');
  await finger.lift();
  await expect(button(page, 'Drinks')).toHaveCSS('opacity', '1');
});

test('a finger that rests on a product asks if it is sold out, and orders nothing @ordering', async ({
  createOutlet,
  openTill,
}) => {
  const page = await atRegister({createOutlet, openTill});
  const finger = await touch(productTile(page, 'Soup'));
  await expect(sheet(page)).toContainText('sold out');
  await finger.lift();
  await button(sheet(page), 'Cancel').tap();
  await productTile(page, 'Salad').tap();
  await expect(cartLines(page)).toHaveText([/^1.?Salad/]);
});

test('a phone’s drawer closes on a tap beside it and on Escape @ordering', async ({
  createOutlet,
  openTill,
}) => {
  const page = await atRegister({createOutlet, openTill}, 'phone');
  const drawer = page.getByRole('navigation', {name: 'Screens'});
  for (const close of [
    () => page.touchscreen.tap(340, 300),
    () => page.keyboard.press('Escape'),
  ]) {
    await button(page, 'Open navigation').tap();
    await expect(drawer).toBeVisible();
    await close();
    await expect(drawer).toBeHidden();
  }
  await expect(payButton(page)).toBeDisabled();
});
