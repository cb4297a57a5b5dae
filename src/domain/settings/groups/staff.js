import {
  choice,
  defineGroup,
  number,
  onDeviceByManager,
  toggle,
} from '../define.js';

export const staff = defineGroup('Staff and security', [
  {
    key: 'staff.lockAfter',
    label: 'Lock when idle for',
    help: 'This device returns to the PIN screen when nobody has touched it for this long.',
    words: `auto lock, automatic logout, timeout, inactivity, screen lock,
      session, sleep, screensaver, unattended, keeps logging me out, stay
      logged in, keeps asking for PIN, locks too quickly, back to the PIN
      screen, idle, switch user`,
    ...number(5, {min: 0, max: 120, unit: 'minutes', zeroMeans: 'never'}),
    ...onDeviceByManager,
  },
  {
    key: 'staff.wrongPins',
    label: 'Wrong PINs before a lock',
    help: 'How many wrong PINs in a row lock a member of staff out.',
    words: `failed attempts, PIN tries, incorrect PIN, retries, guesses,
      lockout threshold, maximum login attempts`,
    ...number(5, {min: 3, max: 10}),
  },
  {
    key: 'staff.lockMinutes',
    label: 'Length of a PIN lock',
    help: 'How long someone stays locked out after too many wrong PINs.',
    words: `lockout duration, lockout time, wait time, cooldown, blocked,
      locked out how long, unlock`,
    ...number(5, {min: 1, max: 60, unit: 'minutes'}),
  },
  {
    key: 'staff.pinLength',
    label: 'Shortest PIN',
    help: 'The fewest digits that a new or changed PIN may have.',
    words: `PIN length, minimum digits, four digit, six digit, longer PIN,
      stronger PIN, access code`,
    ...number(4, {min: 4, max: 6, unit: 'digits'}),
  },
  {
    key: 'staff.shuffleKeypad',
    label: 'Shuffle the PIN keypad',
    help: 'The digits change places each time, so that a PIN is harder to watch.',
    words: `scramble, randomise, random number pad, mix up keys, PIN pad,
      shoulder surfing, peeking, stealing PINs, others can see my PIN, PIN
      privacy`,
    ...toggle(false),
    ...onDeviceByManager,
  },
  {
    key: 'staff.ownTablesOnly',
    label: 'Waiters open only their own tables',
    help: 'Opening another waiter’s table needs a manager’s PIN.',
    words: `table ownership, lock table to waiter, other people's orders,
      someone else's table, restrict access, private checks, colleagues,
      permission`,
    ...toggle(false),
    needs: ['floor.enabled'],
  },
  {
    key: 'staff.voidSent',
    label: 'Voiding a sent item',
    help: 'Who may void an item that the kitchen already has.',
    words: `void permission, void approval, manager PIN to cancel, delete
      after sending, remove fired items, who can void, theft, stop staff
      deleting items, cashiers can void`,
    ...choice('manager', ['manager', 'anyone']),
    needs: ['kitchen.enabled'],
  },
  {
    key: 'staff.moveTables',
    label: 'Moving and merging tables',
    help: 'Who may move an order to another table, or merge two tables.',
    words: `transfer table, transfer check, change table, swap, join tables,
      combine checks, permission, approval, who can move`,
    ...choice('anyone', ['manager', 'anyone']),
    needs: ['floor.enabled'],
  },
  {
    key: 'staff.refund',
    label: 'Giving refunds',
    help: 'Who may give money back on a paid bill.',
    words: `refund permission, refund approval, manager PIN for returns, who
      can refund, cashier refunds, restrict`,
    ...choice('manager', ['manager', 'anyone']),
    needs: ['refund.enabled'],
  },
  {
    key: 'staff.reprint',
    label: 'Reprinting receipts',
    help: 'Who may print another copy of a receipt.',
    words: `reprint permission, duplicate receipt, print again, copy of an old
      receipt, approval, who can reprint`,
    ...choice('anyone', ['manager', 'anyone']),
  },
  {
    key: 'staff.markSoldOut',
    label: 'Marking products sold out',
    help: 'Who may mark a product as sold out from the Register.',
    words: `86 an item, who can 86, out of stock, unavailable, item
      availability, ran out, snooze, permission, approval`,
    ...choice('anyone', ['manager', 'anyone']),
  },
  {
    key: 'staff.history',
    label: 'Bills that cashiers can see',
    help: 'Which past bills a cashier can look through.',
    words: `order history, sales history, past transactions, previous
      receipts, closed checks, old bills, view all receipts, hide sales from
      staff, access, permission, who can see, yesterday's bills, bill history`,
    ...choice('today', ['none', 'their own today', 'today', 'all']),
  },
]);
