import {createSelector, createStructuredSelector} from '@reduxjs/toolkit';
import mapValues from 'lodash/mapValues';
import {CATALOGUE_SCHEMAS} from 'domain/catalogue/schemas';
import {selectList} from 'store/records/selectors';

const selectListsByKind = createStructuredSelector(
  mapValues(CATALOGUE_SCHEMAS, (_, kind) => state => selectList(state, kind)),
);

/** `list(kind)`, as the catalogue's rules take it. It changes only when the catalogue does. */
export const selectLists = createSelector(
  [selectListsByKind],
  byKind => kind => byKind[kind],
);
