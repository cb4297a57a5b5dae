import {memo} from 'react';
import Chip from 'common/controls/Chip';
import Field from 'common/controls/Field';
import Row from 'common/primitives/Row';
import {LIMITS} from 'domain/limits';
import {hasQuickNote, toggleQuickNote} from 'domain/orders/notes';
import {registerText} from 'localization/register';
import {useSetting} from 'store/hooks';

function NoteField({note, autoFocus, onChange, onSubmit}) {
  const canType = useSetting('order.lineNotes');
  const quickNotes = useSetting('order.quickNotes');
  return (
    <>
      {canType && (
        <Field
          autoFocus={autoFocus}
          label={registerText.note}
          value={note}
          onChangeText={onChange}
          onSubmitEditing={onSubmit}
          maxLength={LIMITS.noteLength}
          enterKeyHint="done"
        />
      )}
      <Row wrap>
        {quickNotes.map(quickNote => (
          <Chip
            soft
            key={quickNote}
            title={quickNote}
            selected={hasQuickNote(note, quickNote)}
            onPress={() => onChange(toggleQuickNote(note, quickNote))}
          />
        ))}
      </Row>
    </>
  );
}

export default memo(NoteField);
