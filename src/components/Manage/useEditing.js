import {useNavigation, useRoute} from '@react-navigation/native';
import {useCallback, useEffect, useState} from 'react';
import {useSelector} from 'react-redux';
import {selectDraft} from 'store/admin/slice';
import {newId} from 'store/context';
import {useFlow} from 'store/hooks';

/** Which record's form is open. A draft, or the route's `add`, opens one at once. */
export function useEditing(kind) {
  const run = useFlow();
  const navigation = useNavigation();
  const isAskedToAdd = useRoute().params?.add;
  const draft = useSelector(selectDraft);
  const [editing, setEditing] = useState(
    draft?.kind === kind ? draft : undefined,
  );
  const edit = useCallback(record => setEditing({record}), []);
  const add = useCallback(
    async () => setEditing({record: {id: await run(newId)}, isNew: true}),
    [run],
  );

  useEffect(() => {
    if (isAskedToAdd) {
      navigation.setParams({add: false});
      add();
    }
  }, [isAskedToAdd, navigation, add]);

  return {editing, setEditing, edit, add};
}
