import {StyleSheet, View} from 'react-native';

/** Reports every touch on its children, their sheets included, without taking it. */
export default function ActivityWatcher({onActivity, children}) {
  return (
    <View style={styles.fill} onTouchStart={onActivity}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({fill: {flex: 1}});
