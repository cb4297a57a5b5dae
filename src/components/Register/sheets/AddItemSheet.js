import {useState} from 'react';
import {useSelector} from 'react-redux';
import useLatestCallback from 'use-latest-callback';
import Sheet from 'common/overlays/Sheet';
import {
  chosenModifiers,
  confirmsItself,
  selectionProblem,
  startingPicks,
  stillOffered,
} from 'domain/menu/modifiers';
import {commonText} from 'localization/common';
import {useRecord} from 'store/hooks';
import {selectSettings} from 'store/records/selectors';
import {addItem} from 'store/register/lineSagas';
import {selectModifierGroups} from 'store/register/menuSelectors';
import {useDishName} from '../useDishName';
import ItemFooter from './ItemFooter';
import ModifierGroup from './ModifierGroup';
import NoteField from './NoteField';
import {useSubmit} from './useSubmit';

/** The Modifier sheet. */
export default function AddItemSheet({productId, onClose}) {
  const submit = useSubmit(onClose);
  const settings = useSelector(selectSettings);
  const product = useRecord('product', productId);
  const name = useDishName(product);
  const groups = useSelector(state => selectModifierGroups(state, productId));
  const [picks, setPicks] = useState(() => startingPicks(groups, settings));
  const [note, setNote] = useState('');
  const [qty, setQty] = useState(1);

  const optionIds = stillOffered(groups, picks);
  const problem = selectionProblem(groups, optionIds);
  const add = ids => submit(addItem, {productId, optionIds: ids, note, qty});
  const confirm = useLatestCallback(() => !problem && add(optionIds));
  const pick = ids => {
    setPicks(ids);
    if (confirmsItself(groups, ids, settings)) {
      add(ids);
    }
  };

  const item = {
    unitPriceCents: product.priceCents,
    modifiers: chosenModifiers(groups, optionIds),
    qty,
  };
  return (
    <Sheet
      title={name}
      hasWork={note !== ''}
      onClose={onClose}
      onSubmit={confirm}
      footer={
        <ItemFooter
          item={item}
          action={commonText.confirm}
          problem={problem}
          onQty={setQty}
          onSubmit={confirm}
        />
      }>
      {groups.map(group => (
        <ModifierGroup
          key={group.id}
          group={group}
          optionIds={optionIds}
          onChange={pick}
        />
      ))}
      <NoteField note={note} onChange={setNote} onSubmit={confirm} />
    </Sheet>
  );
}
