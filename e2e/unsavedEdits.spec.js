import {fillIn} from './support/admin.js';
import {expect, test} from './support/fixtures.js';
import {recordRow, saveForm, showSection} from './support/manage.js';
import {
  findSetting,
  openSettingsGroup,
  settingRow,
  typeSetting,
} from './support/settings.js';
import {button, goTo, sheet} from './support/shell.js';

/** The server does what it is asked at this path, but its answer never arrives. */
const loseAnswers = (page, path, times) =>
  page.route(
    `**${path}`,
    async route => {
      await route.fetch();
      await route.abort();
    },
    {times},
  );

test('a refused setting is told of when its field is left for another group', async ({
  createOutlet,
  openTill,
}) => {
  const page = await openTill(await createOutlet());
  await goTo(page, 'Settings');
  await openSettingsGroup(page, 'Service charge');
  await settingRow(page, 'Service charge %').getByRole('textbox').fill('125');
  await openSettingsGroup(page, 'Tips');
  await expect(
    page.getByText('“Service charge %” was not saved. Enter a percentage'),
  ).toBeVisible();
});

for (const [lost, times] of [['its answer', 1], ['every answer']]) {
  test(`a setting shows as saved though ${lost} was lost`, async ({
    createOutlet,
    openTill,
  }) => {
    const page = await openTill(await createOutlet());
    await goTo(page, 'Settings');
    const row = await findSetting(page, 'Service charge %');
    await loseAnswers(page, '/settings', times);
    await typeSetting(row, '12');
    await expect(row).toContainText('Changed');
    await page.waitForTimeout(500);
    await expect(row.getByRole('alert')).toBeHidden();
    await expect(row.getByRole('textbox')).toHaveValue('12');
  });
}

test('a form asks again for a lost answer, and says so if it cannot know', async ({
  createOutlet,
  openTill,
}) => {
  const page = await openTill(await createOutlet(), {size: 'phone'});
  await goTo(page, 'Manage');
  await loseAnswers(page, '/menu/products', 3);
  await button(page, 'Add product').click();
  await fillIn(page, {Name: 'Fries', Price: '4'});
  await button(page, 'Save').click();
  await expect(sheet(page)).toContainText('may or may not be saved');
  await expect(page.getByText(/^Offline/)).toHaveCount(0);
  await saveForm(page);
  await expect(recordRow(page, 'Products', 'Fries')).toHaveCount(1);
});

test('a new password whose answer was lost is said to be changed', async ({
  createOutlet,
  openTill,
}) => {
  const outlet = await createOutlet();
  const page = await openTill(outlet);
  await goTo(page, 'Manage');
  await showSection(page, 'Password');
  await button(page, 'Change password').click();
  await loseAnswers(page, '/auth/password', 1);
  await saveForm(page, {
    'Current password': outlet.password,
    'New password': 'another long one',
  });
  await expect(page.getByText('Password changed.')).toBeVisible();
});
