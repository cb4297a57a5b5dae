import {fingerOn} from './finger.js';
import {installWitness} from './witness.js';

const GAPS_MS = [100, 330, 600];

// These are meant to count at every tap.
const REPEATS = /› (Digit|Backspace|Decimal mark|(In|De)crease .*|Dish)$/;

// Tapped last, so that the rest of their sight is done first.
const LEAVES =
  /› (backdrop|Close.*|Cancel|Back.*|Order|Done|Next|Skip|Finish|Discard|Delete|Sign out.*|Open navigation.*|All groups|Lock the till.*)$/;
const WAYS_OUT = [
  'Discard',
  'Close',
  'backdrop',
  'Back',
  'Order',
  'All groups',
];
const MOST_STEPS = 8;

/**
 * Taps each button that can be reached from `begin()`, on the screens that `owns`, and then
 * again at each gap. `begin` gives a new outlet's page, for when there is no way back.
 */
export async function crawl({begin, owns}) {
  // For each button, the buttons that led to it.
  const ways = new Map();
  const tapped = new Set();
  const lost = new Set();
  const faults = [];
  let page, finger, sight, isFresh;

  const ask = (name, arg) =>
    page.evaluate(([n, a]) => window.witness[n](a), [name, arg]);

  async function lookAround(way) {
    sight = await ask('settle');
    for (const key of owns(sight.screen) ? sight.keys : []) {
      ways.set(key, ways.get(key) ?? way);
    }
  }

  async function startAfresh() {
    await page?.context().close();
    page = await begin();
    await page.evaluate(installWitness);
    finger = await fingerOn(page);
    isFresh = true;
    await lookAround([]);
  }

  async function tap(key) {
    const found = await ask('aim', key);
    const point = found && {...found, isByMouse: tapped.size % 2 === 1};
    if (point) {
      await finger.tap(point);
    }
    await lookAround([...(ways.get(key) ?? []), key]);
    return point;
  }

  async function tapTwice(key) {
    const point = await tap(key);
    (point ? tapped : lost).add(key);
    isFresh = false;
    if (
      !point ||
      (REPEATS.test(key) && (await ask('findsSameButton', point)))
    ) {
      return;
    }
    for (const gap of GAPS_MS) {
      await finger.tapAgain(point, gap);
      const effects = await ask('effects');
      if (effects.length > 0) {
        faults.push(`${key}: a second tap at ${gap} ms ${effects.join(', ')}`);
        break;
      }
    }
    await lookAround([...ways.get(key), key]);
  }

  const isWaiting = key => ways.has(key) && !tapped.has(key) && !lost.has(key);
  const waiting = () => [...ways.keys()].filter(isWaiting);
  const inSight = key => sight.keys.includes(key);

  function nextInSight() {
    const keys = sight.keys.filter(isWaiting);
    return keys.find(key => !LEAVES.test(key)) ?? keys[0];
  }

  const wayOut = () =>
    WAYS_OUT.map(name =>
      sight.keys.find(key => key.endsWith(`› ${name}`)),
    ).find(Boolean);

  async function walkTo(goal) {
    const way = ways.get(goal);
    const walked = new Set();
    for (let steps = 0; steps < way.length + MOST_STEPS; steps += 1) {
      const step = way.findLast(key => inSight(key) && !walked.has(key));
      if (nextInSight() || !(step ?? wayOut())) {
        break;
      }
      walked.add(step);
      await tap(step ?? wayOut());
    }
  }

  await startAfresh();
  while (waiting().length > 0) {
    const goal = waiting().at(-1);
    await walkTo(goal);
    if (nextInSight()) {
      await tapTwice(nextInSight());
    } else if (isFresh) {
      // It was there only after some mix of earlier taps, as were those that came with it.
      waiting()
        .filter(key => ways.get(key) === ways.get(goal))
        .forEach(key => lost.add(key));
      isFresh = false;
    } else {
      await startAfresh();
    }
  }
  return {faults, tapped: [...tapped], lost: [...lost]};
}
