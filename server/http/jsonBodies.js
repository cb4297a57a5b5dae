import {serverText} from '../../src/localization/server.js';
import {ApiError} from './errors.js';

/** Far deeper than any change, and far from what would overflow the stack later on. */
export const DEEPEST_NESTING = 32;

const isDeeperThan = (levels, value) =>
  typeof value === 'object' &&
  value !== null &&
  (levels === 0 ||
    Object.values(value).some(inner => isDeeperThan(levels - 1, inner)));

/** Takes JSON of a bounded depth, or no body at all, whatever type a client gives that. */
export function acceptJsonBodies(app) {
  const parseJson = app.getDefaultJsonParser('remove', 'remove');
  const addParser = (type, parse) =>
    app.addContentTypeParser(
      type,
      {parseAs: 'string'},
      (request, text, done) => (text ? parse(request, text, done) : done(null)),
    );

  app.removeAllContentTypeParsers();
  addParser('application/json', (request, text, done) =>
    parseJson(request, text, (error, body) =>
      isDeeperThan(DEEPEST_NESTING, body)
        ? done(
            new ApiError(400, 'invalid', serverText.tooDeep(DEEPEST_NESTING)),
          )
        : done(error, body),
    ),
  );
  addParser('*', (_request, _text, done) =>
    done(new ApiError(415, 'invalid', serverText.notJson)),
  );
}
