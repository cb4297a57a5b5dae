import {FlatList} from 'react-native';
import Button from 'common/controls/Button';
import SearchField from 'common/controls/SearchField';
import Sheet from 'common/overlays/Sheet';
import Text from 'common/primitives/Text';
import {commonText} from 'localization/common';
import PickerOption from './PickerOption';
import {useOptionSearch} from './useOptionSearch';

/** A picker's list in a sheet. A tick counts at once, so Done only closes it. */
export default function PickerSheet({
  title,
  options,
  multiple,
  searchable,
  isChosen,
  onPick,
  onClose,
}) {
  const {found, field} = useOptionSearch(options);
  const done = (
    <Button variant="accent" title={commonText.done} onPress={onClose} />
  );
  return (
    <Sheet
      size="small"
      scroll={false}
      tall={searchable}
      footer={multiple && done}
      onSubmit={onClose}
      {...{title, onClose}}>
      {searchable && <SearchField {...field} />}
      <FlatList
        data={found}
        keyExtractor={option => String(option.value)}
        initialNumToRender={20}
        keyboardShouldPersistTaps="handled"
        ListEmptyComponent={<Text tone="muted">{commonText.noMatches}</Text>}
        renderItem={({item}) => (
          <PickerOption
            title={item.label}
            multiple={multiple}
            isChosen={isChosen(item)}
            onPress={() => onPick(item)}
          />
        )}
      />
    </Sheet>
  );
}
