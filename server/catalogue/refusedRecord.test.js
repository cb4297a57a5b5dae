import {SETTINGS} from '../../src/domain/settings/registry.js';
import {openOutlet} from '../testing/outlet.js';
import {describeServer} from '../testing/testApp.js';

describeServer('a refused admin write', server => {
  test('names the setting, whichever it is', async () => {
    const owner = await openOutlet(server.client);
    const ids = [...SETTINGS.map(({key}) => key), 'no.suchSetting'];
    for (const id of ids) {
      const records = [
        {id: 'service.pct', value: 5},
        {id, value: {not: 'a value'}},
      ];
      const {status, data} = await owner.put('/settings', {records});
      expect([status, data.recordId]).toEqual([400, id]);
      expect(data.message.slice(0, id.length)).toBe(id);
    }
  });

  test.each([
    [
      '/menu/products',
      [{id: 'soup'}, {id: 'tea', priceCents: '2'}],
      'tea, priceCents: ',
    ],
    [
      '/menu/products',
      [{id: 'soup'}, {id: 'tea', taxIds: ['none']}],
      'tea, taxIds: ',
    ],
    [
      '/menu/stock',
      [
        {id: 'soup', count: 1},
        {id: 'cake', count: 1},
      ],
      'cake, id: ',
    ],
    ['/tables', [{id: 't2', label: 'T1'}], 't2, label: '],
    ['/staff', [{id: 'mia'}, {id: 'carl', pin: '1'}], 'carl, pin: '],
  ])('PUT %s names the record and the field', async (path, records, start) => {
    const owner = await openOutlet(server.client);
    const {data} = await owner.put(path, {records});
    expect(data.message).toBe(start + Object.values(data.fields)[0]);
  });
});
