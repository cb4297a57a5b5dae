import {SETUP_IDS} from 'domain/catalogue/setupPlan';
import {finishSetup} from 'store/admin/setup';
import {selectSetting} from 'store/records/selectors';
import {signIn, signOut} from 'store/session/sagas';
import {openDevice, openOutlet} from '../../../test/device';
import {findDefaults, resetSetting, saveSetting} from './sagas';
import {selectChangedKeys} from './selectors';

// The test devices are American.
const TOKYO = {
  'region.timeZone': 'Asia/Tokyo',
  'region.dateFormat': '2027-12-31',
  'region.clock24': true,
  'region.numberFormat': '1 234,50',
};

async function setUpInTokyo() {
  const till = await openDevice(await openOutlet());
  await till.run(signOut);
  await till.run(signIn, {
    email: 'aiko@example.com',
    password: 'green tea 1357',
    isNew: true,
  });
  await till.run(finishSetup, {
    outlet: {name: 'Kissa', currency: 'JPY'},
    manager: {id: SETUP_IDS.manager, name: 'Aiko', pin: '1357'},
    tableCount: 0,
    region: TOKYO,
  });
  return till;
}

async function changedKeys(till) {
  await till.run(findDefaults);
  return till.select(selectChangedKeys);
}

test.each([
  ['region.timeZone', ['Europe/Paris', 'Asia/Seoul']],
  ['region.dateFormat', ['31.12.2027', '12/31/2027']],
  ['region.clock24', [false]],
  ['region.numberFormat', ['1.234,50', '1,234.50']],
])(
  'the default of %s is what set-up chose, wherever the device is',
  async (key, values) => {
    const till = await setUpInTokyo();
    expect(await changedKeys(till)).toEqual([]);
    for (const value of values) {
      await till.run(saveSetting, key, value);
      expect(await changedKeys(till)).toEqual([key]);
    }
    await till.run(resetSetting, key);
    expect(till.select(selectSetting, key)).toBe(TOKYO[key]);
    expect(await changedKeys(till)).toEqual([]);
  },
);

test('an outlet that was set up with no time zone goes back to UTC', async () => {
  const till = await openDevice(await openOutlet());
  await till.run(saveSetting, 'region.timeZone', 'Asia/Tokyo');
  await till.run(resetSetting, 'region.timeZone');
  expect(till.select(selectSetting, 'region.timeZone')).toBe('UTC');
});

test.each([
  ['5', false],
  ['R5', false],
  ['٥', false],
  ['.', false],
  ['-', false],
  ['kr.', true],
  ['د.إ', true],
  ['', true],
])('“%s” can be the currency sign: %s', async (sign, ok) => {
  const till = await openDevice(await openOutlet());
  expect(
    await till.run(saveSetting, 'region.currencySign', sign),
  ).toMatchObject({ok});
});
