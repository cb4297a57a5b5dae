import {StyleSheet} from 'react-native';
import memoize from 'lodash/memoize.js';
import {domStyle} from './domStyle.web';

const cutAt = memoize(
  lines => StyleSheet.create({cut: {WebkitLineClamp: lines}}).cut,
);

function looks(style, lines) {
  if (lines > 1) {
    return domStyle('text some-lines', [cutAt(lines), style]);
  }
  return domStyle(lines ? 'text one-line' : 'text', style);
}

/** A plain element, which renders faster than react-native-web's Text. See `web/page.css`. */
export default function PlainText({
  style,
  numberOfLines,
  testID,
  allowFontScaling,
  ...props
}) {
  const Tag = props.role === 'heading' ? `h${props['aria-level']}` : 'span';
  return (
    <Tag {...props} {...looks(style, numberOfLines)} data-testid={testID} />
  );
}
