import {useMemo, useState} from 'react';
import {indexMenu, searchMenu} from 'domain/menu/search';

/** Searches a picker's options as the menu is searched. `field` is for the SearchField. */
export function useOptionSearch(options) {
  const [query, setQuery] = useState('');
  const isSearching = query.trim() !== '';
  // These are copies, as the dropdown writes to its items.
  const all = useMemo(
    () => options.map(option => ({...option, name: option.label})),
    [options],
  );
  const index = useMemo(
    () => (isSearching ? indexMenu(all) : null),
    [isSearching, all],
  );
  const found = useMemo(
    () => (index ? searchMenu(index, query) : all),
    [index, query, all],
  );
  return {found, field: {value: query, onChangeText: setQuery}};
}
