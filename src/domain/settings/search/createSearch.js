import intersection from 'lodash/intersection.js';
import uniq from 'lodash/uniq.js';
import MiniSearch from 'minisearch';
import {readQuery} from './readQuery.js';
import {createSpeller} from './speller.js';
import {
  isSwitch,
  isVague,
  isWeak,
  notOfferedIn,
  pairsOf,
  termsOf,
  thesaurusWords,
  wholeOf,
  wordsOf,
} from './terms.js';

const LONGEST_QUERY = 200;
const FIELD_BOOSTS = {
  label: 2,
  words: 1.5,
  help: 0.6,
  group: 0.8,
  phrases: 0.8,
};
// A low `b`, so that an entry loses little by having many other words.
const BM25 = {k: 1.2, b: 0.4, d: 0.5};
// What an entry gains if one of its names is all that the query is about.
const NAME_BONUS = 0.3;
// What a switch gains if the query asks for something to be there or not.
const SWITCH_BONUS = 0.15;
const MOST_RESULTS = 20;

/** Results that score less than this share of the best one are noise. */
const leastShareAt = place => (place < 5 ? 0.3 : 0.45);

/** Each field of an entry, as phrases that are split into words. */
const readEntry = ({label, words, help, group = ''}) => ({
  label: [wordsOf(label)],
  words: words.split(/,\s/).map(wordsOf),
  help: [wordsOf(help)],
  group: [wordsOf(group)],
});

function toDocument(fields, id) {
  const label = fields.label.flatMap(termsOf);
  const words = fields.words.map(termsOf);
  return {
    id,
    label: [...label, wholeOf(label)],
    words: words.flat(),
    help: fields.help.flatMap(termsOf),
    group: fields.group.flatMap(termsOf),
    phrases: uniq([
      ...[label, ...words].flatMap(pairsOf),
      ...words.map(wholeOf),
    ]),
  };
}

/** An entry is scored by the best of an idea's terms, never by several. */
function scoreIdea(index, idea) {
  const scores = new Map();
  for (const {term, weight} of idea) {
    for (const {id, score} of index.search(term)) {
      scores.set(id, Math.max(scores.get(id) ?? 0, Math.sqrt(score) * weight));
    }
  }
  return scores;
}

/** How many words of the query's subject make up one whole name of an entry. */
const wordsNaming = (names, {terms, subject}) =>
  Math.max(
    0,
    ...names
      .filter(name => name.every(term => terms.includes(term)))
      .map(name => intersection(name, subject).length),
  );

function bonusOf({names, isToggle}, asked) {
  const share = wordsNaming(names, asked) / (asked.subject.length || 1);
  const isSwitched = isToggle && asked.terms.some(isSwitch);
  return NAME_BONUS * share ** 2 + (isSwitched ? SWITCH_BONUS : 0);
}

/**
 * Adds up the square root of each idea's score, so that an entry that answers
 * most of a question beats one that repeats a single word of it.
 */
function rank(index, asked, traits) {
  const totals = new Map();
  for (const idea of asked.ideas) {
    scoreIdea(index, idea).forEach((score, id) =>
      totals.set(id, (totals.get(id) ?? 0) + score),
    );
  }
  return [...totals]
    .map(([id, score]) => ({
      id,
      score: score * (1 + bonusOf(traits[id], asked)),
    }))
    .sort((a, b) => b.score - a.score || a.id - b.id);
}

/**
 * Builds `search(query)` over entries of `{label, help, words, group}`. It gives
 * those `found`, best first, and any word that matters but is `unanswered` by them.
 */
export function createSearch(entries) {
  const texts = entries.map(readEntry);
  const index = new MiniSearch({
    fields: Object.keys(FIELD_BOOSTS),
    // Fields are arrays of finished terms, which arrive joined by commas.
    tokenize: terms => terms.split(','),
    searchOptions: {boost: FIELD_BOOSTS, bm25: BM25},
  });
  index.addAll(texts.map(toDocument));
  const speller = createSpeller([
    ...texts.flatMap(fields => Object.values(fields).flat(2)),
    ...thesaurusWords(),
  ]);
  const traits = texts.map(({label, words}, id) => ({
    names: [...label, ...words].map(name =>
      termsOf(name).filter(term => !isWeak(term)),
    ),
    isToggle: entries[id].type === 'toggle',
  }));
  const entryByLabel = new Map(
    texts.map(({label}, id) => [label[0].join(' '), entries[id]]),
  );

  return query => {
    const typed = wordsOf(String(query ?? '').slice(0, LONGEST_QUERY));
    const asked = readQuery(typed, speller);
    const {unknown, subject} = asked;
    const notOffered = notOfferedIn(typed);
    const ranked = rank(index, asked, traits);
    const isBesideThePoint =
      notOffered.length > 0
        ? !ranked.some(({id}) => wordsNaming(traits[id].names, asked) > 1)
        : unknown.length > 0 && subject.every(isVague);
    const best = (isBesideThePoint ? [] : ranked)
      .filter(
        ({score}, place) => score >= ranked[0].score * leastShareAt(place),
      )
      .map(({id}) => entries[id]);
    const named = entryByLabel.get(typed.join(' '));
    return {
      found: uniq(named ? [named, ...best] : best).slice(0, MOST_RESULTS),
      unanswered:
        notOffered[0] ??
        (unknown.length >= subject.length ? unknown[0] : undefined),
    };
  };
}
