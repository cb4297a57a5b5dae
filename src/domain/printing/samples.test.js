import {createTill} from '../../../test/till.js';
import {DEFAULT_RECORDS} from '../../../test/menu.js';
import {SAMPLES} from './samples.js';

function previewIn(contents) {
  const till = createTill(contents);
  const {outlet, settings, format} = till;
  const list = kind => till.list(kind).filter(record => !record.deleted);
  return SAMPLES.receipt({outlet, settings, format, list, at: 0})
    .rows.map(row => [row.text, row.amount].filter(Boolean).join(' '))
    .join('\n');
}

const every = (kind, fields) => ({
  [kind]: DEFAULT_RECORDS[kind].map(({id}) => ({id, ...fields})),
});
const UNTAXED = every('product', {taxIds: []});

describe('the sample receipt', () => {
  test('charges the taxes that the menu does', () => {
    expect(previewIn()).toMatch(/Food tax 6% 1\.56/);
    expect(previewIn()).toMatch(/Alcohol tax 8% 0\.56/);
    expect(previewIn({records: UNTAXED})).toMatch(/Total \$32\.94/);
    expect(previewIn({records: every('tax', {inclusive: true})})).toMatch(
      /Total \$32\.94/,
    );
  });

  test.each([
    ['turned tables off', {'floor.enabled': false}, {}],
    ['has no tables', {}, every('table', {deleted: true})],
  ])(
    'is a takeaway, by its rules, where the outlet %s',
    (_, settings, records) => {
      const charges = {'service.pct': 10, 'tax.takeaway': 'none'};
      const preview = previewIn({settings: {...charges, ...settings}, records});
      expect(preview).toMatch(/Takeaway A12[^]*Total \$32\.94/);
      expect(preview).not.toMatch(/guests|Service/);
      expect(previewIn({settings: charges})).toMatch(
        /T1 · 3 guests[^]*Service/,
      );
    },
  );

  test('counts no guests where nobody does', () => {
    expect(previewIn({settings: {'floor.guestCount': 'never'}})).not.toMatch(
      /guests/,
    );
  });

  test('is rounded as cash is', () => {
    const settings = {'rounding.step': 5, 'rounding.cashOnly': true};
    expect(previewIn({settings, records: UNTAXED})).toMatch(
      /Rounding 0\.01\nTotal \$32\.95\n+Cash 32\.95/,
    );
  });

  test('has prices that suit the currency', () => {
    const outlet = [{id: 'outlet', currency: 'KRW'}];
    expect(previewIn({records: {...UNTAXED, outlet}})).toMatch(/Total ₩32,940/);
  });
});
