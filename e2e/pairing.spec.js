import {enterPin, expectRefused, field, fillIn} from './support/admin.js';
import {expect, test} from './support/fixtures.js';
import {showSection} from './support/manage.js';
import {createOutletAt} from './support/outlet.js';
import {joinWith, showCode, signInAsOwner} from './support/pairing.js';
import {
  askForTheBill,
  billsOnServer,
  outletSelling,
  settle,
} from './support/payment.js';
import {startServer} from './support/serverProcess.js';
import {findSetting} from './support/settings.js';
import {button, goTo, sheet} from './support/shell.js';

const mia = outlet => outlet.records.staff.find(({id}) => id === 'mia');

test('a phone joins by the link, sells offline, and is signed out', async ({
  createOutlet,
  openTill,
  openDevice,
}) => {
  const outlet = await createOutlet(outletSelling(1200));
  const office = await openTill(outlet);
  const {code, link} = await showCode(office);
  await expect(sheet(office)).toContainText('Only this computer can reach');

  const phone = await openDevice({size: 'phone'});
  await phone.goto('about:blank');
  await phone.goto(link);
  await button(phone, 'Join').click();
  await enterPin(phone, mia(outlet));
  expect(phone.url()).not.toContain('join');
  await expect(sheet(office)).toContainText('(B) has joined');

  await phone.getByRole('button', {name: /T1/}).waitFor();
  await phone.context().setOffline(true);
  await askForTheBill(phone);
  await settle(phone, ['Card']);
  await phone.context().setOffline(false);
  expect(await billsOnServer(outlet, 1)).toMatchObject([
    {receiptNumber: 'B-000001'},
  ]);

  const second = await openDevice();
  await joinWith(second, code);
  await expectRefused(second, 'Code', {typed: code, message: /wrong, used/});

  await button(sheet(office), 'Close').click();
  await expect(office.getByText('Selling only')).toHaveCount(1);
  await button(office, /^Sign out .*\(B\)$/).click();
  await fillIn(office, {'Owner’s password': outlet.password});
  await button(office, 'Sign out').click();
  await expect(button(phone, 'Join with a code')).toBeVisible();
});

test('a paired device says what is closed, until the owner signs it in', async ({
  createOutlet,
  openDevice,
}) => {
  const outlet = await createOutlet({settings: {'report.range': 'this month'}});
  const {code} = await outlet.call('POST', '/devices/code', {});
  const page = await openDevice();
  await page.goto(`/#join=${code}`);
  await button(page, 'Join').click();
  await enterPin(page, mia(outlet));

  await goTo(page, 'Settings');
  const zone = await findSetting(page, 'Business day starts at');
  await expect(zone.getByRole('textbox')).not.toBeEditable();
  const name = await findSetting(page, 'Device name');
  await name.getByRole('textbox').fill('Terrace');
  await name.getByRole('textbox').press('Enter');

  await goTo(page, 'Manage');
  await expect(page.getByText('Manage is closed')).toBeVisible();
  await goTo(page, 'Reports');
  await expect(page.getByText('No bills in this period')).toBeVisible();
  await button(page, 'Yesterday').click();
  await expect(page.getByText('only today’s report')).toBeVisible();

  const other = await createOutlet();
  await signInAsOwner(page, other);
  await expect(sheet(page)).toContainText('Wrong e-mail or password');
  await fillIn(page, {
    'Owner’s e-mail': outlet.email,
    'Owner’s password': outlet.password,
  });
  await field(page, 'Owner’s password').press('Enter');
  await expect(page.getByText('No bills in this period')).toBeVisible();
  await goTo(page, 'Manage');
  await showSection(page, 'Devices');
  await expect(page.getByText('Terrace (A)')).toBeVisible();
  await expect(page.getByText('Selling only')).toBeHidden();
});

test('a code that has run out gives way to a new one', async ({
  createOutlet,
  openTill,
}) => {
  const office = await openTill(await createOutlet());
  await office.clock.install();
  const {code} = await showCode(office);
  // A key in between keeps the till from locking itself.
  for (const stretch of ['04:00', '04:00', '02:01']) {
    await office.keyboard.press('Shift');
    await office.clock.fastForward(stretch);
  }
  await expect(sheet(office)).toContainText('This code has run out');
  await button(office, 'Make a new code').click();
  await expect(sheet(office)).toContainText('works once');
  await expect(sheet(office)).not.toContainText(code);
});

test('where sign-up has closed, sign-in offers only the password and a code', async ({
  openDevice,
}) => {
  const server = await startServer({SIGN_UP: 'first'});
  try {
    await createOutletAt(server.url);
    const page = await openDevice({baseURL: server.url});
    await expect(button(page, 'Join with a code')).toBeVisible();
    await expect(button(page, 'Sign in')).toBeVisible();
    await expect(button(page, 'Create an account')).toBeHidden();
  } finally {
    await server.dispose();
  }
});
