import {StyleSheet} from 'react-native';
import Box from 'common/primitives/Box';
import Text from 'common/primitives/Text';
import {spacing} from 'theme';

/** A titled list of a bill's `items`. With none, there is no title either. */
export default function Section({title, hint, items, renderItem}) {
  return items.length === 0 ? null : (
    <Box style={styles.section}>
      <Text role="heading" aria-level={3} variant="strong">
        {title}
      </Text>
      {hint ? (
        <Text variant="small" tone="muted">
          {hint}
        </Text>
      ) : null}
      {items.map(renderItem)}
    </Box>
  );
}

const styles = StyleSheet.create({section: {gap: spacing.sm}});
