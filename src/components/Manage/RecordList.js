import {memo, useMemo} from 'react';
import {FlatList, StyleSheet} from 'react-native';
import EmptyState from 'common/display/EmptyState';
import {areSiblings, arrangedRecords} from 'domain/catalogue/arrange';
import {indexMenu, searchMenu} from 'domain/menu/search';
import {commonText} from 'localization/common';
import {useList} from 'store/hooks';
import {colors, radii, spacing} from 'theme';
import RecordRow from './RecordRow';
import {useCatalogue} from './useCatalogue';

function useShownRecords(kind, query, list) {
  const all = useList(kind);
  const isSearching = query !== '';
  const index = useMemo(
    () => isSearching && indexMenu(all),
    [all, isSearching],
  );
  return useMemo(
    () => (index ? searchMenu(index, query) : arrangedRecords(kind, list)),
    [index, query, kind, list],
  );
}

function RecordList({section, query, isArranging, onEdit}) {
  const {kind, text, icon} = section;
  const catalogue = useCatalogue();
  const records = useShownRecords(kind, query, catalogue.list);

  if (records.length === 0) {
    return query ? (
      <EmptyState icon="search" message={commonText.noMatches} />
    ) : (
      <EmptyState icon={icon} title={text.empty} message={text.emptyHint} />
    );
  }

  // In search results a record's neighbours are hidden, so the only move offered is to the top.
  const renderRow = ({item, index}) => (
    <RecordRow
      {...section.describe(item, catalogue)}
      {...{section, isArranging, onEdit}}
      record={item}
      canRise={!query && areSiblings(kind, item, records[index - 1])}
      canSink={!query && areSiblings(kind, item, records[index + 1])}
      isFound={Boolean(query)}
    />
  );
  return (
    <FlatList
      role="group"
      tabIndex={0}
      aria-label={text.title}
      data={records}
      renderItem={renderRow}
      initialNumToRender={14}
      windowSize={7}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.card}
    />
  );
}

export default memo(RecordList);

const styles = StyleSheet.create({
  card: {
    paddingHorizontal: spacing.sm,
    borderRadius: radii.md,
    backgroundColor: colors.surface,
  },
});
