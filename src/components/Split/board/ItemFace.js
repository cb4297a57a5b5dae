import {memo} from 'react';
import {StyleSheet} from 'react-native';
import Box from 'common/primitives/Box';
import Row from 'common/primitives/Row';
import Text from 'common/primitives/Text';
import {dishName} from 'domain/menu/naming';
import {modifierNames, quantityText} from 'domain/orders/lineText';
import {useFormat} from 'store/hooks';

function ItemFace({line, cents, tone, style}) {
  const format = useFormat();
  const details = modifierNames(line).join(', ');
  return (
    <Row style={style}>
      <Text variant="strong" tone={tone}>
        {quantityText(line)}
      </Text>
      <Box style={styles.words}>
        <Text variant="label" tone={tone} numberOfLines={2}>
          {dishName(line)}
        </Text>
        {details ? (
          <Text variant="caption" tone={tone ?? 'muted'} numberOfLines={1}>
            {details}
          </Text>
        ) : null}
      </Box>
      <Text variant="strong" tone={tone}>
        {format.amount(cents)}
      </Text>
    </Row>
  );
}

export default memo(ItemFace);

const styles = StyleSheet.create({words: {flex: 1}});
