import {useEffect, useMemo, useRef, useState} from 'react';
import {Platform, StyleSheet, View} from 'react-native';
import {Dropdown} from 'react-native-element-dropdown';
import xor from 'lodash/xor.js';
import {commonText} from 'localization/common';
import {colors, radii, sizes, spacing} from 'theme';
import DialogName from './DialogName';
import Icon from './Icon';
import {inputStyles} from './inputStyles';
import Labelled from './Labelled';
import Row from './Row';
import SearchField from './SearchField';
import Text from './Text';
import Touchable from './Touchable';
import {useLayout} from './useLayout';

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
  const list = useRef(null);
  const {height} = useLayout();
  // The dropdown is slow to draw, so it is left out until it is first opened.
  const [opening, setOpening] = useState(null);
  useEffect(() => {
    list.current?.open();
  }, [opening]);
  // The dropdown writes to its items, so it gets copies.
  const items = useMemo(() => options.map(option => ({...option})), [options]);
  const isChosen = option =>
    multiple ? value.includes(option.value) : option.value === value;
  const summary = options
    .filter(isChosen)
    .map(option => option.label)
    .join(', ');

  function open(event) {
    const point = event?.nativeEvent.changedTouches?.[0] ?? event?.nativeEvent;
    setOpening({side: point?.pageY > height * 0.6 ? 'top' : 'auto'});
  }

  return (
    <Labelled {...labelling}>
      <View>
        {opening && (
          <Dropdown
            ref={list}
            mode="auto"
            data={items}
            labelField="label"
            valueField="value"
            placeholder=""
            disable={disabled}
            search={searchable}
            autoScroll={false}
            inverted={false}
            dropdownPosition={opening.side}
            closeModalWhenSelectedItem={!multiple}
            onChange={item =>
              onChange(multiple ? xor(value, [item.value]) : item.value)
            }
            renderRightIcon={() => null}
            renderItem={item => (
              <Option
                label={item.label}
                multiple={multiple}
                isChosen={isChosen(item)}
              />
            )}
            renderInputSearch={search => <OptionSearch onSearch={search} />}
            flatListProps={{
              ListHeaderComponent: <DialogName label={labelling.label} />,
              ListEmptyComponent: NoMatches,
              initialNumToRender: 20,
            }}
            style={styles.anchor}
            containerStyle={styles.list}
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

function Option({label, isChosen, multiple}) {
  return (
    <Row
      accessible
      role={multiple ? 'checkbox' : 'radio'}
      aria-checked={isChosen}
      style={[styles.option, isChosen && styles.chosen]}>
      <Text tone={isChosen ? 'accent' : 'default'} style={inputStyles.value}>
        {label}
      </Text>
      {isChosen ? <Icon name="check" tone="accent" /> : null}
    </Row>
  );
}

function OptionSearch({onSearch}) {
  const [query, setQuery] = useState('');
  const search = text => {
    setQuery(text);
    onSearch(text);
  };
  return (
    <SearchField value={query} onChangeText={search} style={styles.search} />
  );
}

function NoMatches() {
  return (
    <Text tone="muted" style={styles.option}>
      {commonText.noMatches}
    </Text>
  );
}

const styles = StyleSheet.create({
  // The dropdown's own button has no role, so it only anchors the list behind ours.
  anchor: {
    position: 'absolute',
    width: '100%',
    height: '100%',
    ...Platform.select({web: {visibility: 'hidden'}, default: {opacity: 0}}),
  },
  summary: {flexGrow: 1, flexShrink: 1},
  list: {
    overflow: 'hidden',
    borderRadius: radii.md,
    boxShadow: `0 6px 24px ${colors.shadow}`,
  },
  search: {margin: spacing.sm},
  option: {
    minHeight: sizes.touch,
    padding: spacing.md,
    backgroundColor: colors.surface,
  },
  chosen: {backgroundColor: colors.accentTint},
});
