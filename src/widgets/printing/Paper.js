import {StyleSheet, View} from 'react-native';
import memoize from 'lodash/memoize';
import mapValues from 'lodash/mapValues';
import Box from 'common/primitives/Box';
import PlainText from 'common/primitives/PlainText';
import {colors, fonts} from 'theme';
import QrCode from './QrCode';

// In the printer's dots: a letter's size, and its line's height.
const SIZES = {
  small: [21, 30],
  normal: [24, 35],
  roomy: [24, 64],
  large: [34, 50],
  double: [44, 60],
};

const stylesAt = memoize(dot => ({
  ...StyleSheet.create(
    mapValues(SIZES, ([size, line]) => ({
      color: colors.ink,
      fontFamily: fonts.regular,
      fontSize: size * dot,
      lineHeight: line * dot,
    })),
  ),
  ...StyleSheet.create({
    row: {flexDirection: 'row', gap: 12 * dot},
    indented: {paddingLeft: 40 * dot},
    rule: {
      borderTopWidth: 2 * dot,
      borderColor: colors.ink,
      marginVertical: 12 * dot,
    },
  }),
}));

// What is printed must not follow the reader's text size.
const Ink = props => <PlainText allowFontScaling={false} {...props} />;

function TextRow({row, dot}) {
  const sized = stylesAt(dot);
  const ink = [sized[row.size ?? 'normal'], row.isBold && styles.bold];
  return (
    <Box
      testID="paper-row"
      style={[sized.row, row.isIndented && sized.indented]}>
      {row.lead ? <Ink style={ink}>{row.lead}</Ink> : null}
      <Ink style={[ink, row.isCentred ? styles.centred : styles.left]}>
        {row.text}
      </Ink>
      {row.amount ? <Ink style={ink}>{row.amount}</Ink> : null}
    </Box>
  );
}

function ColumnsRow({row, dot}) {
  const sized = stylesAt(dot);
  return (
    <Box testID="paper-row" style={sized.row}>
      {row.cells.map((cell, index) => (
        <Ink
          key={index}
          style={[sized.small, index ? styles.right : styles.left]}>
          {cell}
        </Ink>
      ))}
    </Box>
  );
}

const ROWS = {
  text: TextRow,
  columns: ColumnsRow,
  rule: ({dot}) => <Box style={stylesAt(dot).rule} />,
  qr: ({row, dot}) => <QrCode text={row.text} dot={dot} />,
};

/** A document as it comes out of the printer. `dot` is the size of a printer's dot here. */
export default function Paper({document, paper, dot, ...props}) {
  return (
    <View
      {...props}
      style={[styles.paper, {width: paper.dots * dot, padding: 8 * dot}]}>
      {document.rows.map((row, index) => {
        const Row = ROWS[row.type];
        return <Row key={index} row={row} dot={dot} />;
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  paper: {backgroundColor: colors.surface},
  bold: {fontFamily: fonts.semibold},
  left: {flex: 1, textAlign: 'left'},
  centred: {flex: 1, textAlign: 'center'},
  right: {flex: 1, textAlign: 'right'},
});
