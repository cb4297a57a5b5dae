import {choice, defineGroup, toggle} from '../define.js';

export const reports = defineGroup('Reports', [
  {
    key: 'report.range',
    label: 'Report shown first',
    help: 'Reports opens on it.',
    words: `report shown first`,
    ...choice('today', ['today', 'yesterday', 'this week', 'this month']),
  },
  {
    key: 'report.salesWithTax',
    label: 'Show sales with tax',
    help: 'Off, breakdowns are net and tax is its own row.',
    words: `show sales with tax`,
    ...toggle(true),
  },
  {
    key: 'report.csvStyle',
    label: 'CSV style',
    help: 'So that the local spreadsheet opens it in columns.',
    words: `csv style`,
    ...choice('comma', ['comma', 'semicolon with decimal comma']),
  },
]);
