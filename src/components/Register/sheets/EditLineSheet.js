import {useState} from 'react';
import {useSelector} from 'react-redux';
import Sheet from 'common/overlays/Sheet';
import {
  chosenModifiers,
  selectionProblem,
  stillOffered,
} from 'domain/menu/modifiers';
import {courseIdOf} from 'domain/orders/lines';
import {commonText} from 'localization/common';
import {registerText} from 'localization/register';
import {editLine, removeLine} from 'store/register/lineSagas';
import {selectModifierGroups} from 'store/register/menuSelectors';
import PlacementChips from '../PlacementChips';
import {useDishName} from '../useDishName';
import ItemFooter from './ItemFooter';
import LineActions from './LineActions';
import ModifierGroup from './ModifierGroup';
import NoteField from './NoteField';
import {useSubmit} from './useSubmit';

/** It saves only the fields that were touched, so that another device's edits to the rest stand. */
export default function EditLineSheet({line, onClose}) {
  const submit = useSubmit(onClose);
  const name = useDishName(line);
  const groups = useSelector(state =>
    selectModifierGroups(state, line.productId),
  );
  const [edits, setEdits] = useState({});
  const edit = field => value =>
    setEdits(before => ({...before, [field]: value}));

  const optionIds = stillOffered(
    groups,
    edits.optionIds ?? line.modifiers.map(each => each.optionId),
  );
  const modifiers = edits.optionIds
    ? chosenModifiers(groups, optionIds)
    : line.modifiers;
  const item = {...line, courseId: courseIdOf(line), ...edits, modifiers};
  const problem = edits.optionIds && selectionProblem(groups, optionIds);
  const save = () => !problem && submit(editLine, line.id, edits);
  const isUnsent = !line.sentToKitchen;

  return (
    <Sheet
      title={name}
      subtitle={isUnsent ? undefined : registerText.sentLineHint}
      hasWork={item.note !== line.note}
      onClose={onClose}
      onSubmit={save}
      footer={
        <ItemFooter
          item={item}
          action={commonText.save}
          problem={problem}
          onQty={isUnsent && edit('qty')}
          onSubmit={save}
        />
      }>
      {isUnsent && (
        <>
          {groups.map(group => (
            <ModifierGroup
              key={group.id}
              group={group}
              optionIds={optionIds}
              onChange={edit('optionIds')}
            />
          ))}
          <NoteField note={item.note} onChange={edit('note')} onSubmit={save} />
        </>
      )}
      <PlacementChips
        seat={item.seat}
        courseId={item.courseId}
        onSeat={edit('seat')}
        onCourse={isUnsent && edit('courseId')}
      />
      <LineActions
        line={line}
        saveFirst={save}
        onRemove={() => submit(removeLine, line.id)}
      />
    </Sheet>
  );
}
