import {useEffect, useState} from 'react';
import {StyleSheet} from 'react-native';
import Row from 'common/Row';
import SearchField from 'common/SearchField';
import {prepareSearch} from 'domain/settings';
import {settingsText} from 'localization/settings';

const AFTER_FIRST_PAINT_MS = 100;

export default function SettingsSearch({clearOn, onSearch, children}) {
  const [text, setText] = useState('');

  useEffect(() => {
    const timer = setTimeout(prepareSearch, AFTER_FIRST_PAINT_MS);
    return () => clearTimeout(timer);
  }, []);

  useEffect(() => setText(''), [clearOn]);

  const type = typed => {
    setText(typed);
    onSearch(typed.trim());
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
