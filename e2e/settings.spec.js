import {PINS} from '../test/menu.js';
import {approveAsManager} from './support/admin.js';
import {expect, test} from './support/fixtures.js';
import {
  findSetting,
  openSettingsGroup,
  searchSettings,
  settingRow,
  typeSetting,
} from './support/settings.js';
import {goTo, pick} from './support/shell.js';

const SERVICE = 'Service charge %';
const MIA = {name: 'Mia', pin: PINS.mia};

const button = (within, name) => within.getByRole('button', {name});

async function atSettings(opening) {
  const page = await opening;
  await goTo(page, 'Settings');
  return page;
}

const onServer = (outlet, key) => async () => {
  const {records} = await outlet.call('GET', '/snapshot');
  return records.find(({id}) => id === key)?.data.value;
};

test.describe('Settings @settings', () => {
  for (const size of ['tablet', 'phone']) {
    test(`a search result is changed in place on a ${size}`, async ({
      createOutlet,
      openTill,
    }) => {
      const outlet = await createOutlet();
      const page = await atSettings(openTill(outlet, {size}));
      await searchSettings(page, 'gratuty big table');
      const row = settingRow(page, 'Large-party service charge');
      await expect(row).toBeInViewport();
      await expect(page.getByRole('heading', {level: 2}).first()).toHaveText(
        'Service charge',
      );
      await typeSetting(row, '18');
      await expect(row.getByText('Changed')).toBeVisible();
      await expect.poll(onServer(outlet, 'service.largePartyPct')).toBe(18);
    });
  }

  test('a search finds Manage, and offers the groups when nothing matches', async ({
    createOutlet,
    openTill,
  }) => {
    const page = await atSettings(openTill(await createOutlet()));
    await searchSettings(page, 'zzzqq');
    await button(page.getByRole('group', {name: 'All groups'}), 'Tips').click();
    await expect(settingRow(page, 'Take tips')).toBeVisible();

    await searchSettings(page, 'change vat rate');
    await button(page, /^Tax rates/).click();
    await expect(page.getByText('Alcohol tax', {exact: true})).toBeVisible();
  });

  test('a percentage is read however it is typed, and refused with its range', async ({
    createOutlet,
    openTill,
  }) => {
    const outlet = await createOutlet();
    const page = await atSettings(openTill(outlet));
    const row = await findSetting(page, SERVICE);
    for (const typed of ['12,5', '12.5', ' 12.5 % ']) {
      await typeSetting(row, typed);
      await expect.poll(onServer(outlet, 'service.pct')).toBe(12.5);
      await expect(row.getByRole('textbox')).toHaveValue('12.5');
      await button(row, 'Reset').click();
      await expect(row.getByRole('textbox')).toHaveValue('0');
    }
    await typeSetting(row, '125');
    await expect(row.getByRole('alert')).toContainText('from 0 to 100');
    await expect(row.getByRole('textbox')).toHaveValue('125');
    expect(await onServer(outlet, 'service.pct')()).toBeNull();
  });

  test('the API refuses a value out of range, and an unknown key', async ({
    createOutlet,
  }) => {
    const outlet = await createOutlet();
    const put = (id, value) =>
      outlet.call('PUT', '/settings', {records: [{id, value}]});
    await expect(put('service.pct', 125)).rejects.toThrow('from 0 to 100');
    await expect(put('service.percent', 10)).rejects.toThrow('no such setting');
  });

  test('typed text is saved when the screen is left without Enter', async ({
    createOutlet,
    openTill,
  }) => {
    const outlet = await createOutlet();
    const page = await atSettings(openTill(outlet));
    const row = await findSetting(page, 'Receipt title');
    await row.getByRole('textbox').fill('Tax invoice');
    await goTo(page, 'Floor');
    await expect.poll(onServer(outlet, 'receipt.title')).toBe('Tax invoice');
  });

  test('a list is added to, arranged, reset and brought back', async ({
    createOutlet,
    openTill,
  }) => {
    const outlet = await createOutlet();
    const page = await atSettings(openTill(outlet));
    const courses = onServer(outlet, 'order.courseNames');
    const row = await findSetting(page, 'Course names');
    await typeSetting(row, 'Cheese');
    await button(row, 'Move Cheese earlier').click();
    await button(row, 'Remove Starter').click();
    await expect.poll(courses).toEqual(['Main', 'Cheese', 'Dessert']);

    await openSettingsGroup(page, /^Changed/);
    await expect(settingRow(page, 'Use courses')).toBeHidden();
    await button(row, 'Reset').click();
    await expect(button(row, 'Remove Starter')).toBeVisible();
    await button(page, 'Undo').click();
    await expect(button(row, 'Remove Cheese')).toBeVisible();
  });

  test('a setting that has no effect yet links to the one it needs', async ({
    createOutlet,
    openTill,
  }) => {
    const page = await atSettings(openTill(await createOutlet()));
    const row = await findSetting(page, 'Rounding direction');
    const link = button(row, 'No effect until “Round totals to” is set');
    await link.click();
    await pick(page, 'Round totals to', '$0.05');
    await expect(row).toBeVisible();
    await expect(link).toBeHidden();
  });

  test('the preview follows the setting that was changed', async ({
    createOutlet,
    openTill,
  }) => {
    const page = await atSettings(openTill(await createOutlet()));
    const preview = page.getByRole('figure');
    await typeSetting(await findSetting(page, SERVICE), '12,5');
    await expect(preview).toContainText('Service charge 12.5%');

    await openSettingsGroup(page, 'Kitchen');
    await expect(preview).not.toContainText('3.47');
    await page.getByRole('switch', {name: 'Prices on kitchen tickets'}).click();
    await expect(preview).toContainText('3.47');
  });

  test('a change reaches a second device with no restart', async ({
    createOutlet,
    openTill,
  }) => {
    const outlet = await createOutlet();
    const other = await openTill(outlet, {staff: 'carl'});
    const page = await atSettings(openTill(outlet));
    await typeSetting(await findSetting(page, 'Name for takeaway'), 'To go');
    await expect(button(other, 'To go')).toBeVisible();
  });

  test('offline, only this device’s settings can be changed', async ({
    createOutlet,
    openTill,
  }) => {
    const page = await atSettings(openTill(await createOutlet()));
    await openSettingsGroup(page, 'Receipts');
    await page.context().setOffline(true);
    await expect(page.getByText('While you are offline')).toBeVisible();
    const shared = page.getByRole('switch', {name: 'Waiter on receipts'});
    await expect(shared).toBeDisabled();
    const own = settingRow(page, 'Auto-print receipts');
    await own.getByRole('switch').click();
    await expect(own.getByText('Changed')).toBeVisible();
    await page.context().setOffline(false);
    await expect(shared).toBeEnabled();
  });

  test('a cashier needs a manager, whose unlock ends with the visit', async ({
    createOutlet,
    openTill,
  }) => {
    const outlet = await createOutlet();
    const page = await atSettings(openTill(outlet, {staff: 'carl'}));
    const tips = (await findSetting(page, 'Take tips')).getByRole('switch');
    await tips.click();
    await approveAsManager(page, MIA);
    await expect.poll(onServer(outlet, 'tip.enabled')).toBe(true);

    await button(page, 'Unlock').click();
    await approveAsManager(page, MIA);
    await tips.click();
    await expect.poll(onServer(outlet, 'tip.enabled')).toBe(false);
    await goTo(page, 'Floor');
    await goTo(page, 'Settings');
    await expect(button(page, 'Unlock')).toBeVisible();
  });
});
