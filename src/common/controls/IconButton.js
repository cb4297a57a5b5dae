import {StyleSheet} from 'react-native';
import {sizes} from 'theme';
import Button from './Button';

/** A square button whose `label` is spoken, not shown. */
export default function IconButton({style, ...props}) {
  return <Button {...props} style={[styles.square, style]} />;
}

const styles = StyleSheet.create({
  square: {width: sizes.touch, paddingHorizontal: 0},
});
