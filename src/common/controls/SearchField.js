import {StyleSheet} from 'react-native';
import {commonText} from 'localization/common';
import {radii} from 'theme';
import Field from './Field';
import IconButton from './IconButton';

const LONGEST_QUERY = 100;

export default function SearchField({
  label = commonText.search,
  value,
  onChangeText,
  ...props
}) {
  const clearButton = (
    <IconButton
      icon="x"
      variant="plain"
      label={commonText.clearSearch}
      onPress={() => onChangeText('')}
    />
  );
  return (
    <Field
      hideLabel
      icon="search"
      placeholder={label}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      maxLength={LONGEST_QUERY}
      right={value ? clearButton : null}
      boxStyle={styles.box}
      {...{label, value, onChangeText}}
      {...props}
    />
  );
}

const styles = StyleSheet.create({box: {borderRadius: radii.md}});
