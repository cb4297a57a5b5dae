import deburr from 'lodash/deburr.js';
import uniq from 'lodash/uniq.js';

// Marks that people leave out: accents, Hebrew and Arabic vowels, the Arabic stretch, the dot
// under Indian letters, Thai tones, joiners and direction marks, and apostrophes.
const IGNORED =
  /[\u0300-\u036f]|[\u0591-\u05bd]|[\u05bf-\u05c7]|[\u064b-\u065f]|\u0670|\u0640|\u093c|\u09bc|\u0a3c|[\u0e48-\u0e4b]|[\u200c-\u200f]|['’‘ʼʻ`׳״]/g;
const BETWEEN_WORDS = /[\s!-/:-@[-`{-~–—“”„«»־،؛؟、。・「」]+/g;
const KATAKANA = /[\u30a1-\u30f6]/g;
const KATAKANA_TO_HIRAGANA = 0x60;

// Arabic, Persian and Thai, whose runs start at a multiple of 16; then Devanagari and Bengali.
const DIGITS = /[\u0660-\u0669\u06f0-\u06f9\u0e50-\u0e59]/g;
const INDIAN_DIGITS = /[\u0966-\u096f\u09e6-\u09ef]/g;

// Each group is read as its first letter: people type the others for it, by habit or keyboard.
const ALIKE = [
  ...['اٱ', 'هةہھەۃ', 'يىیےې', 'كکڪ'],
  ...['כך', 'מם', 'נן', 'פף', 'צץ'],
  ...['σς', 'гґ', 'иі', 'еє', 'eə', 'ंँ'],
  ...['あぁ', 'いぃ', 'うぅ', 'えぇ', 'おぉ', 'つっ', 'やゃ', 'ゆゅ', 'よょ'],
];
const LEADERS = Object.fromEntries(
  ALIKE.flatMap(([leader, ...others]) => others.map(each => [each, leader])),
);
const ANY_ALIKE = new RegExp(Object.keys(LEADERS).join('|'), 'g');

// On a keyboard that lacks these, people either drop the mark or write two letters.
const TWO_LETTERS = {ä: 'ae', ö: 'oe', ü: 'ue', ø: 'oe', å: 'aa', đ: 'dj'};
const ANY_TWO_LETTERS = /[äöüøåđ]/g;

const fold = text =>
  deburr(text.normalize('NFKD').toLowerCase().replace(IGNORED, ''))
    .replace(KATAKANA, kana =>
      String.fromCharCode(kana.charCodeAt(0) - KATAKANA_TO_HIRAGANA),
    )
    .replace(ANY_ALIKE, letter => LEADERS[letter])
    .replace(DIGITS, digit => digit.charCodeAt(0) % 16)
    .replace(INDIAN_DIGITS, digit => (digit.charCodeAt(0) % 16) - 6)
    .replace(BETWEEN_WORDS, ' ')
    .trim();

/** The one or two plain ways to type a text: words of bare small letters, a space apart. */
export function spellingsOf(text) {
  const spelledOut = text
    .normalize('NFC')
    .toLowerCase()
    .replace(ANY_TWO_LETTERS, letter => TWO_LETTERS[letter]);
  return uniq([text.toLowerCase(), spelledOut]).map(fold);
}
