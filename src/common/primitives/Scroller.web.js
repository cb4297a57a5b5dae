import {StyleSheet} from 'react-native';
import {domStyle} from './domStyle.web';

export default function Scroller({
  horizontal,
  showsHorizontalScrollIndicator = true,
  showsVerticalScrollIndicator = true,
  keyboardShouldPersistTaps,
  style,
  contentContainerStyle,
  testID,
  children,
  ...props
}) {
  const box = horizontal ? 'box sideways' : 'box';
  const hasBar = showsHorizontalScrollIndicator && showsVerticalScrollIndicator;
  return (
    <div
      {...props}
      {...domStyle(`${box} scroller`, [!hasBar && styles.noBar, style])}
      data-testid={testID}>
      <div {...domStyle(box, contentContainerStyle)}>{children}</div>
    </div>
  );
}

const styles = StyleSheet.create({noBar: {scrollbarWidth: 'none'}});
