import compact from 'lodash/compact';
import map from 'lodash/map';
import {useState} from 'react';
import {View} from 'react-native';
import {Table} from 'react-native-table-component';
import Button from 'common/controls/Button';
import Banner from 'common/display/Banner';
import Card from 'common/display/Card';
import {useTextScale} from 'common/primitives/textSize';
import {cellText} from 'domain/reports/tables/cells';
import {reportText} from 'localization/reports';
import {useFormat} from 'store/hooks';
import {spacing} from 'theme';
import Chart from './Chart';
import TableRow from './TableRow';

const SHOWN_WHOLE = 24;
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
  const [askedCount, setAskedCount] = useState(FIRST_ROWS);
  const shown = rows.length > SHOWN_WHOLE ? rows.slice(0, askedCount) : rows;
  const hiddenCount = rows.length - shown.length;

  const line = (kind, cells) => ({
    kind,
    texts: columns.map((column, index) => cellText(cells[index] ?? '', format)),
  });
  const lines = compact([
    line('head', map(columns, 'title')),
    ...shown.map(cells => line('body', cells)),
    hiddenCount > 0 && line('extra', [reportText.andMore(hiddenCount)]),
    ...footer.slice(0, -1).map(cells => line('extra', cells)),
    line('total', footer.at(-1)),
  ]);
  const sized = withWidths(columns, lines, useTextScale());

  return (
    <Card title={title}>
      {bars?.length > 0 && <Chart title={title} bars={bars} />}
      <View role="table" aria-label={title}>
        <Table>
          {lines.map((each, index) => (
            <TableRow key={index} columns={sized} {...each} />
          ))}
        </Table>
      </View>
      {hiddenCount > 0 && (
        <Button
          title={reportText.showMore}
          onPress={() => setAskedCount(askedCount + MORE_ROWS)}
        />
      )}
      {note && <Banner tone="blue" icon="info" message={note} />}
    </Card>
  );
}
