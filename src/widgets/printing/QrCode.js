import {memo} from 'react';
import {StyleSheet} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import {encode} from 'uqr';
import Box from 'common/primitives/Box';
import {colors} from 'theme';

const WIDEST_DOTS = 300;

export default memo(function QrCode({text, dot}) {
  const {size, data} = encode(text, {ecc: 'M', border: 4});
  // A whole number of dots to a square keeps the edges sharp on paper.
  const side = size * Math.floor(WIDEST_DOTS / size) * dot;
  const squares = data.flatMap((row, y) =>
    row.map((isDark, x) => (isDark ? `M${x} ${y}h1v1h-1z` : '')),
  );
  return (
    <Box role="img" aria-label={text} style={styles.code}>
      <Svg width={side} height={side} viewBox={`0 0 ${size} ${size}`}>
        <Path d={squares.join('')} fill={colors.ink} />
      </Svg>
    </Box>
  );
});

const styles = StyleSheet.create({code: {alignSelf: 'center'}});
