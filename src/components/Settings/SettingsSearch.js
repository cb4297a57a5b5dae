import {startTransition, useEffect, useMemo, useState} from 'react';
import {StyleSheet} from 'react-native';
import debounce from 'lodash/debounce.js';
import Row from 'common/Row';
import SearchField from 'common/SearchField';
import {prepareSearch} from 'domain/settings';
import {settingsText} from 'localization/settings';

const TYPING_PAUSE_MS = 30;
const AFTER_FIRST_PAINT_MS = 100;

/** A key press draws only this field. The results follow, and give way to the next key. */
export default function SettingsSearch({clearOn, onSearch, children}) {
  const [text, setText] = useState('');
  const searchSoon = useMemo(
    () =>
      debounce(
        query => startTransition(() => onSearch(query)),
        TYPING_PAUSE_MS,
      ),
    [onSearch],
  );

  useEffect(() => {
    const timer = setTimeout(prepareSearch, AFTER_FIRST_PAINT_MS);
    return () => clearTimeout(timer);
  }, []);

  useEffect(() => {
    setText('');
    return searchSoon.cancel;
  }, [clearOn, searchSoon]);

  const type = typed => {
    setText(typed);
    searchSoon(typed.trim());
  };

  return (
    <Row>
      <SearchField
        label={settingsText.search}
        placeholder={settingsText.searchHint}
        value={text}
        onChangeText={type}
        style={styles.field}
      />
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({field: {flex: 1}});
