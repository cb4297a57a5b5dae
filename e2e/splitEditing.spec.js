import {expect, test} from './support/fixtures.js';
import {openTable, seatGuests} from './support/floor.js';
import {
  billsOnServer,
  expectBalance,
  methodButton,
  savePaymentEdits,
  tender,
} from './support/payment.js';
import {
  addItems,
  cartLines,
  lineAction,
  openCart,
  sendToKitchen,
  startPayment,
} from './support/register.js';
import {button, goTo} from './support/shell.js';
import {
  editPart,
  expectBills,
  nextBill,
  payPart,
  splitEqually,
} from './support/split.js';

/** A steak and three soups, 50.25 with the steak's tax, in three equal bills. */
async function threeEqualBills({createOutlet, openTill}, size) {
  const outlet = await createOutlet({
    products: [{id: 'soup', priceCents: 615}],
  });
  const page = await openTill(outlet, {size});
  await seatGuests(page, 'T1', 3);
  await addItems(page, 'Steak', 'Soup', 'Soup', 'Soup');
  if (size === 'phone') {
    await openCart(page);
  }
  await button(page, 'Split').click();
  await splitEqually(page, 3);
  await button(page, 'Save split').click();
  await button(page, 'Undo split').waitFor();
  return {outlet, page};
}

for (const size of ['tablet', 'phone']) {
  const onPhone = step => size === 'phone' && step();

  test(`after one bill is paid, another takes a void, an item and a discount on a ${size} @settling`, async ({
    createOutlet,
    openTill,
  }) => {
    test.slow();
    const {outlet, page} = await threeEqualBills(
      {createOutlet, openTill},
      size,
    );
    await payPart(page, 1);
    await tender(page, 'Card');
    await expect(page.getByText('Your share, 1 of 3')).toBeVisible();
    await nextBill(page);
    await expectBalance(page, '$16.75');
    await onPhone(() => button(page, 'Show the bill').click());
    await expect(page.getByTestId('bill-line')).toHaveText([
      '1×Steak30.00',
      '3×Soup18.45',
    ]);

    await editPart(page, 2);
    await expect(cartLines(page)).toHaveText([
      /^1×Steak.*30.00/,
      /^3×Soup.*18.45/,
    ]);
    await lineAction(page, 'Soup', 'Void');
    await button(page, 'Kitchen error').click();
    await expect(page.getByTestId('share')).toHaveText(
      'Your share, 1 of 310.00',
    );
    await button(page, 'Discount').click();
    await button(page, '10% off').click();
    await onPhone(() => button(page, 'Close').click());
    await addItems(page, 'Tea');
    await sendToKitchen(page);

    await goTo(page, 'Floor');
    await openTable(page, 'T1');
    await onPhone(() => openCart(page));
    await expect(page.getByTestId('total')).toHaveText('$45.29');
    await button(page, 'Edit a bill').click();
    await expectBills(page, '$11.79', '$16.75');
    await editPart(page, 2);
    await startPayment(page);
    await tender(page, 'Card');
    await nextBill(page);
    await tender(page, 'Card');
    const bills = await billsOnServer(outlet, 3);
    expect(bills.map(bill => bill.totals.totalCents)).toEqual([
      1675, 1179, 1675,
    ]);
  });

  test(`further taps where Card was pay no other bill on a ${size} @settling`, async ({
    createOutlet,
    openTill,
  }) => {
    const {outlet, page} = await threeEqualBills(
      {createOutlet, openTill},
      size,
    );
    await payPart(page, 1);
    const {x, y, width, height} = await methodButton(
      page,
      'Card',
    ).boundingBox();
    await tender(page, 'Card');
    await button(page, 'Next bill').waitFor();
    for (const pause of [900, 900]) {
      await page.waitForTimeout(pause);
      await page.mouse.click(x + width / 2, y + height / 2);
    }
    await expect(page.getByText('2 of 3 bills to pay · $33.50')).toBeVisible();
    await billsOnServer(outlet, 1);
  });
}

test('a split is undone once a payment taken by mistake is cancelled @settling', async ({
  createOutlet,
  openTill,
}) => {
  const {page} = await threeEqualBills({createOutlet, openTill}, 'tablet');
  await payPart(page, 1);
  await tender(page, 'Card', '5');
  await button(page, /^Edit.*Card/).click();
  await savePaymentEdits(page, {1: {amount: '0'}}, 'Mistake');
  await expectBalance(page, '$16.75');
  await button(page, 'Back').click();
  await button(page, 'Split').click();
  await button(page, 'Undo split').click();
  await button(page, 'Order').click();
  await expect(button(page, 'Pay $50.25')).toBeVisible();
});
