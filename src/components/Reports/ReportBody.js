import times from 'lodash/times';
import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import Banner from 'common/display/Banner';
import EmptyState from 'common/display/EmptyState';
import {useLayout} from 'common/hooks/useLayout';
import {reportText} from 'localization/reports';
import {spacing} from 'theme';
import SummaryTiles from './SummaryTiles';
import TableCard from './TableCard';

function ReportBody({report}) {
  const columnCount = useLayout().isPhone ? 1 : 2;
  const [summary, ...tables] = report.tables;
  return (
    <>
      {report.warning && <Banner icon="info" message={report.warning} />}
      <SummaryTiles table={summary} />
      {!report.hasBills && (
        <EmptyState
          icon="chart-column"
          title={reportText.noBills}
          message={reportText.noBillsHint}
        />
      )}
      <View style={styles.columns}>
        {times(columnCount, column => (
          <View key={column} style={styles.column}>
            {tables
              .filter((table, index) => index % columnCount === column)
              .map(table => (
                <TableCard key={table.key} table={table} />
              ))}
          </View>
        ))}
      </View>
    </>
  );
}

export default memo(ReportBody);

const styles = StyleSheet.create({
  columns: {flexDirection: 'row', gap: spacing.md},
  column: {flex: 1, gap: spacing.md},
});
