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
  ['cremebrulee', ['Crème brûlée']],
  ['gintonic', ['Gin & tonic']],
  ['eburg', ['Cheeseburger']],
  ['pizza', []],
])('"%s" finds %j', (query, names) => {
  expect(searchMenu(index, query).map(({name}) => name)).toEqual(names);
});

test.each([
  ['قهوة', 'قهوه'],
  ['کباب', 'كباب'],
  ['چای', 'چاي'],
  ['حلوى', 'حلوي'],
  ['أرز', 'ارز'],
  ['شـاي', 'شاي'],
  ['آب\u200cمیوه', 'ابميوه'],
  ['وجبة ٢', 'وجبه 2'],
  ['Käse', 'kaese'],
  ['Käse', 'KASE'],
  ['Grüner Döner', 'gruener doner'],
  ['Weißbier', 'weissbier'],
  ['Smørrebrød', 'smoerrebroed'],
  ['Blåbær', 'blaabaer'],
  ['Đuveč', 'djuvec'],
  ['Işkembe', 'ıskembe'],
  ['İskender', 'iskender'],
  ['Dönər', 'doner'],
  ['Żurek z kiełbasą', 'zurek z kielbasa'],
  ['Свёкла', 'свекла'],
  ["М'ясо", 'мʼясо'],
  ['Γύρος', 'ΓΥΡΟΣ'],
  ['לֶחֶם', 'לחמ'],
  ['צ׳יפס', "צ'יפס"],
  ['ラーメン', 'らーめん'],
  ['ギョーザ', 'ｷﾞｮｰｻﾞ'],
  ['पिज़्ज़ा', 'पिज्जा'],
  ['ก๋วยเตี๋ยว', 'กวยเตียว'],
])('%s and %s find each other', (one, other) => {
  const found = (name, query) =>
    searchMenu(indexMenu([{name: 'Tea'}, {name}]), query);
  expect(found(one, other)).toEqual([{name: one}]);
  expect(found(other, one)).toEqual([{name: other}]);
});

test('two letters stand for one only where the name has that letter', () => {
  expect(searchMenu(indexMenu([{name: 'Shot'}]), 'shoe')).toEqual([]);
});
