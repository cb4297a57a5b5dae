import {useEffect, useMemo, useState} from 'react';
import {StyleSheet} from 'react-native';
import debounce from 'lodash/debounce.js';
import SearchField from 'common/controls/SearchField';
import Row from 'common/primitives/Row';
import {prepareSearch} from 'domain/settings';
import {settingsText} from 'localization/settings';

const AFTER_FIRST_PAINT_MS = 100;
const TYPING_PAUSE_MS = 100;

export default function SettingsSearch({clearOn, onSearch, children}) {
  const [text, setText] = useState('');

  useEffect(() => {
    const timer = setTimeout(prepareSearch, AFTER_FIRST_PAINT_MS);
    return () => clearTimeout(timer);
  }, []);

  // Search at once on the first key, and after a quick run of keys only when it ends.
  const search = useMemo(
    () => debounce(onSearch, TYPING_PAUSE_MS, {leading: true}),
    [onSearch],
  );

  useEffect(() => {
    setText('');
    return search.cancel;
  }, [clearOn, search]);

  const type = typed => {
    setText(typed);
    search(typed.trim());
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
