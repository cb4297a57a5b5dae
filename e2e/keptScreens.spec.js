import {expect, test} from './support/fixtures.js';
import {seatGuests} from './support/floor.js';
import {addItems} from './support/register.js';
import {button, goTo} from './support/shell.js';

test('the Register follows an order that was opened while it was out of sight @ordering', async ({
  createOutlet,
  openTill,
}) => {
  const page = await openTill(await createOutlet());
  for (const table of ['T1', 'T2']) {
    await seatGuests(page, table);
    await expect(button(page, 'Split')).toBeDisabled();
    await addItems(page, 'Soup');
    await expect(button(page, 'Split')).toBeEnabled();
    await goTo(page, 'Floor');
  }
});
