import Papa from 'papaparse';
import {commonText} from '../../localization/common.js';
import {reportText} from '../../localization/reports.js';
import {formatInstant} from '../calendar.js';
import {day} from './tables/cells.js';

const STYLES = {
  comma: {delimiter: ',', decimalMark: '.'},
  'semicolon with decimal comma': {delimiter: ';', decimalMark: ','},
};

// A spreadsheet that reads decimal commas expects semicolons between them.
const styleOf = (settings, {decimalMark}) =>
  STYLES[settings['report.csvStyle']] ??
  Object.values(STYLES).find(style => style.decimalMark === decimalMark);

// What a spreadsheet would run. A negative amount is let through, to stay a number.
const STARTS_A_FORMULA = /^(?!-\d+([.,]\d+)?$)[=+\-@\t\r]/;

const figureWriters = (decimalMark, timeZone, format) => ({
  money: cents => format.typed(cents).replace(format.decimalMark, decimalMark),
  number: value => String(value).replace('.', decimalMark),
  instant: at => formatInstant(at, timeZone, 'YYYY-MM-DD HH:mm'),
  day: String,
  clock: String,
});

const linesOf = ({title, note, columns, rows, footer}) => [
  [],
  note ? [title, note] : [title],
  columns.map(column => column.title),
  ...rows,
  ...footer,
];

/** A report `{from, to, tables, warning?}` as a file to share: its tables one below the other. */
export function reportCsv({from, to, tables, warning}, settings, format) {
  const {delimiter, decimalMark} = styleOf(settings, format);
  const write = figureWriters(decimalMark, settings['region.timeZone'], format);
  // Text is quoted and figures are not.
  const field = cell =>
    typeof cell === 'string'
      ? cell || null
      : {toString: () => write[cell.type](cell.value)};
  const lines = [
    warning ? [reportText.name, warning] : [reportText.name],
    [commonText.from, day(from)],
    [commonText.to, day(to)],
    ...tables.flatMap(linesOf),
  ];
  const text = Papa.unparse(
    lines.map(cells => cells.map(field)),
    {
      delimiter,
      quotes: value => typeof value === 'string',
      escapeFormulae: STARTS_A_FORMULA,
    },
  );
  return {
    name: reportText.fileName(from === to ? from : `${from}_${to}`),
    mimeType: 'text/csv',
    // The mark tells a spreadsheet that this is UTF-8.
    text: Papa.BYTE_ORDER_MARK + text,
  };
}
