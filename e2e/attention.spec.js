import {ordersOnServer} from '../test/outletOnServer.js';
import {approveAsManager} from './support/admin.js';
import {billDetail, billRows, openBill, searchBills} from './support/bills.js';
import {expect, test} from './support/fixtures.js';
import {openTable, orderAt, tableTile} from './support/floor.js';
import {settle, tender} from './support/payment.js';
import {startPayment} from './support/register.js';
import {button, goTo, sheet} from './support/shell.js';

const setOffline = (page, isOffline) => page.context().setOffline(isOffline);
const alert = page => page.getByRole('alert').filter({hasText: 'first'});

/** Two tills take a soup's payment at once. The `loser` is left on its receipt. */
async function payAtOnce({createOutlet, openTill}, options) {
  const outlet = await createOutlet();
  const winner = await openTill(outlet);
  const loser = await openTill(outlet, options);
  await orderAt(winner, 'T1', 2, 'Soup');
  await expect(tableTile(loser, 'T1')).toHaveAccessibleName(/5\.00/);
  await setOffline(loser, true);
  await expect(loser.getByText('Offline – you can keep selling')).toBeVisible();
  await openTable(winner, 'T1');
  await startPayment(winner);
  await settle(winner, ['Card']);
  await openTable(loser, 'T1');
  await startPayment(loser);
  await tender(loser, 'Cash', '20');
  await expect(loser.getByTestId('outcome')).toContainText('$15.00');
  await setOffline(loser, false);
  await expect(alert(loser)).toContainText('Cash $5.00 taken here');
  return {outlet, winner, loser};
}

for (const size of ['tablet', 'phone']) {
  test(`the cashier who lost a race is told at once, and hands the money back on a ${size} @sync`, async ({
    createOutlet,
    openTill,
  }) => {
    const {loser} = await payAtOnce(
      {createOutlet, openTill},
      {size, staff: 'carl'},
    );
    const outcome = loser.getByTestId('outcome');
    await expect(outcome).toContainText('Give back Cash$5.00');
    await button(loser, 'Resolve').click();
    await button(sheet(loser), 'Handed back').click();
    await approveAsManager(loser, {name: 'Mia', pin: '1234'});
    await expect(alert(loser)).toBeHidden();
    await expect(outcome).toContainText('Paid on another device');
  });

  test(`money that was kept is found by the second receipt, and handed back on a new ${size} @sync`, async ({
    createOutlet,
    openTill,
  }) => {
    const {outlet, loser} = await payAtOnce({createOutlet, openTill}, {size});
    await button(loser, 'Leave it for a manager').click();
    await button(loser, 'Done').click();
    await expect(
      button(
        loser,
        size === 'phone' ? /^Open navigation \(1/ : 'Attention (1)',
      ),
    ).toBeVisible();
    await goTo(loser, 'Attention');
    await button(loser, 'Keep the money').click();
    await expect(loser.getByText('Nothing needs attention')).toBeVisible();

    const later = await openTill(outlet, {size});
    await goTo(later, 'Bills');
    await searchBills(later, 'B-000001');
    await expect(billRows(later)).toContainText(['Overpaid']);
    await billRows(later).click();
    await button(later, 'Receipt').click();
    await button(later, 'Done').click();
    await expect(later.getByLabel('Receipt, slip or amount')).toHaveValue(
      'B-000001',
    );
    await button(billDetail(later), 'Handed back').click();
    await expect
      .poll(async () => (await ordersOnServer(outlet))[0].overpayments)
      .toMatchObject([{returned: {staffName: 'Mia'}}]);
  });

  test(`a bill voided on two devices leaves a drawer difference, on a ${size} @sync`, async ({
    createOutlet,
    openTill,
  }) => {
    const outlet = await createOutlet();
    const tills = [await openTill(outlet), await openTill(outlet, {size})];
    const [first, second] = tills;
    await orderAt(first, 'T1', 2, 'Soup');
    await openTable(first, 'T1');
    await startPayment(first);
    await settle(first, ['Cash']);
    for (const page of tills) {
      await openBill(page, 'A-000001');
      await expect(button(page, 'Void bill')).toBeEnabled();
    }
    await setOffline(second, true);
    for (const page of tills) {
      await button(page, 'Void bill').click();
      await button(page, 'Entered by mistake').click();
      await button(sheet(page).last(), 'Void bill').last().click();
      await expect(billDetail(page)).toContainText('Voided: Entered');
    }
    await setOffline(second, false);
    await expect(billDetail(second)).toContainText('Cash $5.00 short');

    await goTo(first, 'Reports');
    await expect(first.getByText('Cash · drawer differences')).toBeVisible();
    await goTo(first, 'Attention');
    await button(first, 'Put right').click();
    await expect(button(billDetail(second), 'Put right')).toBeHidden();
  });

  test(`a browser’s owner is led to keep its sales safe, and sees who had some waiting, on a ${size} @sync`, async ({
    createOutlet,
    openTill,
  }) => {
    const outlet = await createOutlet();
    const backlog = {bills: 3, since: Date.now() - 3_600_000};
    await outlet.call('POST', '/sync', {changes: [], backlog});
    const page = await openTill(outlet, {size});
    await expect(page.getByText(/can lose sales/)).toBeHidden();
    await goTo(page, 'Manage');
    await button(page, 'Keep them safe').click();
    await expect(
      page.getByText(/Last had sales waiting.*3 bills/),
    ).toBeVisible();
    await expect(page.getByText(/Add to Home Screen/)).toBeVisible();
    await goTo(page, 'Floor');
    await goTo(page, 'Manage');
    await expect(button(page, 'Add product')).toBeVisible();
    await expect(button(page, 'Keep them safe')).toBeHidden();
  });
}
