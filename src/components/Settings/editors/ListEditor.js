import {useEffect, useEffectEvent, useRef, useState} from 'react';
import {StyleSheet} from 'react-native';
import without from 'lodash/without.js';
import Button from 'common/controls/Button';
import IconButton from 'common/controls/IconButton';
import Row from 'common/primitives/Row';
import Text from 'common/primitives/Text';
import {describeValue} from 'domain/settings/describe';
import {settingsText} from 'localization/settings';
import {useFormat} from 'store/hooks';
import {colors, radii, spacing} from 'theme';
import RenameSheet from './RenameSheet';
import ValueField from './ValueField';

const movedEarlier = (list, at) => [
  ...list.slice(0, at - 1),
  list[at],
  list[at - 1],
  ...list.slice(at + 1),
];

export default function ListEditor({setting, edit, disabled}) {
  const format = useFormat();
  const {value: entries, save} = edit;
  const [renamed, setRenamed] = useState(null);
  // Numbers are kept in rising order.
  const isArranged = setting.item.type === 'text';
  return (
    <>
      <Row wrap>
        {entries.map((entry, at) => (
          <Entry
            key={entry}
            title={describeValue(setting.item, entry, format)}
            disabled={disabled}
            onMove={
              isArranged && at > 0
                ? () => save(movedEarlier(entries, at))
                : undefined
            }
            onRename={isArranged ? () => setRenamed(entry) : undefined}
            onRemove={() => save(without(entries, entry))}
          />
        ))}
      </Row>
      <NewEntry setting={setting} edit={edit} disabled={disabled} />
      {renamed && (
        <RenameSheet
          entry={renamed}
          edit={edit}
          onClose={() => setRenamed(null)}
        />
      )}
    </>
  );
}

function Entry({title, disabled, onMove, onRename, onRemove}) {
  const action = (icon, label, onPress) => (
    <IconButton variant="plain" {...{icon, label, onPress, disabled}} />
  );
  return (
    <Row style={[styles.entry, !onMove && styles.indented]}>
      {onMove
        ? action('chevron-left', settingsText.moveEarlier(title), onMove)
        : null}
      <Text variant="label" style={styles.title}>
        {title}
      </Text>
      {onRename ? action('pencil', settingsText.rename(title), onRename) : null}
      {action('x', settingsText.remove(title), onRemove)}
    </Row>
  );
}

function NewEntry({setting, edit, disabled}) {
  const [text, setText] = useState('');
  const isBlank = text.trim() === '';

  const isUntried = useRef(false);

  async function add() {
    isUntried.current = false;
    if (!isBlank && (await edit.saveTyped(text))) {
      setText(latest => (latest === text ? '' : latest));
    }
  }

  function type(typed) {
    setText(typed);
    isUntried.current = true;
    edit.clearError();
  }

  // Like every other field here, it saves what was typed when it leaves the screen.
  const addOnLeaving = useEffectEvent(() => {
    if (isUntried.current) {
      add();
    }
  });
  useEffect(() => () => addOnLeaving(), []);

  return (
    <Row>
      <ValueField
        of={setting.item}
        label={settingsText.newEntry(setting.label)}
        placeholder={settingsText.newEntryHint}
        value={text}
        isInvalid={Boolean(edit.error) && !isBlank}
        disabled={disabled}
        onChangeText={type}
        onSubmitEditing={add}
        style={styles.field}
      />
      <Button
        icon="plus"
        title={settingsText.add}
        label={settingsText.addTo(setting.label)}
        disabled={disabled || isBlank}
        onPress={add}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  entry: {
    maxWidth: '100%',
    gap: 0,
    borderRadius: radii.sm,
    backgroundColor: colors.background,
  },
  indented: {paddingLeft: spacing.lg},
  title: {flexShrink: 1, minWidth: 0},
  field: {flex: 1},
});
