import {
  choice,
  defineGroup,
  number,
  onDevice,
  recordChoice,
  toggle,
} from '../define.js';

export const floor = defineGroup('Tables and floor', [
  {
    key: 'floor.enabled',
    label: 'Use tables',
    help: 'Turn this off for counter service, where each sale starts at the Register.',
    words: `table service, table management, floor plan, table map, counter
      service, quick service, QSR, fast food, café mode, coffee shop, food
      truck, bakery, kiosk, bar mode, no tables, no seating, full service,
      dine-in, tables, takeaway only, skip the floor screen, straight to the
      register, order at the counter`,
    ...toggle(true),
  },
  {
    key: 'floor.guestCount',
    label: 'Require guest count',
    help: 'Whether opening a table asks how many guests there are.',
    words: `covers prompt, ask number of guests, party size, headcount, pax,
      how many people, skip the guest popup, track covers`,
    ...choice('required', ['required', 'optional', 'never']),
    needs: ['floor.enabled'],
  },
  {
    key: 'floor.defaultGuests',
    label: 'Usual number of guests',
    help: 'Suggested when a table opens, and used if the question is skipped.',
    words: `default covers, default guest count, default party size, typical
      number of people, pax, prefilled`,
    ...number(2, {min: 1, max: 99}),
    needs: ['floor.enabled'],
  },
  {
    key: 'floor.warnOverSeats',
    label: 'Warn when guests outnumber seats',
    help: 'Asks before seating more guests than a table has seats.',
    words: `table capacity, over capacity, too many people, not enough chairs,
      table too small, overbooked, overcrowded, maximum occupancy`,
    ...toggle(false),
    needs: ['floor.enabled'],
  },
  {
    key: 'floor.showTotal',
    label: 'Show totals on tables',
    help: 'Each occupied table shows what is still to pay.',
    words: `running total, amount on floor plan, table balance, spend so far,
      how much a table owes, hide money on the floor`,
    ...toggle(true),
    needs: ['floor.enabled'],
  },
  {
    key: 'floor.showMinutes',
    label: 'Show minutes open',
    help: 'Each occupied table shows how long it has been open.',
    words: `table timer, elapsed time, time seated, how long guests have been
      sitting, duration, dwell time, turn time`,
    ...toggle(true),
    needs: ['floor.enabled'],
  },
  {
    key: 'floor.showWaiter',
    label: 'Show the waiter on tables',
    help: 'Each occupied table shows who is serving it.',
    words: `waiter name on floor plan, whose table, table owner, assigned
      server, who is serving, initials`,
    ...toggle(true),
    needs: ['floor.enabled'],
  },
  {
    key: 'floor.lateMinutes',
    label: 'Highlight tables open longer than',
    help: 'A table’s timer turns red once it has been open this long.',
    words: `overdue table, late table alert, sitting too long, time limit,
      turn time warning, slow table, idle table, campers, lingering, table
      colour, waiting too long, table turns red, over an hour`,
    ...number(90, {min: 0, max: 600, unit: 'minutes', zeroMeans: 'never'}),
    needs: ['floor.enabled'],
  },
  {
    key: 'floor.flagUnsent',
    label: 'Mark tables with unsent items',
    help: 'A table shows a badge while it has items that the kitchen has not been sent.',
    words: `unsent badge, not sent indicator, unfired items, pending items,
      forgot to send, flag, dot, icon on table, reminder`,
    ...toggle(true),
    needs: ['kitchen.enabled'],
  },
  {
    key: 'floor.tileSize',
    label: 'Table tile size',
    help: 'Smaller tiles fit more tables on the Floor at once.',
    words: `bigger tables, smaller tables, zoom floor plan, table buttons,
      table icons, fit all tables on screen, density, compact`,
    ...choice('medium', ['small', 'medium', 'large']),
    ...onDevice,
    needs: ['floor.enabled'],
  },
  {
    key: 'floor.startArea',
    label: 'Area shown first',
    help: 'The part of the restaurant that the Floor opens on.',
    words: `default area, default section, starting room, zone, default floor
      plan, patio, terrace, garden, upstairs, outside, dining room`,
    ...recordChoice('area', ['all']),
    ...onDevice,
    needs: ['floor.enabled'],
  },
]);
