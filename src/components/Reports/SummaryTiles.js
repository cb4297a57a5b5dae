import {StyleSheet} from 'react-native';
import Card from 'common/Card';
import Row from 'common/Row';
import Text from 'common/Text';
import {useLayout} from 'common/useLayout';
import {cellText} from 'domain/reports/tables/cells';
import {useFormat} from 'store/hooks';
import {spacing} from 'theme';

export default function SummaryTiles({table}) {
  const format = useFormat();
  const {isPhone} = useLayout();
  return (
    <Row wrap role="list" aria-label={table.title} style={styles.tiles}>
      {table.rows.map(([label, cell], index) => (
        <Card
          key={label}
          role="listitem"
          accessible
          style={[styles.tile, isPhone ? styles.half : styles.quarter]}>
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
      ))}
    </Row>
  );
}

// A tile grows to hold a long figure, and the others wrap around it.
const styles = StyleSheet.create({
  tiles: {gap: spacing.md},
  tile: {flexGrow: 1, maxWidth: '100%', gap: 0},
  half: {minWidth: '47%'},
  quarter: {minWidth: '23%'},
});
