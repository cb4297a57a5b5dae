import {useContext, useState} from 'react';
import {Platform, StyleSheet, View} from 'react-native';
import xor from 'lodash/xor.js';
import {inputStyles} from 'common/controls/inputStyles';
import Labelled from 'common/controls/Labelled';
import {useLayout} from 'common/hooks/useLayout';
import {StackContext} from 'common/overlays/sheetStack';
import Icon from 'common/primitives/Icon';
import Text from 'common/primitives/Text';
import Touchable from 'common/primitives/Touchable';
import {commonText} from 'localization/common';
import PickerDropdown from './PickerDropdown';
import PickerSheet from './PickerSheet';

const SEARCH_ABOVE = 8;

/** Picks one of `options`, or with `multiple` an array of their values. */
export default function Picker({
  options,
  value,
  onChange,
  multiple,
  searchable = options.length > SEARCH_ABOVE,
  placeholder = commonText.choose,
  disabled,
  ...labelling
}) {
  const {height} = useLayout();
  const [opening, setOpening] = useState(null);
  // The dropdown is a modal, which iOS must not be given on top of a sheet's.
  const isOverModal = useContext(StackContext) && Platform.OS === 'ios';
  const List = multiple || isOverModal ? PickerSheet : PickerDropdown;
  const isChosen = option =>
    multiple ? value.includes(option.value) : option.value === value;
  const summary = options
    .filter(isChosen)
    .map(option => option.label)
    .join(', ');

  function open(event) {
    const point = event?.nativeEvent.changedTouches?.[0] ?? event?.nativeEvent;
    setOpening({isUpward: point?.pageY > height * 0.6});
  }

  function pick(option) {
    if (multiple) {
      onChange(xor(value, [option.value]));
    } else {
      setOpening(null);
      onChange(option.value);
    }
  }

  return (
    <Labelled {...labelling}>
      <View>
        {opening && (
          <List
            title={labelling.label}
            {...opening}
            {...{options, multiple, searchable, isChosen}}
            onPick={pick}
            onClose={() => setOpening(null)}
          />
        )}
        <Touchable
          label={`${labelling.label}: ${summary || placeholder}`}
          aria-haspopup="dialog"
          disabled={disabled}
          onPress={open}
          style={[inputStyles.box, labelling.error && inputStyles.invalid]}>
          <Text
            variant="label"
            tone={summary ? 'default' : 'muted'}
            numberOfLines={2}
            style={styles.summary}>
            {summary || placeholder}
          </Text>
          <Icon name="chevron-down" tone="muted" />
        </Touchable>
      </View>
    </Labelled>
  );
}

const styles = StyleSheet.create({summary: {flexGrow: 1, flexShrink: 1}});
