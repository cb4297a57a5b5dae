import {memo} from 'react';
import {StyleSheet} from 'react-native';
import List from 'common/list/List';
import Box from 'common/primitives/Box';
import Text from 'common/primitives/Text';
import {colors, radii, spacing} from 'theme';
import AdminLink from './AdminLink';
import SettingRow from './SettingRow';

const ROWS_ON_A_SCREEN = 8;

const Entry = memo(({entry, opensCard, closesCard, ...row}) => (
  <Box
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
      <SettingRow setting={entry} {...row} />
    )}
  </Box>
));

/** Settings and links to Manage. Neighbours of one group look like one card. */
export default function EntryList({entries, changedKeys, markedKey, ...row}) {
  const renderEntry = (entry, index) => (
    <Entry
      key={entry.key}
      entry={entry}
      opensCard={entries[index - 1]?.group !== entry.group}
      closesCard={entries[index + 1]?.group !== entry.group}
      isChanged={changedKeys.includes(entry.key)}
      isMarked={entry.key === markedKey}
      {...row}
    />
  );

  return (
    <List
      testID="settings"
      rows={entries}
      renderRow={renderEntry}
      pageSize={ROWS_ON_A_SCREEN}
      resetKey={entries}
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
