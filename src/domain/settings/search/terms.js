import deburr from 'lodash/deburr.js';
import memoize from 'lodash/memoize.js';
import once from 'lodash/once.js';
import {stemmer} from 'stemmer';
import {
  NEAR_MEANING,
  NOT_OFFERED,
  SAME_MEANING,
  STOP_WORDS,
  SWITCH_WORDS,
  VAGUE_WORDS,
  WEAK_WORDS,
} from './thesaurus.js';

const LONGEST_PHRASE = 3;
const SYMBOLS = {'%': 'percent', $: 'dollar', '€': 'euro', '£': 'pound'};
const stopWords = new Set(STOP_WORDS);

const stem = memoize(word => stemmer(word));

export const isStopWord = word => stopWords.has(word);

/** Lower-case words, without accents, apostrophes or punctuation. */
export const wordsOf = text =>
  deburr(text)
    .toLowerCase()
    .replace(/['’]/g, '')
    .replace(/[%$€£]/g, symbol => ` ${SYMBOLS[symbol]} `)
    .match(/[a-z\d]+/g) ?? [];

const stemPhrase = phrase => wordsOf(phrase).map(stem).join(' ');

const mainTerms = once(
  () =>
    new Map(
      SAME_MEANING.flatMap(row =>
        row.map(phrase => [stemPhrase(phrase), stem(row[0])]),
      ),
    ),
);

/** The longest phrase of the thesaurus that starts at this word. */
function phraseAt(stems, start) {
  let found;
  let phrase = '';
  const end = Math.min(stems.length, start + LONGEST_PHRASE);
  for (let at = start; at < end; at++) {
    phrase = at === start ? stems[at] : `${phrase} ${stems[at]}`;
    const term = mainTerms().get(phrase);
    found = term ? {term, length: at - start + 1} : found;
  }
  return found;
}

/** What words are indexed and looked up by: stems, one for each meaning. */
export function termsOf(words) {
  const stems = words.map(stem);
  const terms = [];
  for (let at = 0; at < words.length;) {
    const phrase = phraseAt(stems, at);
    if (phrase || !isStopWord(words[at])) {
      terms.push(phrase?.term ?? stems[at]);
    }
    at += phrase?.length ?? 1;
  }
  return terms;
}

/** Each term joined to the next, in either order, so that phrases count. */
export const pairsOf = terms =>
  terms.slice(1).map((term, at) => [terms[at], term].sort().join('+'));

/** All the terms as one, so that a query that is a whole phrase counts most. */
export const wholeOf = terms =>
  `=${terms
    .filter(term => !isWeak(term))
    .sort()
    .join('+')}`;

function testFor(words) {
  const terms = once(() => new Set(words.map(stem)));
  return term => terms().has(term);
}

export const isWeak = testFor(WEAK_WORDS);
export const isSwitch = testFor(SWITCH_WORDS);
export const isVague = testFor(VAGUE_WORDS);

const absentPhrases = once(() =>
  NOT_OFFERED.map(phrase => [phrase, ` ${stemPhrase(phrase)} `]),
);

/** What these words ask for that the till does not offer. */
export function notOfferedIn(words) {
  const asked = ` ${words.map(stem).join(' ')} `;
  return absentPhrases()
    .filter(([, stems]) => asked.includes(stems))
    .map(([phrase]) => phrase);
}

const nearTerms = once(
  () =>
    new Map(
      NEAR_MEANING.map(row => row.flatMap(word => termsOf([word]))).map(
        ([term, ...others]) => [term, others],
      ),
    ),
);

export const termsNear = term => nearTerms().get(term) ?? [];

export const thesaurusWords = () =>
  [...SAME_MEANING, ...NEAR_MEANING].flat().flatMap(wordsOf);
