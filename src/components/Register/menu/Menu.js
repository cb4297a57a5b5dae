import {useCallback, useMemo, useState} from 'react';
import {useSelector} from 'react-redux';
import {useFocusEffect} from '@react-navigation/native';
import ChipRow from 'common/controls/ChipRow';
import {ALL, productsIn} from 'domain/menu/listing';
import {searchMenu} from 'domain/menu/search';
import {registerText} from 'localization/register';
import {useFlow, useSetting} from 'store/hooks';
import {findPopular} from 'store/register/menuSagas';
import {
  selectHiddenIds,
  selectMenu,
  selectMenuIndex,
  selectMenuTabs,
  selectPopularIds,
} from 'store/register/menuSelectors';
import EmptyMenu from './EmptyMenu';
import ProductGrid from './ProductGrid';

function useProducts(categoryId, query) {
  const menu = useSelector(selectMenu);
  const index = useSelector(selectMenuIndex);
  const popularIds = useSelector(selectPopularIds);
  const hiddenIds = useSelector(selectHiddenIds);
  // A search finds hidden products too, or one that is sold out could never be put back on sale.
  return useMemo(
    () =>
      query
        ? searchMenu(index, query)
        : productsIn(menu, categoryId, popularIds).filter(
            ({id}) => !hiddenIds.includes(id),
          ),
    [menu, index, popularIds, hiddenIds, categoryId, query],
  );
}

/** Category chips over the products. It ends a search by `onQuery(null)`. */
export default function Menu({query, onQuery}) {
  const run = useFlow();
  const tabs = useSelector(selectMenuTabs);
  const isEmpty = useSelector(state => selectMenu(state).length === 0);
  const startId = useSetting('menu.startCategory');
  // A reset also remounts the chips, which scrolls them back to the first.
  const [choice, setChoice] = useState({resets: 0});
  const categoryId =
    [choice.id, startId].find(id => tabs.some(tab => tab.value === id)) ?? ALL;
  const typed = query?.trim() ?? '';
  const products = useProducts(categoryId, typed);

  useFocusEffect(
    useCallback(() => {
      run(findPopular);
      return () => {
        setChoice(old => (old.id ? {resets: old.resets + 1} : old));
        onQuery(null);
      };
    }, [run, onQuery]),
  );

  const choose = useCallback(
    id => {
      setChoice(old => ({...old, id}));
      onQuery(null);
    },
    [onQuery],
  );

  return isEmpty ? (
    <EmptyMenu />
  ) : (
    <>
      <ChipRow
        key={choice.resets}
        label={registerText.categories}
        options={tabs}
        value={typed ? null : categoryId}
        onChange={choose}
      />
      <ProductGrid
        products={products}
        listKey={typed || categoryId}
        isSearch={Boolean(typed)}
      />
    </>
  );
}
