import once from 'lodash/once.js';
import {ADMIN_SECTIONS} from './adminSections.js';
import {SETTINGS} from './registry.js';
import {createSearch} from './search/createSearch.js';

export {SETTINGS};

/** Builds the index, once. A screen can call this ahead of the first key press. */
export const prepareSearch = once(() =>
  createSearch([...SETTINGS, ...ADMIN_SECTIONS]),
);

/** `{found, unanswered}`, among the settings and the forms of Manage. */
export const answerQuery = query => prepareSearch()(query);

export const searchSettingsAndAdmin = query => answerQuery(query).found;

export const searchSettings = query =>
  searchSettingsAndAdmin(query).filter(entry => !entry.section);
