export const METHODS = ['cash', 'card'];

// Few tables, so that parties keep running into each other.
export const TABLES = ['t1', 't2', 't3'];

export const REASON = 'Seeded';

export const upTo = (random, most) =>
  random.int(1, Math.max(1, Math.floor(most)));

export const anyOf = (random, list) =>
  list.length > 0 ? random.pick(list) : undefined;

export const randomPercent = (random, most = 100) =>
  random.chance(50) ? random.int(1, most) : random.int(1, most * 100) / 100;

/** The answer to "Put back in stock". With none, the setting decides. */
export const anyRestock = random => random.pick([true, false, undefined]);
