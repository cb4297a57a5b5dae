import {FlatList, StyleSheet} from 'react-native';
import Button from 'common/controls/Button';
import Banner from 'common/display/Banner';
import EmptyState from 'common/display/EmptyState';
import Loading from 'common/display/Loading';
import {billsText} from 'localization/bills';
import {commonText} from 'localization/common';
import {radii, spacing} from 'theme';
import BillRow from './BillRow';

export default function BillList({list, isSearch, selectedId, onSelect}) {
  const {bills, state, loadMore, retry} = list;
  const isLoading = state === 'loading';
  const empty = (
    <EmptyState
      icon="receipt-text"
      title={billsText.none}
      message={isSearch ? billsText.noneFoundHint : billsText.noneHint}
    />
  );
  return (
    <>
      {['offline', 'failed'].includes(state) && (
        <Banner
          icon="info"
          message={billsText.deviceOnly}
          style={styles.notice}>
          {state === 'failed' && (
            <Button title={commonText.retry} onPress={retry} />
          )}
        </Banner>
      )}
      <FlatList
        data={bills}
        extraData={selectedId}
        renderItem={({item}) => (
          <BillRow
            order={item}
            isSelected={item.id === selectedId}
            onSelect={onSelect}
          />
        )}
        maxToRenderPerBatch={3}
        windowSize={3}
        onEndReached={loadMore}
        keyboardShouldPersistTaps="handled"
        ListEmptyComponent={isLoading ? null : empty}
        ListFooterComponent={isLoading ? Loading : null}
        contentContainerStyle={styles.rows}
      />
    </>
  );
}

const styles = StyleSheet.create({
  notice: {borderRadius: radii.sm},
  rows: {flexGrow: 1, gap: spacing.sm},
});
