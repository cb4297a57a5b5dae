import {kindOf} from 'domain/records/kinds';

/** What the replica has changed since it was last asked, in the form that Redux takes. */
export const shownRecords = replica =>
  replica.takeTouched().map(({kind, id}) => {
    const data = replica.get(kind, id);
    const isWaiting =
      Boolean(data) &&
      replica.isWaiting({kind, id}) &&
      kindOf(kind).countsAsWaiting(data);
    return {kind, id, data, isWaiting};
  });
