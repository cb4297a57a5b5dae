import {useDeferredValue, useState} from 'react';
import {StyleSheet} from 'react-native';
import Button from 'common/controls/Button';
import Chip from 'common/controls/Chip';
import SearchField from 'common/controls/SearchField';
import Heading from 'common/display/Heading';
import {useLayout} from 'common/hooks/useLayout';
import Row from 'common/primitives/Row';
import {manageText} from 'localization/manage';
import {useList} from 'store/hooks';
import RecordList from './RecordList';
import RecordSheet from './RecordSheet';
import {useEditing} from './useEditing';

/**
 * The list and the form for one kind of record. A `section` has:
 * - `kind`, `text` and `icon`;
 * - `describe(record, catalogue)`: its row's `{subtitle, value, badge}`;
 * - `valuesOf(record, catalogue)`: what the form starts with, for a new record too;
 * - `Fields`: the form's fields;
 * - `read(values, catalogue, {startValues, spareId})`: `{fields}`, or `{record}` with any
 *   writes that go `first` or `afterwards`;
 * - optionally `canArrange`, `keptForNext` (fields that "Save and add another"
 *   carries over), `Status` (shown in a row) and `Action` (beside "Add").
 */
export default function RecordSection({section, disabled}) {
  const {kind, text, canArrange, Action} = section;
  const {isPhone} = useLayout();
  const count = useList(kind).length;
  const [query, setQuery] = useState('');
  const sought = useDeferredValue(query.trim());
  const [isArranging, setArranging] = useState(false);
  const {editing, setEditing, edit, add} = useEditing(kind);

  return (
    <>
      <Row wrap>
        {text.search ? (
          <SearchField
            label={text.search}
            value={query}
            onChangeText={setQuery}
            style={styles.search}
          />
        ) : (
          !isPhone && <Heading level={2} title={text.title} />
        )}
        {Action && <Action disabled={disabled} />}
        {canArrange && count > 1 && (
          <Chip
            title={manageText.arrange}
            selected={isArranging}
            disabled={disabled}
            onPress={() => setArranging(!isArranging)}
          />
        )}
        <Button
          variant="accent"
          icon="plus"
          title={text.add}
          disabled={disabled}
          onPress={add}
          style={isPhone && styles.wide}
        />
      </Row>
      <RecordList
        section={section}
        query={sought}
        isArranging={isArranging && !disabled}
        onEdit={disabled ? undefined : edit}
      />
      {editing && (
        <RecordSheet
          {...editing}
          section={section}
          onNext={setEditing}
          onClose={() => setEditing()}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  search: {flexGrow: 1, flexBasis: 280},
  wide: {flexGrow: 1},
});
