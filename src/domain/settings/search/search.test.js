import {readFileSync} from 'node:fs';
import Papa from 'papaparse';
import {
  answerQuery,
  SETTINGS,
  searchSettings,
  searchSettingsAndAdmin,
} from '../index.js';

const firstKeys = (query, count) =>
  searchSettings(query)
    .slice(0, count)
    .map(({key}) => key);

function shareOf(name, isRight) {
  const table = readFileSync(`test/settingQueries/${name}.tsv`, 'utf8');
  const {data} = Papa.parse(table.trim(), {header: true, delimiter: '\t'});
  return data.filter(isRight).length / data.length;
}

const placeOf = ({key, section}) => (section ? `manage.${section}` : key);

// The queries are model-labelled. Add misses to a tuning list, never to a held-out one,
// and do not look at which held-out ones fail: they would no longer measure anything.
test.each([
  'tuning',
  'laterTuning',
  'heldOut',
  'ownersTuning',
  'ownersHeldOut',
])(
  '95% of the %s queries find their setting or form in the first three',
  name => {
    const isFound = ({query, keys}) =>
      searchSettingsAndAdmin(query)
        .slice(0, 3)
        .some(entry => keys.split(' ').includes(placeOf(entry)));
    expect(shareOf(name, isFound)).toBeGreaterThanOrEqual(0.95);
  },
);

test.each([
  ['absentTuning', 0.85],
  ['absentHeldOut', 0.75],
])('the %s queries, for what the till lacks, are told so', (name, least) => {
  const isToldSo = ({query}) => {
    const {found, unanswered} = answerQuery(query);
    return found.length === 0 || unanswered;
  };
  expect(shareOf(name, isToldSo)).toBeGreaterThanOrEqual(least);
});

test.each([
  ['remove tables', 'floor.enabled'],
  ['hide takeaway', 'order.takeaway'],
  ['ticket number for customers', 'order.callNumbers'],
  ['wifi password on receipt', 'manage.outlet.receiptFooter'],
  ['add uber eats as a payment method', 'manage.methods'],
  ['dark mode', undefined],
  ['holiday mode', undefined],
  ['logo on receipt', undefined],
])('“%s” leads first to %s', (query, key) => {
  expect(searchSettingsAndAdmin(query)[0]?.key).toBe(key);
});

test('every setting comes first for its own label', () => {
  expect(
    SETTINGS.filter(setting => searchSettings(setting.label)[0] !== setting),
  ).toEqual([]);
});

test.each([
  ['word starts', 'kitch tick cop'],
  ['typos', 'kitchne tikcet copeis'],
  ['any order', 'copies ticket kitchen'],
  ['a whole question', 'How do I get more copies of the kitchen’s tickets?'],
  ['accents and capitals', 'KITCHÉN TICKET CÓPIES'],
  ['trade terms', 'chef docket copies'],
  ['a missing space', 'ticketcopies'],
])('takes %s', (_, query) => {
  expect(firstKeys(query, 1)).toEqual(['kitchen.copies']);
});

test.each(['', '  ', '?!', 'zzzzqqq', '寿司', 'x'.repeat(100_000), undefined])(
  'finds nothing for text that means nothing (%#)',
  query => {
    expect(searchSettings(query)).toEqual([]);
  },
);
