import {StyleSheet} from 'react-native';
import Box from 'common/primitives/Box';
import Text from 'common/primitives/Text';
import {useFormat} from 'store/hooks';
import {stampText} from './wording';

/** Something that was done to a bill, over who did it and when. */
export default function Stamped({text, detail, by, tone}) {
  const format = useFormat();
  return (
    <Box style={styles.words}>
      <Text variant="label" tone={tone}>
        {text}
      </Text>
      {detail ? <Text variant="small">{detail}</Text> : null}
      {by ? (
        <Text variant="small" tone="muted">
          {stampText(by, format)}
        </Text>
      ) : null}
    </Box>
  );
}

const styles = StyleSheet.create({words: {flexShrink: 1}});
