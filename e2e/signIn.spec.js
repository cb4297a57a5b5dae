import {PINS} from '../test/menu.js';
import {
  approveAsManager,
  expectRefused,
  field,
  fillIn,
  signIn,
  signUp,
} from './support/admin.js';
import {expect, test} from './support/fixtures.js';
import {seatGuests} from './support/floor.js';
import {showSection} from './support/manage.js';
import {addItems} from './support/register.js';
import {button, goTo, lockTill, sheet} from './support/shell.js';

test('a wrong password and a taken e-mail each get a message beside the field', async ({
  createOutlet,
  openDevice,
}) => {
  const {email} = await createOutlet();
  const page = await openDevice();
  await signIn(page, {email, password: 'not my password'});
  await expectRefused(page, 'Password', {
    typed: 'not my password',
    message: /Wrong e-mail or password/,
  });

  const typed = email.toUpperCase();
  await signUp(page, {email: typed, password: 'another password'});
  await expectRefused(page, 'E-mail', {
    typed,
    message: /already has an account/,
  });
});

test('sign-in says when it cannot reach the server, and tries again', async ({
  createOutlet,
  openDevice,
}) => {
  const outlet = await createOutlet();
  const page = await openDevice({size: 'phone'});
  await page
    .context()
    .route('**/auth/sign-in', route => route.abort(), {times: 1});
  await signIn(page, outlet);
  await expect(page.getByRole('alert')).toContainText(/Can.t reach server/);
  await button(page, 'Try again').click();
  await expect(button(page, 'Mia')).toBeVisible();
});

test('signing a device out takes a manager, and keeps its waiting changes', async ({
  createOutlet,
  openTill,
}) => {
  const page = await openTill(await createOutlet(), {staff: 'carl'});
  await seatGuests(page, 'T1');
  await page.context().setOffline(true);
  await addItems(page, 'Soup');
  await lockTill(page);
  await button(page, 'Sign this device out').click();
  await approveAsManager(sheet(page), {name: 'Mia', pin: PINS.mia});
  await expect(
    page.getByText('1 change is waiting on this device'),
  ).toBeVisible();
});

test('the owner signs a lost device out, and changes the password', async ({
  createOutlet,
  openTill,
}) => {
  const outlet = await createOutlet();
  const office = await openTill(outlet);
  const lost = await openTill(outlet, {staff: null});
  await expect(button(lost, 'Mia')).toBeVisible();

  await goTo(office, 'Manage');
  await showSection(office, 'Devices');
  await button(office, /^Sign out .*\(B\)$/).click();
  await fillIn(office, {'Owner’s password': outlet.password});
  await button(office, 'Sign out').click();
  await expect(field(lost, 'E-mail')).toBeVisible();

  await showSection(office, 'Password');
  await button(office, 'Change password').click();
  await fillIn(office, {
    'Current password': outlet.password,
    'New password': 'a newer password',
  });
  await button(office, 'Save').click();
  await expect(office.getByText('Password changed')).toBeVisible();
  await signIn(lost, {email: outlet.email, password: 'a newer password'});
  await expect(button(lost, 'Mia')).toBeVisible();
});
