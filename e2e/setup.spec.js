import {randomUUID} from 'node:crypto';
import {
  enterPin,
  expectRefused,
  field,
  fillIn,
  signUp,
} from './support/admin.js';
import {expect, test} from './support/fixtures.js';
import {tableTile} from './support/floor.js';
import {recordRow, recordRows, saveForm} from './support/manage.js';
import {productTile} from './support/register.js';
import {button, goTo, lockTill, pick} from './support/shell.js';

const FIRST_STEP = {
  'Outlet name': 'Corner Kitchen',
  'Your name': 'Mia',
  'Your PIN': '1234',
};

async function startWizard(page) {
  await signUp(page, {
    email: `${randomUUID()}@example.com`,
    password: 'a long password',
  });
  await fillIn(page, FIRST_STEP);
}

async function pressAll(page, ...names) {
  for (const name of names) {
    await button(page, name).click();
  }
}

test('after sign-up and the wizard, the Floor has one table and the Register a hint @acceptance', async ({
  openDevice,
}) => {
  const page = await openDevice();
  await startWizard(page);
  await pressAll(page, 'Next');
  await fillIn(page, {
    'Receipt header': '12 Market Street',
    'Receipt footer': 'Thank you',
  });
  await pressAll(page, 'Next', 'Finish');

  await expect(button(page, 'Add your first product')).toBeVisible();
  await goTo(page, 'Floor');
  await expect(tableTile(page, '.+')).toHaveCount(1);
});

test('a German owner on a phone gets euros and commas, and a first product with no detour', async ({
  openDevice,
}) => {
  const page = await openDevice({size: 'phone', locale: 'de-DE'});
  await startWizard(page);
  await pressAll(page, 'Next', 'Skip');
  await fillIn(page, {'Tax name': 'MwSt', 'Tax rate (%)': '5,5'});
  await pressAll(page, 'Finish', 'Add your first product');

  await expect(button(page, /^Tax: MwSt 5,5/)).toBeVisible();
  await saveForm(page, {Name: 'Brezel', Price: '2,4'});
  await expect(recordRow(page, 'Products', 'Brezel')).toContainText(
    /€2,40|2,40\s€/,
  );
  await goTo(page, 'Register');
  await expect(productTile(page, 'Brezel')).toContainText('2,40');
});

test('the wizard goes on after a restart, with the PIN that was chosen', async ({
  openDevice,
}) => {
  const page = await openDevice();
  await startWizard(page);
  await pressAll(page, 'Next');
  await fillIn(page, {'Receipt header': '12 Market Street'});
  await pressAll(page, 'Next');
  await fillIn(page, {'Tax rate (%)': '7', 'Number of tables': '3'});
  await pressAll(page, 'Back');
  await page.reload();

  await expect(field(page, 'Receipt header')).toHaveValue('12 Market Street');
  await pressAll(page, 'Back');
  await expect(field(page, 'Outlet name')).toHaveValue('Corner Kitchen');
  await expect(field(page, 'Your PIN')).toHaveValue('');
  await pressAll(page, 'Next', 'Next');
  await expect(field(page, 'Tax rate (%)')).toHaveValue('7');
  await pressAll(page, 'Finish');
  await lockTill(page);
  await enterPin(page, {name: 'Mia', pin: '1234'});
  await expect(tableTile(page, '.+')).toHaveCount(3);
});

test('the wizard keeps its answers through a mistake, Back and an outage', async ({
  openDevice,
}) => {
  const page = await openDevice();
  await startWizard(page);
  await pick(page, 'Currency', 'JPY · Japanese Yen', {search: 'yen'});
  await fillIn(page, {'Your PIN': '12'});
  await pressAll(page, 'Next');
  await expectRefused(page, 'Your PIN', {
    typed: '12',
    message: /4 to 6 digits/,
  });
  await fillIn(page, {'Your PIN': '123456'});
  await pressAll(page, 'Next', 'Back');
  await expect(field(page, 'Outlet name')).toHaveValue('Corner Kitchen');

  await pressAll(page, 'Next', 'Skip');
  await fillIn(page, {'Number of tables': '3'});
  await page.context().route('**/staff', route => route.abort(), {times: 2});
  await pressAll(page, 'Finish');
  await expect(page.getByRole('alert')).toContainText(/server|offline/i);
  await pressAll(page, 'Finish');
  await goTo(page, 'Floor');
  await expect(tableTile(page, '.+')).toHaveCount(3);
});

test('the sample menu can be tried and removed, and an edited product stays', async ({
  openDevice,
}) => {
  const page = await openDevice();
  await startWizard(page);
  await pressAll(page, 'Next', 'Skip', 'Finish', 'Try a sample menu');
  await expect(productTile(page, 'Espresso')).toContainText('2.50');

  await goTo(page, 'Manage');
  await recordRow(page, 'Products', 'Espresso').click();
  await saveForm(page, {Price: '2.80'});
  await pressAll(page, 'Remove sample menu', 'Remove');
  await expect(recordRows(page, 'Products')).toHaveText([/Espresso.*\$2\.80/]);
});
