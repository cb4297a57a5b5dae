import {choice, defineGroup, toggle} from '../define.js';

export const reports = defineGroup('Reports', [
  {
    key: 'report.range',
    label: 'Report shown first',
    help: 'The period that Reports opens on.',
    words: `default date range, default report period, dashboard, daily,
      weekly, monthly, timeframe`,
    ...choice('today', ['today', 'yesterday', 'this week', 'this month']),
  },
  {
    key: 'report.salesWithTax',
    label: 'Show sales with tax',
    help: 'Turn this off to see sales net of tax, with tax in a row of its own.',
    words: `net sales, gross sales, excluding tax, including tax, ex VAT,
      revenue, turnover, takings, figures before tax`,
    ...toggle(true),
  },
  {
    key: 'report.csvStyle',
    label: 'CSV style',
    help: 'Pick the style that your spreadsheet opens in columns.',
    words: `export format, delimiter, separator, Excel, Google Sheets,
      download, all in one column, accountant, bookkeeping, European
      spreadsheet, comma, semicolon, export reports`,
    ...choice('like the number format', [
      'like the number format',
      'comma',
      'semicolon with decimal comma',
    ]),
  },
]);
