import * as v from 'valibot';
import {changeText} from '../../localization/changes.js';

/** Thrown by a rule. With a `question`, an answer from the staff lifts it. */
export class Refusal {
  constructor(code, message, question) {
    Object.assign(this, {code, message}, question && {question});
  }
}

export function parseOrRefuse(schema, input) {
  const parsed = v.safeParse(schema, input, {abortEarly: true});
  if (parsed.success) {
    return parsed.output;
  }
  const [issue] = parsed.issues;
  const message = changeText.invalid(v.getDotPath(issue), issue.message);
  // The library's messages quote the input, which can be any length.
  throw new Refusal('invalid', message.slice(0, 200));
}
