import {Children} from 'react';
import {StyleSheet, View} from 'react-native';
import Row from 'common/primitives/Row';

/** Fields of equal width, which stay level when one shows an error. */
export default function SideBySide({children}) {
  return (
    <Row style={styles.row}>
      {Children.map(children, child => (
        <View style={styles.cell}>{child}</View>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: {alignItems: 'flex-start'},
  cell: {flex: 1},
});
