import {PINS} from '../test/menu.js';
import {enterPin} from './support/admin.js';
import {billRow, editPayments, searchBills} from './support/bills.js';
import {expect, test} from './support/fixtures.js';
import {seatGuests} from './support/floor.js';
import {addTip, expectBalance, tender} from './support/payment.js';
import {addItems, openCart} from './support/register.js';
import {button, goTo} from './support/shell.js';
import {
  expectBills,
  moveItem,
  nextBill,
  payPart,
  shareAmongAll,
  splitAgain,
  splitEqually,
} from './support/split.js';

const DAY_MS = 24 * 60 * 60 * 1000;

const hasFetchedSplitScreen = () =>
  performance
    .getEntriesByType('resource')
    .some(({name}) => name.includes('/Split'));

async function orderAndSplit(page, size) {
  await seatGuests(page, 'T1', 6);
  await addItems(page, 'Steak', 'Steak', ...Array(4).fill('Pasta'), 'Wine');
  if (size === 'phone') {
    await openCart(page);
  }
  await button(page, 'Discount').click();
  await button(page, '10% off').click();
  await button(page, 'Split').click();
  await moveItem(page, '2× Steak', {to: 2, units: 1});
  await moveItem(page, '4× Pasta', {to: 'new', units: 2});
  await shareAmongAll(page, '1× Wine');
  await expect(page.getByText('3 bills add up to $125.64')).toBeVisible();
  await button(page, 'Save split').click();
  await splitAgain(page, 3);
  await splitEqually(page, 2);
  await button(page, 'Save split').click();
  await expectBills(page, '$59.28', '$38.40', '$13.98', '$13.98');
}

async function payEveryBill(page) {
  await payPart(page, 1);
  await addTip(page, '5');
  await tender(page, 'Card', '40');
  await expectBalance(page, '$19.28');
  await tender(page, 'Cash');
  for (const balance of ['$38.40', '$13.98', '$13.98']) {
    await nextBill(page);
    await expectBalance(page, balance);
    await tender(page, 'Card');
  }
  await expect(page.getByTestId('balance')).toBeHidden();
}

async function openFirstBill(page) {
  await goTo(page, 'Bills');
  await searchBills(page, 'A-000001');
  await billRow(page, 'A-000001').click();
}

async function putRight(page) {
  await openFirstBill(page);
  await editPayments(page, {1: {method: 'Cash'}}, 'Wrong method');
  await button(page, 'Refund').click();
  await button(page, 'Increase Pasta').click();
  await page.getByLabel('Reason').fill('Undercooked');
  await button(page, 'Refund $10.44').click();
  await expect(page.getByText('Give back: Cash $10.44')).toBeVisible();
}

for (const size of ['tablet', 'phone']) {
  test(`six guests split a bill, and it is put right the next day, on a ${size} @settling`, async ({
    createOutlet,
    openTill,
  }) => {
    test.slow();
    const outlet = await createOutlet({
      settings: {'service.pct': 10, 'tip.enabled': true},
    });
    const firstBill = async () =>
      (await outlet.call('GET', '/bills?text=A-000001')).records[0]?.data;

    const waiter = await openTill(outlet, {size, staff: null});
    await expect(button(waiter, /^Carl/)).toBeVisible();
    await waiter.waitForFunction(hasFetchedSplitScreen);
    await waiter.context().setOffline(true);
    await enterPin(waiter, {name: 'Carl', pin: PINS.carl});
    await orderAndSplit(waiter, size);
    await payEveryBill(waiter);
    await waiter.context().setOffline(false);
    await expect.poll(firstBill).toMatchObject({status: 'paid'});

    // A new till has to fetch the whole split first.
    const manager = await openTill(outlet, {size});
    await openFirstBill(manager);
    await manager.waitForFunction(() =>
      performance
        .getEntriesByType('resource')
        .some(({name}) => /\/bills\/./.test(name)),
    );
    await expect(button(manager, 'Edit payments')).toBeVisible();

    // Cut off from the sync, a till takes a day on its own clock for a night's sleep.
    await manager.route('**/{clock,sync}*', route => route.abort());
    await manager.clock.setSystemTime(Date.now() + DAY_MS);
    await enterPin(manager, {name: 'Mia', pin: PINS.mia});
    await putRight(manager);
    await manager.unrouteAll();
    await expect.poll(firstBill).toMatchObject({
      status: 'paid',
      payments: [
        {
          methodId: 'cash',
          amountCents: 4000,
          tipCents: 500,
          edits: [{oldMethodId: 'card', reason: 'Wrong method'}],
        },
        {methodId: 'cash', amountCents: 1928},
      ],
      refunds: [
        {
          amountCents: 1044,
          totals: {
            discountCents: 100,
            serviceCents: 90,
            taxes: [{amountCents: 54}],
          },
        },
      ],
    });
    const {day, refunds} = await firstBill();
    expect(
      Date.parse(refunds[0].by.day) - Date.parse(day),
    ).toBeGreaterThanOrEqual(DAY_MS);
  });
}
