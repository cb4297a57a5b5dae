import {uniformInt} from 'pure-rand/distribution/uniformInt';
import {mersenne} from 'pure-rand/generator/mersenne';

/** Random choices that are the same for the same seed. */
export function createRandom(seed) {
  const generator = mersenne(seed);
  const int = (min, max) => uniformInt(generator, min, max);
  const chance = pct => int(1, 100) <= pct;
  return {
    int,
    chance,
    pick: list => list[int(0, list.length - 1)],
    some: (list, pct = 50) => list.filter(() => chance(pct)),
  };
}
