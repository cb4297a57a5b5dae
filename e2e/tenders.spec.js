import {SIZES} from './support/browser.js';
import {expect, test} from './support/fixtures.js';
import {seatGuests, startTakeaway} from './support/floor.js';
import {
  addTip,
  askForTheBill,
  billsOnServer,
  methodButton,
  outletSelling,
  tender,
} from './support/payment.js';
import {addItems, startPayment} from './support/register.js';
import {findSetting} from './support/settings.js';
import {button, goTo} from './support/shell.js';

const method = name => ({
  id: name.replace(' ', ''),
  name,
  isCash: false,
  active: true,
  sort: 9,
});

test('a person who pays their share in two tenders is one person', async ({
  openPayment,
}) => {
  const page = await openPayment(9396);
  await button(page, 'Divide the rest').click();
  await button(page, '3 people · 31.32').click();
  await tender(page, 'Cash', '10');
  await expect(page.getByText('Person 1 of 3 pays 21.32.')).toBeVisible();
  await tender(page, 'Card');
  await expect(page.getByText('Person 2 of 3 pays 31.32.')).toBeVisible();
  await tender(page, 'Card');
  await expect(page.getByText('Person 3 of 3 pays 31.32.')).toBeVisible();
});

test('a huge tip is asked about, and nothing is taken until the answer', async ({
  createOutlet,
  openTill,
}) => {
  const outlet = await createOutlet(outletSelling(1060, {'tip.enabled': true}));
  const page = await openTill(outlet, {size: 'phone'});
  await askForTheBill(page);
  await addTip(page, '500');
  await tender(page, 'Card');
  await expect(page.getByText('A tip of 500.00 on 10.60?')).toBeVisible();
  await button(page, 'Take the tip').click();
  expect(await billsOnServer(outlet, 1)).toMatchObject([
    {payments: [{amountCents: 1060, tipCents: 50000}]},
  ]);
});

test('on a phone, the options stay in sight under a change strip', async ({
  createOutlet,
  openTill,
}) => {
  const outlet = await createOutlet(outletSelling(9396, {'tip.enabled': true}));
  const page = await openTill(outlet, {size: 'phone'});
  await askForTheBill(page);
  await page.context().setOffline(true);
  await button(page, 'Divide the rest').click();
  await button(page, '3 people · 31.32').click();
  await page.setViewportSize({width: 390, height: 700});
  await tender(page, 'Cash', '50');
  await expect(page.getByText('Change due $18.68')).toBeVisible();
  for (const name of ['Add tip', 'Person 2 of 3', 'Card']) {
    await expect(button(page, name)).toBeInViewport({ratio: 1});
  }
});

for (const extra of [
  ['Voucher', 'QR pay'],
  ['Voucher', 'QR pay', 'Cheque'],
  ['Voucher', 'QR pay', 'Cheque', 'Account', 'Transfer'],
]) {
  test(`${extra.length + 2} payment methods have buttons of one width`, async ({
    createOutlet,
    openTill,
  }) => {
    const page = await openTill(
      await createOutlet({paymentMethods: extra.map(method)}),
    );
    await seatGuests(page, 'T1');
    await addItems(page, 'Soup');
    await startPayment(page);
    const {width} = await methodButton(page, 'Cash').boundingBox();
    for (const name of extra) {
      expect((await methodButton(page, name).boundingBox()).width).toBeCloseTo(
        width,
        0,
      );
    }
  });
}

test('a card sale that leads to the next takeaway shows its call number', async ({
  createOutlet,
  openTill,
}) => {
  const page = await openTill(await createOutlet());
  await goTo(page, 'Settings');
  await button(
    await findSetting(page, 'After a bill is paid'),
    /After a bill is paid/,
  ).click();
  await page.getByText('Start a takeaway', {exact: true}).click();
  await goTo(page, 'Floor');
  await page.setViewportSize(SIZES.phone);
  await startTakeaway(page);
  await addItems(page, 'Soup');
  await startPayment(page);
  await tender(page, 'Card');
  const strip = page.getByRole('status').filter({hasText: 'is paid'});
  await expect(strip).toContainText('Takeaway A1');
  await addItems(page, 'Salad');
  await button(strip, 'Number given').click();
  await expect(strip).toBeHidden();
});
