import groupBy from 'lodash/groupBy';
import {StyleSheet, View} from 'react-native';
import {Cell} from 'react-native-table-component';
import Text from 'common/primitives/Text';
import {dotted} from 'localization/common';
import {colors, spacing} from 'theme';

const LOOKS = {
  head: {variant: 'small', tone: 'muted'},
  body: {},
  extra: {tone: 'muted'},
  total: {variant: 'strong'},
};

export default function TableRow({columns, kind, texts}) {
  const isHead = kind === 'head';
  const role = isHead ? 'columnheader' : 'cell';
  const cells = columns.map((column, index) => ({
    ...column,
    text: texts[index],
  }));
  const {detail = [], figure} = groupBy(cells, 'role');
  const details = isHead ? '' : dotted(...detail.map(({text}) => text));
  return (
    <View role="row" style={[styles.row, !isHead && styles.ruled]}>
      <Cell
        flex={1}
        data={
          <View role={role}>
            <Text {...LOOKS[kind]} align="left">
              {texts[0]}
            </Text>
            {details ? (
              <Text variant="caption" tone="muted">
                {details}
              </Text>
            ) : null}
          </View>
        }
      />
      {figure.map(({title, text, width}) => (
        <Cell
          key={title}
          width={width}
          data={
            <Text role={role} {...LOOKS[kind]} align="right">
              {text}
            </Text>
          }
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', paddingVertical: spacing.sm},
  ruled: {borderTopWidth: 1, borderColor: colors.hairline},
});
