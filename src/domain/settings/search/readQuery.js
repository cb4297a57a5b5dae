import difference from 'lodash/difference.js';
import uniq from 'lodash/uniq.js';
import {
  isStopWord,
  isSwitch,
  isWeak,
  pairsOf,
  termsNear,
  termsOf,
  wholeOf,
} from './terms.js';

const WEIGHTS = {guess: 0.8, near: 0.7, weak: 0.5, phrase: 0.5, longer: 0.3};

const weighted = (terms, weight) => terms.map(term => ({term, weight}));

const isFraming = term => isWeak(term) || isSwitch(term);

const termsOfEach = words => words.flatMap(word => termsOf([word]));

/** The likeliest reading of a typed word, and other terms that it may mean. */
function readWord(word, {isLast, isAlone}, speller) {
  // Alone, "to" is more likely the start of "total" than a stop word.
  if (isStopWord(word) && !isAlone) {
    return {words: [word], others: []};
  }
  const completions = speller.completions(word);
  if (speller.knows(word)) {
    const longer = isLast ? termsOfEach(completions) : [];
    return {words: [word], others: weighted(longer, WEIGHTS.longer)};
  }
  const [best = word, ...rest] =
    completions.length > 0 ? completions : speller.corrections(word);
  return {
    isUnknown: best === word && !isStopWord(word) && !/\d/.test(word),
    words: best.split(' '),
    others: weighted(termsOfEach(rest), WEIGHTS.guess),
  };
}

/**
 * Typed words as `ideas`, each a list of weighted terms that may express it, with the
 * `subject` terms that say what is asked about and the `unknown` words that nothing has.
 */
export function readQuery(typed, speller) {
  const isAlone = typed.length === 1;
  const readings = typed.map((word, at) =>
    readWord(word, {isLast: at === typed.length - 1, isAlone}, speller),
  );
  const othersByTerm = new Map(
    readings.map(({words, others}) => [termsOf(words)[0], others]),
  );
  const terms = termsOf(readings.flatMap(({words}) => words));
  const words = uniq(terms).map(term => [
    {term, weight: isFraming(term) ? WEIGHTS.weak : 1},
    ...weighted(
      termsNear(term),
      WEIGHTS.near * (isFraming(term) ? WEIGHTS.weak : 1),
    ),
    ...(othersByTerm.get(term) ?? []),
  ]);
  const phrases = terms.some(term => !isWeak(term))
    ? uniq([...pairsOf(terms), wholeOf(terms)])
    : [];
  const unknown = readings
    .filter(({isUnknown}) => isUnknown)
    .flatMap(({words: [word]}) => word);
  return {
    ideas: [...words, ...phrases.map(term => weighted([term], WEIGHTS.phrase))],
    subject: difference(uniq(terms), termsOfEach(unknown)).filter(
      term => !isFraming(term),
    ),
    terms,
    unknown,
  };
}
