import {useEffect, useRef} from 'react';
import {FlatList, StyleSheet, View} from 'react-native';
import Text from 'common/Text';
import {colors, radii, spacing} from 'theme';
import AdminLink from './AdminLink';
import SettingRow from './SettingRow';

const ROWS_ON_A_SCREEN = 8;
const ROWS_PER_FRAME = 3;
const SCREENS_KEPT = 3;

/** Settings and links to Manage. Neighbours of one group look like one card. */
export default function EntryList({entries, changedKeys, markedKey, ...row}) {
  const list = useRef(null);
  useEffect(() => {
    list.current.scrollToOffset({offset: 0, animated: false});
  }, [entries]);

  const renderEntry = ({item: entry, index}) => {
    const opensCard = entries[index - 1]?.group !== entry.group;
    const closesCard = entries[index + 1]?.group !== entry.group;
    return (
      <View
        style={[
          styles.slice,
          opensCard ? styles.top : styles.ruled,
          closesCard && styles.bottom,
        ]}>
        {opensCard ? (
          <Text
            role="heading"
            aria-level={2}
            variant="strong"
            tone="accent"
            style={styles.group}>
            {entry.group}
          </Text>
        ) : null}
        {entry.section ? (
          <AdminLink entry={entry} />
        ) : (
          <SettingRow
            setting={entry}
            isChanged={changedKeys.includes(entry.key)}
            isMarked={entry.key === markedKey}
            {...row}
          />
        )}
      </View>
    );
  };

  return (
    <FlatList
      ref={list}
      testID="settings"
      data={entries}
      renderItem={renderEntry}
      initialNumToRender={ROWS_ON_A_SCREEN}
      maxToRenderPerBatch={ROWS_PER_FRAME}
      windowSize={SCREENS_KEPT}
      keyboardShouldPersistTaps="handled"
      // Android would take the keyboard from a field that scrolls out of sight.
      removeClippedSubviews={false}
    />
  );
}

const styles = StyleSheet.create({
  slice: {overflow: 'hidden', backgroundColor: colors.surface},
  top: {borderTopLeftRadius: radii.md, borderTopRightRadius: radii.md},
  ruled: {borderTopWidth: 1, borderTopColor: colors.hairline},
  bottom: {
    marginBottom: spacing.md,
    borderBottomLeftRadius: radii.md,
    borderBottomRightRadius: radii.md,
  },
  group: {paddingTop: spacing.md, paddingHorizontal: spacing.lg},
});
