import {settingsText} from 'localization/settings';
import {selectPrompt} from 'store/prompts/slice';
import {selectList, selectSetting} from 'store/records/selectors';
import {selectDevice} from 'store/session/selectors';
import {selectOnline} from 'store/sync/selectors';
import {openDevice, openOutlet} from '../../../test/device';
import {settingEffect} from '../../../test/settingEffect';
import {resetSetting, saveSetting} from './sagas';
import {selectNameOnServer} from './selectors';

async function goOffline(till) {
  till.setOffline(true);
  await till.until(state => !selectOnline(state));
}

const hasDeviceNamed = name => state =>
  selectList(state, 'device').some(device => device.name === name);

test('an outlet setting reaches another device, and a device setting does not', async () => {
  const outlet = await openOutlet();
  const [till, other] = [await openDevice(outlet), await openDevice(outlet)];
  await till.run(saveSetting, 'menu.layout', 'list');
  await till.run(saveSetting, 'service.pct', '12,5');
  await other.until(state => selectSetting(state, 'service.pct') === 12.5);
  expect(till.select(selectSetting, 'menu.layout')).toBe('list');
  expect(other.select(selectSetting, 'menu.layout')).toBe('tiles');
});

test('offline, only device settings are saved, and they survive a restart', async () => {
  const till = await openDevice(await openOutlet());
  await goOffline(till);
  expect(await till.run(saveSetting, 'tip.enabled', true)).toEqual({
    ok: false,
    message: settingsText.needsConnection,
  });
  expect(await till.run(saveSetting, 'staff.lockAfter', '9')).toEqual({
    ok: true,
  });
  await till.restart();
  expect(till.select(selectSetting, 'staff.lockAfter')).toBe(9);
  expect(till.select(selectSetting, 'tip.enabled')).toBe(false);
});

describe('a cashier', () => {
  const openTill = async () =>
    openDevice(await openOutlet(), {staffId: 'carl'});

  test.each([
    ['discount.cashierMaxPct', 100],
    ['staff.lockAfter', 0],
    ['printer.receipt', 'printer.invalid'],
    ['device.keepDays', 1],
  ])('needs a manager for %s', async (key, value) => {
    const till = await openTill();
    const refused = till.run(saveSetting, key, value);
    await till.answer(undefined);
    expect(await refused).toEqual({
      ok: false,
      message: settingsText.notApproved,
    });
    expect(till.select(selectSetting, key)).not.toBe(value);

    const approved = till.run(saveSetting, key, value);
    await till.answer('mia');
    await approved;
    expect(till.select(selectSetting, key)).toBe(value);
  });

  test('changes how their device looks with no manager', async () => {
    const till = await openTill();
    expect(await till.run(saveSetting, 'device.textSize', 'large')).toEqual({
      ok: true,
    });
  });

  test('hears of a bad value before a manager is fetched', async () => {
    const till = await openTill();
    const {message} = await till.run(saveSetting, 'kitchen.copies', '9');
    expect(message).toContain('1 to 3');
    expect(till.select(selectPrompt)).toBeFalsy();
  });
});

test('a reset can be undone', async () => {
  const settings = {'void.reasons': ['Spilt']};
  const till = await openDevice(await openOutlet({settings}));
  await till.run(resetSetting, 'void.reasons');
  expect(till.select(selectSetting, 'void.reasons')).toContain('Walked out');
  await till.seen.toasts.at(-1).action.onPress();
  expect(till.select(selectSetting, 'void.reasons')).toEqual(['Spilt']);
});

test('a device renamed offline is known by its new name after reconnecting', async () => {
  const outlet = await openOutlet();
  const [till, other] = [await openDevice(outlet), await openDevice(outlet)];
  await goOffline(till);
  await till.run(saveSetting, 'device.name', 'Terrace');
  expect(other.select(hasDeviceNamed('Terrace'))).toBe(false);
  till.setOffline(false);
  expect(await other.until(hasDeviceNamed('Terrace'))).toBe(true);
});

settingEffect(
  'device.name',
  [
    ['Bar', 'Bar'],
    [' Front  desk ', 'Front desk'],
  ],
  async settings => {
    const outlet = await openOutlet();
    const till = await openDevice(outlet);
    const before = till.select(selectNameOnServer);
    await till.run(saveSetting, 'device.name', settings['device.name']);
    await till.until(state => selectNameOnServer(state) !== before);
    const {devices} = await outlet.call('GET', '/devices');
    return devices.find(({id}) => id === till.select(selectDevice).id).name;
  },
);
