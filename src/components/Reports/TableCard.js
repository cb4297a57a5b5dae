import {useState} from 'react';
import {View} from 'react-native';
import {Table} from 'react-native-table-component';
import Banner from 'common/Banner';
import Button from 'common/Button';
import Card from 'common/Card';
import {useTextScale} from 'common/textSize';
import {cellText} from 'domain/reports/tables/cells';
import {reportText} from 'localization/reports';
import {useFormat} from 'store/hooks';
import {spacing} from 'theme';
import Chart from './Chart';
import TableRow from './TableRow';

const FIRST_ROWS = 10;
const MORE_ROWS = 100;
const CHARACTER_WIDTH = 9;

/** Each column of figures is as wide as its longest, so that the names get the rest. */
const withWidths = (columns, lines, scale) =>
  columns.map((column, index) => {
    const longest = Math.max(...lines.map(({texts}) => texts[index].length));
    return {...column, width: longest * CHARACTER_WIDTH * scale + spacing.md};
  });

export default function TableCard({table}) {
  const {title, columns, rows, footer, bars, note} = table;
  const format = useFormat();
  const [shownCount, setShownCount] = useState(FIRST_ROWS);
  const hiddenCount = rows.length - shownCount;

  const as = kind => cells => ({
    kind,
    texts: cells.map(cell => cellText(cell, format)),
  });
  const lines = [
    as('head')(columns.map(column => column.title)),
    ...rows.slice(0, shownCount).map(as('body')),
    ...footer.slice(0, -1).map(as('extra')),
    as('total')(footer.at(-1)),
  ];
  const sized = withWidths(columns, lines, useTextScale());

  return (
    <Card title={title}>
      {bars?.length > 0 && <Chart title={title} bars={bars} />}
      <View role="table" aria-label={title}>
        <Table>
          {lines.map((line, index) => (
            <TableRow key={index} columns={sized} {...line} />
          ))}
        </Table>
      </View>
      {hiddenCount > 0 && (
        <Button
          title={reportText.showMore(
            Math.min(hiddenCount, MORE_ROWS),
            hiddenCount,
          )}
          onPress={() => setShownCount(shownCount + MORE_ROWS)}
        />
      )}
      {note && <Banner tone="blue" icon="info" message={note} />}
    </Card>
  );
}
