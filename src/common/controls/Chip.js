import {StyleSheet} from 'react-native';
import Button from './Button';

/** A choice: navy when selected, or tinted if it is `soft`. */
export default function Chip({selected = false, soft, style, ...props}) {
  const selectedVariant = soft ? 'tint' : 'navy';
  return (
    <Button
      {...props}
      selected={selected}
      variant={selected ? selectedVariant : 'outline'}
      style={[!props.grow && styles.chip, style]}
    />
  );
}

const styles = StyleSheet.create({chip: {maxWidth: 300}});
