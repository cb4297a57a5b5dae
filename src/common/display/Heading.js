import {StyleSheet} from 'react-native';
import ToastPlace from 'common/overlays/ToastPlace';
import Box from 'common/primitives/Box';
import Text from 'common/primitives/Text';

/** A title over a muted line, taking the free width of a row. Toasts lie over a screen's own. */
export default function Heading({
  title,
  subtitle,
  level = 1,
  lines = 1,
  takesToasts = level === 1,
}) {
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
      {takesToasts && <ToastPlace kind="title" />}
    </Box>
  );
}

const styles = StyleSheet.create({
  heading: {
    position: 'relative',
    flex: 1,
    alignSelf: 'stretch',
    justifyContent: 'center',
  },
});
