export {historyLimits} from './access.js';
export {
  BILL_STATUSES,
  NO_TABLE,
  billFacts,
  billTime,
  matchesBillFilter,
} from './filter.js';
export {listBills} from './list.js';
export {keysOfSearch} from './searchKeys.js';
