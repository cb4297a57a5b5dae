import {useEffect, useRef} from 'react';
import {Platform, StyleSheet} from 'react-native';
import {Dropdown} from 'react-native-element-dropdown';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import SearchField from 'common/controls/SearchField';
import Text from 'common/primitives/Text';
import TapFence from 'common/taps/TapFence';
import {commonText} from 'localization/common';
import {colors, radii, spacing} from 'theme';
import DialogName from './DialogName';
import PickerOption from './PickerOption';
import {useOptionSearch} from './useOptionSearch';

/** A picker's list, which drops from its button, or with `isUpward` rises. */
export default function PickerDropdown({
  title,
  options,
  searchable,
  isUpward,
  isChosen,
  onPick,
  onClose,
}) {
  const list = useRef(null);
  const {top, bottom} = useSafeAreaInsets();
  useEffect(() => {
    list.current.open();
  }, []);
  const {found, field} = useOptionSearch(options);
  return (
    <TapFence>
      <Dropdown
        ref={list}
        mode="auto"
        data={found}
        labelField="label"
        valueField="value"
        placeholder=""
        search={searchable}
        autoScroll={false}
        inverted={false}
        dropdownPosition={isUpward ? 'top' : 'auto'}
        onChange={onPick}
        onBlur={onClose}
        renderRightIcon={() => null}
        renderItem={item => (
          // The dropdown's own row takes the keys. Ours takes the taps, and guards against a second.
          <PickerOption
            title={item.label}
            tabIndex={-1}
            isChosen={isChosen(item)}
            onPress={() => onPick(item)}
          />
        )}
        renderInputSearch={() => (
          <SearchField {...field} style={styles.search} />
        )}
        flatListProps={{
          ListHeaderComponent: Platform.select({
            web: <DialogName label={title} />,
          }),
          ListEmptyComponent: NoMatches,
          initialNumToRender: 20,
        }}
        style={styles.anchor}
        containerStyle={[
          styles.list,
          isUpward ? {marginTop: top} : {marginBottom: bottom},
        ]}
      />
    </TapFence>
  );
}

function NoMatches() {
  return (
    <Text tone="muted" style={styles.nothing}>
      {commonText.noMatches}
    </Text>
  );
}

const styles = StyleSheet.create({
  // The dropdown's own button has no role, so it only anchors the list behind ours.
  anchor: {
    height: '100%',
    ...Platform.select({web: {visibility: 'hidden'}, default: {opacity: 0}}),
  },
  list: {
    overflow: 'hidden',
    borderRadius: radii.md,
    boxShadow: `0 6px 24px ${colors.shadow}`,
  },
  search: {margin: spacing.sm},
  nothing: {padding: spacing.md},
});
