import {billRow} from '../bills.js';
import {bistro} from '../bistro.js';
import {amountGiven, methodButton, tender} from '../payment.js';
import {startPayment} from '../register.js';
import {button, goTo} from '../shell.js';
import {
  editPart,
  moveItem,
  nextBill,
  payPart,
  splitEqually,
  splitItem,
} from '../split.js';
import {escape, isPhone, peek, serve, showOrder} from './steps.js';

const MEAL = ['Steak', 'Steak', 'Lamb curry', 'Pasta', 'Fish and chips'];

async function split(page, stop) {
  await serve(page, 'T6', 5, ...MEAL);
  await showOrder(page);
  await button(page, 'Split').click();
  await splitEqually(page, 3);
  await stop(page, 'equal split');
  await button(page, 'By amount').click();
  await stop(page, 'split by amount');
  await button(page, 'By item').click();
  await moveItem(page, '2× Steak', {to: 2, units: 1});
  await moveItem(page, '1× Pasta', {to: 2});
  await moveItem(page, '1× Lamb curry', {to: 'new'});
  await splitItem(page, '1× Fish and chips').click();
  await stop(page, 'split');
  await peek(stop, 'sharing an item', button(page, 'Share…'));
  await splitItem(page, '1× Fish and chips').click();
  await button(page, 'Save split').click();
  await button(page, 'Undo split').waitFor();
  await stop(page, 'saved split');
  await editPart(page, 2);
  await button(page, 'All bills').last().waitFor();
  await stop(page, 'one bill of a split');
  await button(page, 'All bills').last().click();
  await payPart(page, 1);
  await tender(page, 'Cash', '60');
  await button(page, 'Next bill').waitFor();
  await stop(page, 'receipt of a split');
  await nextBill(page);
  await button(page, 'Divide the rest').click();
  await button(page, /^2 people/).click();
  await tender(page, 'Cash', '60');
  await button(page, 'Change given').waitFor();
  await methodButton(page, 'Cash').click({trial: true});
  await stop(page, 'change due');
  await button(page, 'Change given').click();
  await button(page, 'Back').click();
}

async function pay(page, stop) {
  await serve(page, 'T4', 4, ...MEAL);
  await startPayment(page);
  await peek(stop, 'tip', button(page, 'Add tip'));
  await peek(stop, 'dividing the rest', button(page, 'Divide the rest'));
  await tender(page, 'Card', '500');
  await stop(page, 'payment refused');
  await tender(page, 'Card', '70');
  await methodButton(page, 'Cash').click({trial: true});
  await amountGiven(page).fill('50');
  await stop(page, 'payment');
  await tender(page, 'Cash');
  await button(page, 'Share as image').waitFor();
  await stop(page, 'receipt');
  await button(page, 'Done').click();
}

async function lookBack(page, stop) {
  await goTo(page, 'Bills');
  await billRow(page, 'A-000001').waitFor();
  await stop(page, 'bills');
  await billRow(page, 'A-000001').click();
  await stop(page, 'bill');
  for (const action of ['Edit payments', 'Refund', 'Void bill']) {
    await peek(stop, action, button(page, action));
  }
  if (isPhone(page)) {
    await escape(page);
  }
  await goTo(page, 'Reports');
  await page.getByText('Sales by hour').waitFor();
  await stop(page, 'reports');
  await button(page, 'Other dates').click();
  await stop(page, 'other dates');
}

export async function settling({createOutlet, openTill, device, stop}) {
  const page = await openTill(await createOutlet(bistro()), device);
  await split(page, stop);
  await pay(page, stop);
  await lookBack(page, stop);
}
