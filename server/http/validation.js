import * as v from 'valibot';
import {serverText} from '../../src/localization/server.js';
import {ApiError} from './errors.js';

// Valibot's own messages quote what they were given, which may be huge or a password.
const plainMessage = issue =>
  issue.input === undefined
    ? serverText.missing
    : serverText.expected(issue.expected);

function refusalOf(issues) {
  const problems = issues.map(issue => [v.getDotPath(issue), issue.message]);
  const fields = Object.fromEntries(problems.filter(([field]) => field));
  const message = serverText.invalid(...problems[0]);
  return new ApiError(400, 'invalid', message, {fields});
}

/** Lets a route declare its `body`, `params` and `querystring` with valibot. */
export const validatorCompiler =
  ({schema}) =>
  input => {
    const config = {abortPipeEarly: true, message: plainMessage};
    const {success, output, issues} = v.safeParse(schema, input, config);
    return success ? {value: output} : {error: refusalOf(issues)};
  };

/** A list whose items are left to the domain. An overlong one is refused unread. */
export const listOfAtMost = most =>
  v.pipe(
    v.custom(Array.isArray, serverText.expected('Array')),
    v.maxLength(most, serverText.tooMany(most)),
  );

/** A whole number in a query string. */
export const Digits = v.pipe(
  v.string(),
  v.regex(/^\d{1,15}$/, serverText.expected('a whole number')),
  v.transform(Number),
);
