import {PINS} from '../../../test/menu.js';
import {enterPin} from '../admin.js';
import {bistro} from '../bistro.js';
import {openTable, startTakeaway, tableTile} from '../floor.js';
import {
  addItems,
  cartLine,
  confirmButton,
  lineAction,
  modifierOption,
} from '../register.js';
import {button, goTo} from '../shell.js';
import {escape, isPhone, peek, serve, showOrder} from './steps.js';

async function fillTheFloor(page, stop) {
  await serve(page, 'T1', 2, 'Pasta', 'Lamb curry');
  await serve(page, 'T6', 5, 'Steak', 'Steak', 'Roast chicken', 'Pasta');
  await goTo(page, 'Floor');
  await startTakeaway(page);
  await addItems(page, 'Fish and chips');
  await serve(page, 'T4', 3, 'Steak', 'Steak', 'Mushroom risotto');
  await goTo(page, 'Floor');
  await stop(page, 'floor');
  await peek(stop, 'guest count', tableTile(page, 'T2'));
  if (isPhone(page)) {
    await peek(stop, 'without a table', button(page, /without a table/));
  }
  await button(page, 'Move').click();
  await openTable(page, 'T1');
  await stop(page, 'moving a table');
  await button(page, 'Cancel').click();
}

async function changeLines(page, stop) {
  await peek(stop, 'note', button(page, 'Note'));
  await peek(stop, 'quantity', button(page, /^Type quantity/));
  await button(page, 'Edit').click();
  await stop(page, 'editing a line');
  await button(page, 'Price').click();
  await stop(page, 'price');
  await escape(page);
  await cartLine(page, 'Steak').getByRole('button').first().click();
  await button(page, 'Void').click();
  await stop(page, 'voiding a line');
  await peek(stop, 'approval of a void', button(page, 'Void 1 of 2'));
  await escape(page);
  await lineAction(page, 'Lamb curry', /^Remove/);
  await button(page, 'Undo').click({trial: true});
  await stop(page, 'toast');
}

export async function ordering({createOutlet, openTill, device, stop}) {
  const outlet = await createOutlet(bistro());
  const page = await openTill(outlet, {...device, staff: null});
  await button(page, 'Carl').waitFor();
  await stop(page, 'staff PIN');
  await enterPin(page, {name: 'Carl', pin: PINS.carl});
  await fillTheFloor(page, stop);

  await openTable(page, 'T4');
  await addItems(page, 'Burger');
  await modifierOption(page, 'Cheese').click();
  await stop(page, 'modifiers');
  await confirmButton(page).click();
  await addItems(page, 'Lamb curry');
  await stop(page, 'register');
  await showOrder(page);
  await stop(page, 'order');
  await changeLines(page, stop);
  await peek(stop, 'discount', button(page, 'Discount'));
  await button(page, 'Order actions').click();
  await stop(page, 'order actions');
  for (const action of [
    'Move to another table',
    'Move some items',
    'Hand over to another waiter',
  ]) {
    await peek(stop, action, button(page, new RegExp(`^${action}`)));
  }
}
