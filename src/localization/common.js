export const counted = (count, one, many = `${one}s`) =>
  `${count} ${count === 1 ? one : many}`;

/** "T4 · 2 guests", leaving out the parts that are empty. */
export const dotted = (...parts) => parts.filter(Boolean).join(' · ');

export const commonText = {
  back: 'Back',
  cancel: 'Cancel',
  close: 'Close',
  confirm: 'Confirm',
  done: 'Done',
  save: 'Save',
  retry: 'Try again',
  loading: 'Loading',
  openMenu: 'Open navigation',
  openMenuFor: count => `Open navigation (${count} to attend to)`,
  search: 'Search',
  clearSearch: 'Clear search',
  choose: 'Choose…',
  noMatches: 'Nothing matches. Try fewer letters.',
  backspace: 'Backspace',
  decimalMark: 'Decimal mark',
  decrease: label => `Decrease ${label}`,
  increase: label => `Increase ${label}`,
  typeValue: (label, value) => `Type ${label}, now ${value}`,
  minutes: count => `${count} min`,
  doneBy: ({staffName, approverName}) =>
    approverName && approverName !== staffName
      ? `${staffName}, approved by ${approverName}`
      : staffName,
  payment: (method, amount, tip) =>
    tip ? `${method} ${amount} + ${tip} tip` : `${method} ${amount}`,
  synced: 'Synced',
  syncing: 'Syncing',
  offline: 'Offline',
  offlineWaiting: count =>
    count === 0
      ? 'Offline – you can keep selling'
      : `Offline – ${counted(count, 'change')} waiting`,
  from: 'From',
  to: 'To',
  otherDates: 'Other dates',
  stillToday: (day, start) =>
    `“Today” is still ${day}: the next business day starts at ${start}.`,
};

export const orderStatusText = {
  open: 'Open',
  sent: 'Sent',
  billing: 'Billing',
  split: 'Split',
  paid: 'Paid',
  voided: 'Voided',
};
