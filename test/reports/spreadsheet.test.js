import {execFile} from 'node:child_process';
import {mkdtemp, readFile, rm, writeFile} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {pathToFileURL} from 'node:url';
import {promisify} from 'node:util';
import {reportCsv} from '../../src/domain/reports/csv.js';
import {billToPay, CASH_ROUNDING} from '../billToPay.js';
import {reportOn} from './reading.js';

const START_UP_MS = 180_000;
const NAMES = ['Crème brûlée', '牛肉面', '=1+1', 'Fish; "chips", peas'];

let folder;
beforeAll(async () => {
  folder = await mkdtemp(join(tmpdir(), 'pos-spreadsheet-'));
});
afterAll(() => rm(folder, {recursive: true}));

// LibreOffice's filter options: separator, quote, 76 for UTF-8, first line, formats, language.
const IMPORTS = [
  ['comma', '44,34,76,1,,1033'],
  ['semicolon with decimal comma', '59,34,76,1,,1031'],
];
const TABS_WITH_TEXT_QUOTED = '9,34,76,1,,1033,true,true,false';

/** The rows as LibreOffice Calc holds them: text is in quotes, and numbers are bare. */
async function openInCalc({name, text}, options) {
  await writeFile(join(folder, name), text);
  await promisify(execFile)(
    'soffice',
    [
      `-env:UserInstallation=${pathToFileURL(join(folder, 'profile'))}`,
      '--headless',
      `--infilter=CSV:${options}`,
      '--convert-to',
      `csv:Text - txt - csv (StarCalc):${TABS_WITH_TEXT_QUOTED}`,
      '--outdir',
      'read',
      name,
    ],
    {cwd: folder, env: {...process.env, LC_ALL: 'C.UTF-8'}},
  );
  const read = await readFile(join(folder, 'read', name), 'utf8');
  return read.split('\n').map(line => line.trim().split('\t'));
}

function tillAfterService() {
  const {till, pay} = billToPay(123412, {
    ...CASH_ROUNDING,
    'order.openItems': true,
  });
  for (const name of NAMES) {
    const item = {name, priceCents: 250, taxIds: []};
    till.make('line.add', {orderId: 'bill', item});
  }
  pay('cash');
  return till;
}

const asInCalc = cell =>
  typeof cell === 'string'
    ? cell && `"${cell.replace(/^=/, "'=").replaceAll('"', '""')}"`
    : ({money: `${cell.value / 100}`, number: `${cell.value}`}[cell.type] ??
      expect.any(String));

test.each(IMPORTS)(
  'LibreOffice reads the %s style with the screen’s figures',
  async (style, options) => {
    const till = tillAfterService();
    const report = reportOn(till);
    const settings = {...till.settings, 'report.csvStyle': style};
    const sheet = await openInCalc(
      reportCsv(report, settings, till.format),
      options,
    );

    for (const {rows, footer} of report.tables) {
      for (const cells of [...rows, ...footer]) {
        expect(sheet).toContainEqual(cells.map(asInCalc));
      }
    }
    expect(sheet).toContainEqual(['"Rounding"', '', '-0.02']);
    expect(sheet).toContainEqual(['"Set menu"', '1', '1234.12']);
    expect(sheet).toContainEqual(['"Crème brûlée"', '1', '2.5']);
    expect(sheet).toContainEqual([`"'=1+1"`, '1', '2.5']);
  },
  START_UP_MS,
);
