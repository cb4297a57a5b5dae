import {StyleSheet} from 'react-native';
import Box from './Box';
import Text from './Text';

/** A title over a muted line, taking the free width of a row. */
export default function Heading({title, subtitle, level = 1, lines = 1}) {
  return (
    <Box style={styles.heading}>
      <Text
        role="heading"
        aria-level={level}
        variant="heading"
        numberOfLines={lines}>
        {title}
      </Text>
      {subtitle ? (
        <Text variant="small" tone="muted" numberOfLines={lines}>
          {subtitle}
        </Text>
      ) : null}
    </Box>
  );
}

const styles = StyleSheet.create({heading: {flex: 1}});
