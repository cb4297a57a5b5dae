import {useState} from 'react';
import {StyleSheet} from 'react-native';
import Banner from 'common/display/Banner';
import {useLayout} from 'common/hooks/useLayout';
import Screen from 'common/layout/Screen';
import Box from 'common/primitives/Box';
import {useTextScale} from 'common/primitives/textSize';
import {settingsText} from 'localization/settings';
import {spacing} from 'theme';
import ScreenHeader from 'widgets/page/ScreenHeader';
import AccessNotice from './AccessNotice';
import EntryList from './EntryList';
import GroupList from './GroupList';
import NoEntries from './NoEntries';
import PreviewButton from './PreviewButton';
import PreviewPanel from './PreviewPanel';
import SettingsSearch from './SettingsSearch';
import {useChangedKeys} from './useChangedKeys';
import {useSettingsView} from './useSettingsView';

const GROUPS_WIDTH = 200;
const PREVIEW_BESIDE_FROM = 1180;

/** The printout that the last changed entry affects, or else the first that affects one. */
function previewOf(entries, lastChanged) {
  const previewed = entries.filter(entry => entry.preview);
  return (previewed.includes(lastChanged) ? lastChanged : previewed[0])
    ?.preview;
}

export default function Settings({route}) {
  const {isPhone, width} = useLayout();
  const scale = useTextScale();
  const changedKeys = useChangedKeys();
  const {view, query, entries, unanswered, show, search} = useSettingsView(
    route.params,
  );
  const [lastChanged, setLastChanged] = useState();

  const preview = previewOf(entries, lastChanged);
  // The panel stays during a search, so that the layout does not jump with each key.
  const hasPanel = width >= PREVIEW_BESIDE_FROM && Boolean(preview || query);
  const isNarrow = isPhone || (hasPanel && width < PREVIEW_BESIDE_FROM * scale);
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
    <Screen
      style={styles.columns}
      side={hasPanel && <PreviewPanel kind={preview} />}>
      {isPhone ? null : (
        <Box style={{width: GROUPS_WIDTH * scale}}>
          <Box style={styles.title}>
            <ScreenHeader title={settingsText.title} />
          </Box>
          {groups}
        </Box>
      )}
      <Box style={styles.main}>
        {isPhone ? (
          <ScreenHeader
            title={settingsText.title}
            backTitle={settingsText.allGroups}
            onBack={isBrowsing ? undefined : () => show({})}
          />
        ) : null}
        <SettingsSearch clearOn={view} onSearch={search}>
          {preview && !hasPanel ? <PreviewButton kind={preview} /> : null}
        </SettingsSearch>
        <AccessNotice />
        {unanswered && entries.length > 0 ? (
          <Banner
            icon="search"
            tone="blue"
            message={settingsText.onlyOtherWords(unanswered)}
          />
        ) : null}
        {entries.length > 0 ? (
          <EntryList
            entries={entries}
            changedKeys={changedKeys}
            markedKey={query ? undefined : view.key}
            onShow={show}
            isNarrow={isNarrow}
            onChange={setLastChanged}
          />
        ) : (
          withoutEntries
        )}
      </Box>
    </Screen>
  );
}

const styles = StyleSheet.create({
  columns: {flexDirection: 'row'},
  title: {paddingLeft: spacing.md, marginBottom: spacing.sm},
  main: {flex: 1, gap: spacing.md},
});
