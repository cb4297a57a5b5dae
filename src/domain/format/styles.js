/** Keeps an amount and its sign on one line. */
export const NO_BREAK_SPACE = '\u00a0';

const THOUSANDS = /\B(?=(\d{3})+$)/g;
const LAKHS = /\B(?=(\d{2})*\d{3}$)/g;

/** Each style is named by its own example. */
export const NUMBER_STYLES = {
  '1,234.50': {groupMark: ',', decimalMark: '.', groups: THOUSANDS},
  '1.234,50': {groupMark: '.', decimalMark: ',', groups: THOUSANDS},
  '1 234,50': {groupMark: NO_BREAK_SPACE, decimalMark: ',', groups: THOUSANDS},
  "1'234.50": {groupMark: "'", decimalMark: '.', groups: THOUSANDS},
  '1,23,450.00': {groupMark: ',', decimalMark: '.', groups: LAKHS},
};

export const DATE_PATTERNS = {
  '31/12/2027': 'DD/MM/YYYY',
  '12/31/2027': 'MM/DD/YYYY',
  '2027-12-31': 'YYYY-MM-DD',
  '31.12.2027': 'DD.MM.YYYY',
};

/** What holds until setup has read the device's own region. */
export const NEUTRAL_REGION = {
  'region.timeZone': 'UTC',
  'region.dateFormat': '31/12/2027',
  'region.clock24': true,
  'region.numberFormat': '1,234.50',
  'region.signPosition': 'before',
};
