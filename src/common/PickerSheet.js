import {FlatList} from 'react-native';
import {commonText} from 'localization/common';
import Button from './Button';
import PickerOption from './PickerOption';
import SearchField from './SearchField';
import Sheet from './Sheet';
import Text from './Text';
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
