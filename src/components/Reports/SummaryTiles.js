import {StyleSheet, View} from 'react-native';
import Card from 'common/display/Card';
import {useLayout} from 'common/hooks/useLayout';
import Text from 'common/primitives/Text';
import {cellText} from 'domain/reports/tables/cells';
import {useFormat} from 'store/hooks';
import {spacing} from 'theme';

export default function SummaryTiles({table}) {
  const format = useFormat();
  const {isPhone} = useLayout();
  return (
    <View role="list" aria-label={table.title} style={styles.tiles}>
      {table.rows.map(([label, cell], index) => (
        <View
          key={label}
          role="listitem"
          accessible
          style={[styles.tile, isPhone ? styles.half : styles.quarter]}>
          <Card style={styles.card}>
            <Text variant="small" tone="muted">
              {label}
            </Text>
            <Text
              variant={isPhone ? 'heading' : 'title'}
              tone={index === 0 ? 'accent' : 'default'}>
              {cell.type === 'money'
                ? format.money(cell.value)
                : cellText(cell, format)}
            </Text>
          </Card>
        </View>
      ))}
    </View>
  );
}

// A tile grows to hold a long figure, and the others wrap around it.
const styles = StyleSheet.create({
  tiles: {flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.md / 2},
  tile: {flexGrow: 1, maxWidth: '100%', padding: spacing.md / 2},
  card: {gap: 0},
  half: {minWidth: '50%'},
  quarter: {minWidth: '25%'},
});
