import {serverText} from '../../src/localization/server.js';
import {ApiError} from './errors.js';

// Both limits are far beyond any real request. Without them, a body of the allowed size could overflow
// the stack or take a second to parse.
const SHAPE = {levels: 32, containers: 250_000};

const [QUOTE, ESCAPE, OPEN_LIST, END_LIST, OPEN_OBJECT, END_OBJECT] =
  Buffer.from('"\\[]{}');

function closingQuote(bytes, opening) {
  let index = opening + 1;
  while (index < bytes.length && bytes[index] !== QUOTE) {
    index += bytes[index] === ESCAPE ? 2 : 1;
  }
  return index;
}

/** Reads only brackets and quotes, so that such a body is refused before it is built. */
function isTooIntricate(bytes) {
  let depth = 0;
  let containers = 0;
  for (let index = 0; index < bytes.length; index += 1) {
    const byte = bytes[index];
    if (byte === QUOTE) {
      index = closingQuote(bytes, index);
    } else if (byte === END_LIST || byte === END_OBJECT) {
      depth -= 1;
    } else if (byte === OPEN_LIST || byte === OPEN_OBJECT) {
      depth += 1;
      containers += 1;
      if (depth > SHAPE.levels || containers > SHAPE.containers) {
        return true;
      }
    }
  }
  return false;
}

/** Takes JSON, or no body at all, whatever type a client gives that. */
export function acceptJsonBodies(app) {
  const parseJson = app.getDefaultJsonParser('remove', 'remove');
  const addParser = (type, parse) =>
    app.addContentTypeParser(
      type,
      {parseAs: 'buffer'},
      (request, bytes, done) =>
        bytes.length > 0 ? parse(request, bytes, done) : done(null),
    );

  app.removeAllContentTypeParsers();
  app.decorateRequest('bodyText', '');
  addParser('application/json', (request, bytes, done) => {
    request.bodyText = bytes.toString();
    return isTooIntricate(bytes)
      ? done(new ApiError(413, 'tooLarge', serverText.tooIntricate(SHAPE)))
      : parseJson(request, request.bodyText, done);
  });
  addParser('*', (_request, _bytes, done) =>
    done(new ApiError(415, 'invalid', serverText.notJson)),
  );
}
