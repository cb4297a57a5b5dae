import {BILL, outcomeOf, pay, tillWith} from '../../../test/bills.js';
import {settingEffect} from '../../../test/settingEffect.js';
import {totalRows} from './totalRows.js';

const pastaWith = (settings, guestCount) =>
  tillWith(
    {pasta: 1},
    {guestCount, settings: {'service.pct': 10, ...settings}},
  );
const serviceOf = till => till.order('bill').totals.serviceCents;
const totalOf = till => till.order('bill').totals.totalCents;

test('an open bill keeps the charges that it opened with', () => {
  const till = pastaWith();
  till.put('setting', {id: 'service.pct', value: 15});
  till.make('order.setGuests', {...BILL, guestCount: 3});
  expect(serviceOf(till)).toBe(100);
});

test('the large-party charge follows the guests until the first payment', () => {
  const till = pastaWith({'service.largePartyPct': 18});
  till.make('order.setGuests', {...BILL, guestCount: 6});
  expect(serviceOf(till)).toBe(180);
  pay(till, 'bill', 'card', 100);
  till.make('order.setGuests', {...BILL, guestCount: 2});
  expect(serviceOf(till)).toBe(180);
});

test('a waived charge stays off until it is put back', () => {
  const till = pastaWith();
  till.make('service.waive', {...BILL, waived: true});
  till.make('order.setGuests', {...BILL, guestCount: 3});
  expect(serviceOf(till)).toBe(0);
  pay(till, 'bill', 'card', 100);
  till.make('service.waive', {...BILL, waived: false});
  expect(serviceOf(till)).toBe(100);
});

test('a tax exemption needs a manager and a reference', () => {
  const till = pastaWith({'tax.allowExempt': true});
  const exempt = {exempt: true, reference: 'EX-12'};
  expect(outcomeOf(till, 'tax.exempt', exempt, {staffId: 'carl'})).toBe(
    'needsManager',
  );
  expect(outcomeOf(till, 'tax.exempt', {exempt: true})).toBe('needsText');
  expect(
    till.make('tax.exempt', {...BILL, ...exempt}).taxExempt.reference,
  ).toBe('EX-12');
  till.make('tax.exempt', {...BILL, exempt: false});
  expect(totalOf(till)).toBe(1160);
});

describe('settings', () => {
  const after = (type, payload) => settings => {
    const till = pastaWith(settings);
    outcomeOf(till, type, payload, {confirmed: ['otherCharges']});
    return totalOf(till);
  };

  settingEffect(
    'service.pct',
    [
      [0, 0],
      [12.5, 125],
    ],
    settings => serviceOf(pastaWith(settings)),
  );
  settingEffect(
    'service.taxed',
    [
      [false, 1160],
      [true, 1166],
    ],
    settings => totalOf(pastaWith(settings)),
  );
  settingEffect(
    'service.label',
    [
      ['Gratuity', 'Gratuity 10%'],
      ['Service 10%', 'Service 10%'],
    ],
    settings => {
      const till = pastaWith(settings);
      return totalRows(till.order('bill'), till.format)[1].label;
    },
  );
  settingEffect(
    'service.largePartyPct',
    [
      [0, 100],
      [18, 180],
    ],
    settings => serviceOf(pastaWith(settings, 6)),
  );
  settingEffect(
    'service.largePartyFrom',
    [
      [5, 100],
      [4, 180],
    ],
    settings =>
      serviceOf(pastaWith({...settings, 'service.largePartyPct': 18}, 4)),
  );
  settingEffect(
    'service.onTakeaway',
    [
      [false, 1060],
      [true, 1160],
    ],
    after('order.move', {tableId: null}),
  );
  settingEffect(
    'service.removable',
    [
      [true, 1060],
      [false, 1160],
    ],
    after('service.waive', {waived: true}),
  );
  settingEffect(
    'tax.allowExempt',
    [
      [true, 1100],
      [false, 1160],
    ],
    after('tax.exempt', {exempt: true, reference: 'EX-12'}),
  );
});
