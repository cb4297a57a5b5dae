import {createSelector} from '@reduxjs/toolkit';
import {sampleRemovalWrites} from 'domain/catalogue/sampleMenu';
import {CATALOGUE_SCHEMAS} from 'domain/catalogue/schemas';
import {selectList} from 'store/records/selectors';

const KINDS = Object.keys(CATALOGUE_SCHEMAS);

/** `list(kind)`, as the catalogue's rules take it. It changes only when the catalogue does. */
export const selectLists = createSelector(
  KINDS.map(kind => state => selectList(state, kind)),
  (...lists) =>
    kind =>
      lists[KINDS.indexOf(kind)],
);

export const selectHasSamples = createSelector([selectLists], list =>
  sampleRemovalWrites(list).some(([, records]) => records.length > 0),
);
