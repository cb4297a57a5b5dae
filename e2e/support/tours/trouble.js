import {expect} from '@playwright/test';
import {PINS} from '../../../test/menu.js';
import {approveAsManager, typePin} from '../admin.js';
import {bistro} from '../bistro.js';
import {openTable, tableTile} from '../floor.js';
import {tender} from '../payment.js';
import {startPayment} from '../register.js';
import {button, goTo, lockTill} from '../shell.js';
import {escape, peek, serve} from './steps.js';

const SETTINGS = {
  'order.courses': true,
  'order.openItems': true,
  'order.seats': true,
  'printer.kitchen': 'kitchen',
};

function breakPrinter() {
  window.print = () => {
    throw new Error('Out of paper');
  };
}

async function payBy(page, method) {
  await startPayment(page);
  await tender(page, method);
  await button(page, 'Done').click();
}

async function payTwice(page, otherPage) {
  await expect(tableTile(otherPage, 'T1')).toContainText('17.40');
  await page.context().setOffline(true);
  await payBy(page, 'Cash');
  await openTable(otherPage, 'T1');
  await payBy(otherPage, 'Card');
  await otherPage.getByText('Synced').filter({visible: true}).waitFor();
  await page.context().setOffline(false);
}

async function callAManager(page, stop) {
  await goTo(page, 'Attention');
  await page.getByText("Needs a manager's PIN").waitFor();
  await escape(page);
  await stop(page, 'managers only');
  await button(page, "Enter a manager's PIN").click();
  await approveAsManager(page, {name: 'Mia', pin: PINS.mia});
  await peek(stop, 'choosing a bill', button(page, 'Put towards a bill'));
  await stop(page, 'attention');
  await button(page, 'Handed back').click();
  await button(page, 'Back to selling').waitFor();
  await stop(page, 'empty attention');
}

export async function trouble({createOutlet, openTill, device, stop}) {
  const outlet = await createOutlet(bistro(SETTINGS));
  const page = await openTill(outlet, {...device, staff: 'carl'});
  await page.evaluate(breakPrinter);
  await serve(page, 'T2', 2, 'Steak');
  await serve(page, 'T1', 3, 'Pasta');
  await peek(stop, 'print queue', button(page, 'Show'));
  await button(page, 'Desserts').click();
  await stop(page, 'unprinted tickets');
  await peek(stop, 'off-menu item', button(page, 'Off-menu item'));

  await payTwice(page, await openTill(outlet));
  await callAManager(page, stop);

  await lockTill(page);
  await button(page, 'Mia').click();
  await typePin(page, '0000');
  await page.getByText('Wrong PIN').waitFor();
  await stop(page, 'wrong PIN');
  await peek(stop, 'forgotten PIN', button(page, 'Forgot your PIN?'));
}
