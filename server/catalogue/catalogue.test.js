import {createTill} from '../../test/till.js';
import {download, downloadKind, openOutlet, send} from '../testing/outlet.js';
import {pay, sell, takeOrder} from '../testing/sales.js';
import {describeServer} from '../testing/testApp.js';

describeServer('admin writes', server => {
  let owner;
  const put = (path, ...records) => owner.put(path, {records});
  beforeEach(async () => {
    owner = await openOutlet(server.client);
  });

  test('one bad record keeps all from being saved, and names its field', async () => {
    const before = await download(owner);
    const {status, data} = await put(
      '/menu/products',
      {id: 'soup', priceCents: 550},
      {id: 'tea', priceCents: 'abc'},
    );
    expect([status, Object.keys(data.fields)]).toEqual([400, ['priceCents']]);
    expect(await download(owner)).toEqual(before);
  });

  test.each([
    ['mia', 200],
    ['carl', 403],
    ['nobody', 403],
  ])('a write by %s is answered %i', async (staffId, status) => {
    const records = [{id: 'roof', name: 'Roof'}];
    expect((await owner.put('/areas', {staffId, records})).status).toBe(status);
  });

  test('a demotion is marked with its seq, which later writes cannot move', async () => {
    await put('/staff', {id: 'carl', role: 'manager'});
    const [demoted] = (await put('/staff', {id: 'mia', role: 'cashier'})).data
      .records;
    const [renamed] = (
      await put('/staff', {id: 'mia', name: 'M', managerUntilSeq: 9e9})
    ).data.records;
    expect(demoted.data.managerUntilSeq).toBe(demoted.seq);
    expect(renamed.data.managerUntilSeq).toBe(demoted.seq);
  });

  test('two devices cannot give out one PIN at the same moment', async () => {
    const hire = name =>
      put('/staff', {id: name, name, role: 'cashier', pin: '2468'});
    const answers = await Promise.all([hire('Ana'), hire('Ben')]);
    expect(answers.map(({status}) => status).sort()).toEqual([200, 400]);
  });

  test('a table stays while it has an open bill', async () => {
    const till = createTill();
    const remove = () => put('/tables', {id: 't1', deleted: true});
    await send(owner, takeOrder(till, 'order', {tableId: 't1'}));
    expect((await remove()).status).toBe(400);
    await send(owner, pay(till, 'order'));
    expect((await remove()).status).toBe(200);
  });

  test('the currency is fixed by the first bill', async () => {
    expect((await put('/outlet', {currency: 'EUR'})).status).toBe(200);
    await send(owner, sell(createTill(), 'sale'));
    expect((await put('/outlet', {currency: 'USD'})).status).toBe(400);
  });

  test('only valid values of the outlet’s own settings are saved', async () => {
    for (const [id, value] of [
      ['rounding.step', 'five'],
      ['device.vibrate', false],
      ['made.up', 1],
    ]) {
      expect((await put('/settings', {id, value})).status).toBe(400);
    }
    await put('/settings', {id: 'rounding.step', value: 5});
    expect(await downloadKind(owner, 'setting')).toEqual([
      {id: 'rounding.step', value: 5},
    ]);
  });

  test('a setting names only records that the outlet has', async () => {
    await put('/taxes', {id: 'tax8', deleted: true});
    await put('/menu/categories', {id: 'old', name: 'Old', deleted: true});
    for (const [id, value, saved] of [
      ['tax.takeaway', 'tax6', 'tax6'],
      ['tax.takeaway', 'none', 'none'],
      ['tax.takeaway', null, null],
      ['tax.takeaway', 'unknown'],
      ['tax.takeaway', 'tax8'],
      ['tax.defaultForNewProducts', 'food'],
      ['kitchen.barCategories', ['drinks', 'old'], ['drinks']],
      ['kitchen.barCategories', ['drinks', 'unknown']],
      ['kitchen.skipCategories', ['tax6']],
    ]) {
      const {data} = await put('/settings', {id, value});
      expect(data).toMatchObject(
        saved === undefined
          ? {fields: {[id]: 'Choose one from the list.'}}
          : {records: [{data: {id, value: saved}}]},
      );
    }
  });
});
