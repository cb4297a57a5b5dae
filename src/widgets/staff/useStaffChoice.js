import {useState} from 'react';
import {useList} from 'store/hooks';

/** Who can be chosen, and who is. The only candidate needs no tap, unless `needsTap`. */
export function useStaffChoice(isCandidate, {needsTap} = {}) {
  const people = useList('staff').filter(isCandidate);
  const [chosenId, choose] = useState();
  const chosen =
    people.length === 1 && !needsTap
      ? people[0]
      : people.find(({id}) => id === chosenId);
  return {people, chosen, choose};
}
