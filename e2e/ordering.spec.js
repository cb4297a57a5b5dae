import {approveAsManager, field, fillIn} from './support/admin.js';
import {expect, test} from './support/fixtures.js';
import {seatGuests, startTakeaway, tableTile} from './support/floor.js';
import {keyIn, tender} from './support/payment.js';
import {
  addItems,
  addWithOptions,
  cartLine,
  cartLines,
  confirmButton,
  lineAction,
  modifierOption,
  openCart,
  orderChip,
  productTile,
  sendButton,
  sendToKitchen,
  startPayment,
} from './support/register.js';
import {button, goTo, sheet} from './support/shell.js';

const MIA = {name: 'Mia', pin: '1234'};

test('two options are priced on the line, and a third is blocked @acceptance @ordering', async ({
  createOutlet,
  openTill,
}) => {
  const page = await openTill(await createOutlet());
  await startTakeaway(page);
  await addItems(page, 'Burger');
  await modifierOption(page, 'Cheese').click();
  await modifierOption(page, 'Egg').click();
  await expect(modifierOption(page, 'Bacon')).toBeDisabled();
  await expect(button(page, 'Increase Cheese')).toBeDisabled();
  await expect(confirmButton(page)).toContainText('$9.50');
  await confirmButton(page).click();
  await expect(cartLine(page, 'Burger')).toContainText('9.50');
});

test("Confirm is disabled until a group's minimum is met @acceptance @ordering", async ({
  createOutlet,
  openTill,
}) => {
  const page = await openTill(
    await createOutlet({modifierGroups: [{id: 'milk', min: 1}]}),
  );
  await startTakeaway(page);
  await addItems(page, 'Coffee');
  await expect(confirmButton(page)).toBeDisabled();
  await expect(sheet(page)).toContainText('Milk: choose 1.');
  await modifierOption(page, 'Oat milk').click();
  await expect(confirmButton(page)).toBeEnabled();
});

test('each table keeps its own lines through rapid switching @acceptance @ordering', async ({
  openOrder,
}) => {
  const page = await openOrder('Soup', 'Tea');
  await goTo(page, 'Floor');
  await seatGuests(page, 'T2');
  await addItems(page, 'Steak');
  for (let turn = 0; turn < 10; turn++) {
    await orderChip(page, 'T1').click();
    await expect(cartLines(page)).toHaveText([/Soup/, /Tea/]);
    await orderChip(page, 'T2').click();
    await expect(cartLines(page)).toHaveText([/Steak/]);
  }
});

async function countTaps(page, work) {
  await page.evaluate(() => {
    window.taps = 0;
    window.addEventListener('pointerdown', () => window.taps++, true);
  });
  await work();
  return page.evaluate(() => window.taps);
}

for (const size of ['tablet', 'phone']) {
  test(`a one-item takeaway cash sale takes 4 taps on a ${size} @ordering`, async ({
    createOutlet,
    openTill,
  }) => {
    const page = await openTill(await createOutlet(), {size});
    const taps = await countTaps(page, async () => {
      await startTakeaway(page);
      await addItems(page, 'Soup');
      await startPayment(page);
      await tender(page, 'Cash');
    });
    await expect(page.getByText('A-000001').first()).toBeVisible();
    expect(taps).toBe(4);
  });

  test(`seating two guests and sending three items takes 6 taps on a ${size} @ordering`, async ({
    createOutlet,
    openTill,
  }) => {
    const page = await openTill(await createOutlet(), {size});
    const taps = await countTaps(page, async () => {
      await seatGuests(page, 'T1', 2);
      await addItems(page, 'Soup', 'Salad', 'Tea');
      await sendToKitchen(page);
    });
    await expect(page.getByText('3 items marked as sent')).toBeVisible();
    expect(taps).toBe(6);
  });

  test(`a waiter corrects an order on a ${size} @ordering`, async ({
    createOutlet,
    openTill,
  }) => {
    const page = await openTill(await createOutlet(), {size, staff: 'carl'});
    await seatGuests(page, 'T1');
    await addItems(page, 'Soup', 'Tea');
    await addWithOptions(page, 'Coffee', ['Oat milk']);
    if (size === 'phone') {
      await openCart(page);
    }

    await cartLine(page, 'Coffee').getByRole('button').first().click();
    await modifierOption(page, 'Soy milk').click();
    await button(page, /^Save/).click();
    await lineAction(page, 'Soup', 'Type quantity');
    await keyIn(page, '12');
    await button(page, 'Save').click();
    await lineAction(page, 'Soup', 'Decrease quantity');
    await lineAction(page, 'Soup', 'Note');
    await field(page, 'Note').fill('Very hot');
    await button(page, 'Allergy').click();
    await button(page, 'Save').click();
    await lineAction(page, 'Tea', 'Remove Tea');
    await expect(cartLines(page)).toHaveCount(2);
    await button(page, 'Undo').click();
    await sendToKitchen(page);

    await lineAction(page, 'Soup', 'Void');
    await button(page, 'Void 1 of 11').click();
    await approveAsManager(page, MIA);
    await button(page, 'Kitchen error').click();
    await lineAction(page, 'Tea', 'Edit');
    await button(page, 'Price').click();
    await keyIn(page, '1.5');
    await button(page, 'Save').click();
    await approveAsManager(page, MIA);
    await expect(cartLines(page)).toHaveText([
      /^1×SoupVoidedKitchen error/,
      /^10×SoupSent50.00Very hot, Allergy/,
      /^1×TeaSent1.50Menu price 2.50/,
      /^1×CoffeeSent3.40Soy milk \+0.40/,
    ]);
  });
}

test('a later course is held for its seat until it is fired @ordering', async ({
  createOutlet,
  openTill,
}) => {
  const settings = {'order.seats': true, 'order.courses': true};
  const page = await openTill(await createOutlet({settings}));
  await seatGuests(page, 'T1');
  await button(page, 'Starter').click();
  await addItems(page, 'Soup');
  await button(page, 'Seat 2').click();
  await button(page, 'Main').click();
  await addItems(page, 'Steak');
  await sendButton(page).dblclick({delay: 80});
  await expect(cartLines(page)).toHaveText([
    /SoupSent/,
    /SteakHeld.*Seat 2 · Main/,
  ]);
  await button(page, 'Fire Main').click();
  await expect(cartLine(page, 'Steak')).toContainText('Sent');
});

test('an off-menu item is checked beside its fields @ordering', async ({
  createOutlet,
  openTill,
}) => {
  const page = await openTill(
    await createOutlet({settings: {'order.openItems': true}}),
  );
  await startTakeaway(page);
  await button(page, 'Off-menu item').click();
  await fillIn(page, {Name: ' Corkage ', Price: 'abc'});
  await button(page, 'Add to order').click();
  await expect(field(page, 'Price')).toHaveAttribute('aria-invalid', 'true');
  await fillIn(page, {Price: '12,50'});
  await button(page, 'Alcohol tax 8%').click();
  await button(page, 'Add to order').click();
  await expect(cartLines(page)).toHaveText([/^1×CorkageNew12.50/]);
  await expect(page.getByTestId('total')).toHaveText('$13.50');
});

test('a product marked sold out shows so on another device @ordering', async ({
  createOutlet,
  openTill,
}) => {
  const outlet = await createOutlet();
  const [page, other] = [await openTill(outlet), await openTill(outlet)];
  await Promise.all([page, other].map(startTakeaway));
  await productTile(page, 'Steak').hover();
  await page.mouse.down();
  await expect(sheet(page)).toContainText('Mark Steak sold out?');
  await page.mouse.up();
  await button(page, 'Mark sold out').click();
  await expect(productTile(other, 'Steak')).toContainText('Sold out');
  await addItems(other, 'Steak');
  await button(other, 'Put back on sale').click();
  await expect(productTile(page, 'Steak')).not.toContainText('Sold out');
});

test('a table that is left with nothing ordered keeps its guests @ordering', async ({
  createOutlet,
  openTill,
}) => {
  const page = await openTill(await createOutlet());
  await seatGuests(page, 'T1');
  await expect(orderChip(page, 'T1')).toBeVisible();
  await goTo(page, 'Floor');
  await expect(tableTile(page, 'T1')).toContainText('Occupied');
});
