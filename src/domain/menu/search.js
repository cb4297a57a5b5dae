import deburr from 'lodash/deburr.js';

// Accents of Latin, Greek and Cyrillic letters, Hebrew and Arabic vowel marks, and apostrophes.
const IGNORED = /[\u0300-\u036f]|[\u0591-\u05c7]|[\u064b-\u065f]|['’]/g;
const BETWEEN_WORDS = /[\s!-/:-@[-`{-~–—“”«»]+/g;
const SHORT_LATIN = /^[a-z0-9]{1,2}$/;

const fold = text =>
  deburr(text.normalize('NFKD').toLowerCase().replace(IGNORED, ''))
    .replace(/ς/g, 'σ')
    .replace(BETWEEN_WORDS, ' ')
    .trim();

export const indexMenu = products =>
  products.map(product => ({product, words: ` ${fold(product.name)}`}));

// Many scripts put no space between words, and "burger" should find "Cheeseburger". Only one or
// two Latin letters would find too much inside words.
const asSought = term => (SHORT_LATIN.test(term) ? ` ${term}` : term);

/** The products whose name has every typed word, those that start with them first. */
export function searchMenu(index, query) {
  const typed = fold(query);
  const terms = typed.split(' ');
  const sought = terms.map(asSought);
  const [starting, atWordStarts, within] = [[], [], []];
  for (const {product, words} of index) {
    if (!sought.every(term => words.includes(term))) {
      continue;
    }
    if (words.startsWith(` ${typed}`)) {
      starting.push(product);
    } else if (terms.every(term => words.includes(` ${term}`))) {
      atWordStarts.push(product);
    } else {
      within.push(product);
    }
  }
  return [...starting, ...atWordStarts, ...within];
}
