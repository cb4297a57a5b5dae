import sumBy from 'lodash/sumBy.js';

/** From `{name: [weight, value]}`, a random `[name, value]`. */
export function pickWeighted(random, table) {
  const entries = Object.entries(table);
  let left = random.int(
    1,
    sumBy(entries, ([, [weight]]) => weight),
  );
  const [name, [, value]] = entries.find(
    ([, [weight]]) => (left -= weight) <= 0,
  );
  return [name, value];
}
