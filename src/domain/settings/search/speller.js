import range from 'lodash/range.js';
import MiniSearch from 'minisearch';
import {isStopWord, termsOf} from './terms.js';

const MOST_GUESSES = 6;
const SHORTEST_FOR_ONE_EDIT = 3;
const SHORTEST_FOR_NEW_START = 6;
const SHORTEST_FOR_TWO_EDITS = 7;
const SHORTEST_HALF = 2;

const letters = word => [...word].sort().join('');

/**
 * Guesses which known words an unfinished or misspelt one stands for. It works
 * on whole words, because a typo spoils a stem and hides a synonym.
 */
export function createSpeller(words) {
  const uses = new Map();
  words
    .filter(word => !isStopWord(word))
    .forEach(word => uses.set(word, (uses.get(word) ?? 0) + 1));
  const terms = new Set([...uses.keys()].flatMap(word => termsOf([word])));
  const index = new MiniSearch({fields: ['id'], tokenize: word => [word]});
  index.addAll([...uses.keys()].map(id => ({id})));

  const find = (word, options) => index.search(word, options).map(({id}) => id);
  const knows = word => termsOf([word]).some(term => terms.has(term));
  const commonest = found =>
    found.sort((a, b) => uses.get(b) - uses.get(a)).slice(0, MOST_GUESSES);

  // Two swapped letters count as two edits, but are one typing mistake.
  const oneSlipAway = word =>
    commonest([
      ...find(word, {fuzzy: 2}).filter(to => letters(to) === letters(word)),
      ...find(word, {fuzzy: 1}),
    ]).filter(to => to[0] === word[0] || word.length >= SHORTEST_FOR_NEW_START);

  const withSpace = word =>
    range(SHORTEST_HALF, word.length - SHORTEST_HALF + 1, 1)
      .map(at => [word.slice(0, at), word.slice(at)])
      .filter(halves => halves.every(knows))
      .map(halves => halves.join(' '));

  const twoSlipsAway = word =>
    word.length >= SHORTEST_FOR_TWO_EDITS
      ? commonest(find(word, {fuzzy: 2}).filter(to => to[0] === word[0]))
      : [];

  function corrections(word) {
    if (word.length < SHORTEST_FOR_ONE_EDIT || /\d/.test(word)) {
      return [];
    }
    return [oneSlipAway, withSpace, twoSlipsAway].reduce(
      (found, guess) => (found.length > 0 ? found : guess(word)),
      [],
    );
  }

  return {
    knows,
    completions: start => commonest(find(start, {prefix: true})),
    corrections,
  };
}
