import {memo} from 'react';
import {StyleSheet} from 'react-native';
import mapValues from 'lodash/mapValues.js';
import {fonts, tones} from 'theme';
import PlainText from './PlainText';
import {useTypeStyle} from './textSize';

function Text({
  variant = 'body',
  tone = 'default',
  weight,
  align,
  style,
  ...props
}) {
  const type = useTypeStyle(variant);
  return (
    <PlainText
      {...props}
      style={[type, toneStyles[tone], weights[weight], aligns[align], style]}
    />
  );
}

export default memo(Text);

const toneStyles = StyleSheet.create(mapValues(tones, ({color}) => ({color})));
const weights = StyleSheet.create(
  mapValues(fonts, fontFamily => ({fontFamily})),
);
const aligns = StyleSheet.create({
  left: {textAlign: 'left'},
  center: {textAlign: 'center'},
  right: {textAlign: 'right'},
});
