import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import Screen from 'common/Screen';
import ScreenHeader from 'common/ScreenHeader';
import {useTextScale} from 'common/textSize';
import {useLayout} from 'common/useLayout';
import {settingsText} from 'localization/settings';
import {spacing} from 'theme';
import AccessNotice from './AccessNotice';
import EntryList from './EntryList';
import GroupList from './GroupList';
import NoEntries from './NoEntries';
import SettingsSearch from './SettingsSearch';
import {useChangedKeys} from './useChangedKeys';
import {useSettingsView} from './useSettingsView';

const GROUPS_WIDTH = 200;

export default function Settings({route}) {
  const {isPhone} = useLayout();
  const groupsWidth = GROUPS_WIDTH * useTextScale();
  const changedKeys = useChangedKeys();
  const {view, query, entries, show, search} = useSettingsView(route.params);
  const [, setLastChanged] = useState();

  const isBrowsing = !view.group && !query;
  const groups = (
    <GroupList
      current={query ? undefined : view.group}
      changedKeys={changedKeys}
      onShow={show}
    />
  );
  const withoutEntries = isBrowsing ? (
    groups
  ) : (
    <NoEntries query={query} onShow={show} />
  );

  return (
    <Screen style={styles.columns}>
      {isPhone ? null : (
        <View style={{width: groupsWidth}}>
          <View style={styles.title}>
            <ScreenHeader title={settingsText.title} />
          </View>
          {groups}
        </View>
      )}
      <View style={styles.main}>
        {isPhone ? (
          <ScreenHeader
            title={settingsText.title}
            backTitle={settingsText.allGroups}
            onBack={isBrowsing ? undefined : () => show({})}
          />
        ) : null}
        <SettingsSearch clearOn={view} onSearch={search} />
        <AccessNotice />
        {entries.length > 0 ? (
          <EntryList
            entries={entries}
            changedKeys={changedKeys}
            markedKey={query ? undefined : view.key}
            onShow={show}
            onChange={setLastChanged}
          />
        ) : (
          withoutEntries
        )}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  columns: {flexDirection: 'row'},
  title: {paddingLeft: spacing.md},
  main: {flex: 1, gap: spacing.md},
});
