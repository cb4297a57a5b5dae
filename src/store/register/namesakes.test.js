import {searchMenu} from 'domain/menu/search';
import {selectRecord} from 'store/records/selectors';
import {openDevice, openOutlet} from '../../../test/device';
import {toggleSoldOut} from './menuSagas';
import {selectMenuIndex} from './menuSelectors';

const product = ['maki', 'temaki'].map(id => ({
  id,
  name: 'Salmon',
  categoryId: id,
}));
const category = [
  {id: 'maki', name: 'Maki', sort: 2},
  {id: 'temaki', name: 'Hand rolls', sort: 3},
];
const sushiBar = async () =>
  openDevice(await openOutlet({records: {category, product}}));

test('a dish is found by all that its tile says', async () => {
  const index = (await sushiBar()).select(selectMenuIndex);
  const found = query => searchMenu(index, query).map(({id}) => id);
  expect(found('salmon')).toEqual(['maki', 'temaki']);
  expect(found('salmon maki')).toEqual(['maki']);
});

test('the till says which of two namesakes it marks as sold out', async () => {
  const till = await sushiBar();
  till.run(toggleSoldOut, till.select(selectRecord, 'product', 'maki'));
  expect((await till.answer(undefined)).title).toBe(
    'Mark Salmon (Maki) sold out?',
  );
});
