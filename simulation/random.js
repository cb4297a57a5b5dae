import sumBy from 'lodash/sumBy.js';
import {uniformFloat64} from 'pure-rand/distribution/uniformFloat64';
import {uniformInt} from 'pure-rand/distribution/uniformInt';
import {mersenne} from 'pure-rand/generator/mersenne';

export function seededRandom(seed) {
  const generator = mersenne(seed);
  const int = (least, most) => uniformInt(generator, least, most);
  return {
    int,
    chance: share => uniformFloat64(generator) < share,
    pick: items => items[int(0, Math.max(items.length - 1, 0))],

    /** From `{name: [weight, value]}`, a `[name, value]`. */
    weighted(table) {
      const entries = Object.entries(table);
      let left = int(
        1,
        sumBy(entries, ([, [weight]]) => weight),
      );
      const [name, [, value]] = entries.find(
        ([, [weight]]) => (left -= weight) <= 0,
      );
      return [name, value];
    },
  };
}
