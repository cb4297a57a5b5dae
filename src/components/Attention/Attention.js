import {useEffect} from 'react';
import {FlatList, StyleSheet} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import Button from 'common/controls/Button';
import EmptyState from 'common/display/EmptyState';
import Screen from 'common/layout/Screen';
import {attentionText} from 'localization/attention';
import {alertsNoted} from 'store/attention/slice';
import {useFlow} from 'store/hooks';
import {goHome} from 'store/register/sagas';
import {selectOpenAttention} from 'store/sync/selectors';
import {spacing} from 'theme';
import ScreenHeader from 'widgets/page/ScreenHeader';
import AttentionEntry from './AttentionEntry';
import MisdatedEntry from './MisdatedEntry';

export default function Attention() {
  const run = useFlow();
  const entries = useSelector(selectOpenAttention);
  const dispatch = useDispatch();
  useEffect(() => {
    dispatch(alertsNoted(entries.map(({id}) => id)));
  }, [dispatch, entries]);
  return (
    <Screen>
      <ScreenHeader title={attentionText.title} />
      <FlatList
        data={entries}
        renderItem={({item}) =>
          item.type === 'misdated' ? (
            <MisdatedEntry entry={item} />
          ) : (
            <AttentionEntry entry={item} />
          )
        }
        contentContainerStyle={styles.list}
        ListEmptyComponent={
          <EmptyState
            icon="check"
            title={attentionText.emptyTitle}
            message={attentionText.emptyMessage}>
            <Button
              variant="accent"
              title={attentionText.toSelling}
              onPress={() => run(goHome)}
            />
          </EmptyState>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: {flexGrow: 1, gap: spacing.md},
});
