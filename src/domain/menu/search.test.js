import {indexMenu, searchMenu} from './search.js';

const NAMES = [
  'Cheeseburger',
  'Veggie burger',
  'Burger',
  'Crème brûlée',
  'Smørrebrød',
  "Shepherd's pie",
  'Phở đặc biệt',
  'Gin & tonic',
  '牛肉面',
  'ผัดไทย',
  'Σουβλάκι',
  'Борщ',
  'شَاوَرْمَا',
  '김치찌개',
];
const index = indexMenu(NAMES.map(name => ({name})));

test.each([
  ['  CREME bru', ['Crème brûlée']],
  ['brûlée crème', ['Crème brûlée']],
  ['burger', ['Burger', 'Veggie burger', 'Cheeseburger']],
  ['bu', ['Burger', 'Veggie burger']],
  ['smorre', ['Smørrebrød']],
  ['shepherd’s', ["Shepherd's pie"]],
  ['shepherds', ["Shepherd's pie"]],
  ['pho dac', ['Phở đặc biệt']],
  ['gin&t', ['Gin & tonic']],
  ['面', ['牛肉面']],
  ['ไทย', ['ผัดไทย']],
  ['ΣΟΥΒΛΑΚΙ', ['Σουβλάκι']],
  ['бор', ['Борщ']],
  ['شاورما', ['شَاوَرْمَا']],
  ['찌개', ['김치찌개']],
  ['pizza', []],
])('"%s" finds %j', (query, names) => {
  expect(searchMenu(index, query).map(({name}) => name)).toEqual(names);
});
