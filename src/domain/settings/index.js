import once from 'lodash/once.js';
import {SETTINGS} from './registry.js';
import {createSearch} from './search/createSearch.js';

export {GROUPS, SETTINGS, settingOf} from './registry.js';

const search = once(() => createSearch(SETTINGS));

export const searchSettings = query => search()(query);
