import {useCallback, useEffect, useMemo, useState} from 'react';
import groupBy from 'lodash/groupBy.js';
import sortBy from 'lodash/sortBy.js';
import {useLayout} from 'common/hooks/useLayout';
import {answerQuery, SETTINGS} from 'domain/settings';
import {GROUPS, settingOf} from 'domain/settings/registry';

const BEST_MATCHES = 3;

const gathered = entries => Object.values(groupBy(entries, 'group')).flat();

/** Groups the best matches apart from the rest, so that weak ones never push them off the screen. */
function searchResults(query) {
  const {found, unanswered} = answerQuery(query);
  const tiers = [found.slice(0, BEST_MATCHES), found.slice(BEST_MATCHES)];
  return {entries: tiers.flatMap(gathered), unanswered};
}

function settingsIn({group, key, keys}) {
  const settings = SETTINGS.filter(setting =>
    keys ? keys.includes(setting.key) : setting.group === group,
  );
  return sortBy(settings, setting => setting.key !== key);
}

/**
 * What the screen lists: the results of a search, or else a view. That is a `{group}`, a
 * `{key}` at the top of its group, some `{keys}` under a name, or `{}` for the start.
 */
export function useSettingsView(params) {
  const {isPhone} = useLayout();
  const [wanted, setWanted] = useState(params);
  const [query, search] = useState('');

  const show = useCallback(next => {
    setWanted(next);
    search('');
  }, []);
  useEffect(() => show(params), [params, show]);

  const view = useMemo(() => {
    const start = isPhone ? undefined : GROUPS[0].name;
    const group = settingOf(wanted?.key)?.group ?? wanted?.group ?? start;
    return {...wanted, group};
  }, [wanted, isPhone]);
  const results = useMemo(
    () => (query ? searchResults(query) : {entries: settingsIn(view)}),
    [query, view],
  );
  return {view, query, ...results, show, search};
}
