import zip from 'lodash/zip.js';
import {spellingsOf} from '../spelling.js';

const SHORT_LATIN = /^[a-z0-9]{1,2}$/;

/** From each word on, the rest of the name with no spaces: "cocacola" is typed for "Coca-Cola". */
const runTogether = spelling =>
  spelling.split(' ').map((_, at, words) => ` ${words.slice(at).join('')}`);

// Each spelling has a line to itself, and each word a space before it.
export const indexMenu = (products, nameOf = product => product.name) =>
  products.map(product => {
    const spellings = spellingsOf(nameOf(product));
    return {
      product,
      words: spellings.map(spelling => `\n ${spelling}`).join(''),
      joined: spellings.flatMap(runTogether).join(''),
    };
  });

// Many scripts put no space between words, and "burger" should find "Cheeseburger". Only one or
// two Latin letters would find too much inside words.
const asSought = term => (SHORT_LATIN.test(term) ? ` ${term}` : term);

/** The products whose name has every typed word, those that start with them first. */
export function searchMenu(index, query) {
  const typed = spellingsOf(query);
  const terms = zip(...typed.map(spelling => spelling.split(' ')));
  const sought = terms.map(spellings => spellings.map(asSought));
  const [starting, atWordStarts, within] = [[], [], []];
  for (const {product, words, joined} of index) {
    const has = (spellings, lead = '') =>
      spellings.some(spelling => words.includes(lead + spelling));
    const hasJoined = spellings =>
      spellings.some(spelling => joined.includes(` ${spelling}`));
    if (!sought.every(term => has(term) || hasJoined(term))) {
      continue;
    }
    if (has(typed, '\n ')) {
      starting.push(product);
    } else if (terms.every(term => has(term, ' '))) {
      atWordStarts.push(product);
    } else {
      within.push(product);
    }
  }
  return [...starting, ...atWordStarts, ...within];
}
