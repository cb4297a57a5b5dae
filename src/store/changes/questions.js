import {call} from 'redux-saga/effects';
import {ask, requireManager} from 'store/prompts/sagas';

/** Asks what a rule wants to know. Returns the attempt with the answer in it, if one was given. */
export function* answered(attempt, question) {
  const answer =
    question.kind === 'manager'
      ? yield call(requireManager, question.title)
      : yield call(ask, question);
  if (answer === undefined || answer === false) {
    return undefined;
  }
  switch (question.kind) {
    case 'manager':
      return {...attempt, approvedBy: answer};
    case 'confirm':
      return {...attempt, confirmed: [...attempt.confirmed, question.name]};
    default:
      return {
        ...attempt,
        payload: {...attempt.payload, [question.field]: answer},
      };
  }
}
