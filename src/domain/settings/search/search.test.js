import {readFileSync} from 'node:fs';
import Papa from 'papaparse';
import {SETTINGS, searchSettings} from '../index.js';

const firstKeys = (query, count) =>
  searchSettings(query)
    .slice(0, count)
    .map(({key}) => key);

// The queries are model-labelled. Add misses to laterTuning, never to heldOut,
// and do not look at which of heldOut fail: it would no longer measure anything.
test.each(['tuning', 'laterTuning', 'heldOut'])(
  '95% of the %s queries find their setting in the first three',
  name => {
    const table = readFileSync(`test/settingQueries/${name}.tsv`, 'utf8');
    const {data} = Papa.parse(table.trim(), {header: true, delimiter: '\t'});
    const found = data.filter(({query, keys}) =>
      firstKeys(query, 3).some(key => keys.split(' ').includes(key)),
    );
    expect(found.length / data.length).toBeGreaterThanOrEqual(0.95);
  },
);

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
