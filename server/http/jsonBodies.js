import {serverText} from '../../src/localization/server.js';
import {ApiError} from './errors.js';

// Both are far beyond any real request. Past them a body of the allowed size
// could overflow the stack, or take a second to parse.
const SHAPE = {levels: 32, containers: 250_000};

/** Reads only brackets and quotes, so that such a body is refused before it is built. */
function isTooIntricate(json) {
  let depth = 0;
  let containers = 0;
  let isInText = false;
  for (let index = 0; index < json.length; index += 1) {
    const char = json[index];
    if (char === '\\') {
      index += 1;
    } else if (char === '"') {
      isInText = !isInText;
    } else if (!isInText && (char === ']' || char === '}')) {
      depth -= 1;
    } else if (!isInText && (char === '[' || char === '{')) {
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
      {parseAs: 'string'},
      (request, text, done) => (text ? parse(request, text, done) : done(null)),
    );

  app.removeAllContentTypeParsers();
  app.decorateRequest('bodyText', '');
  addParser('application/json', (request, text, done) => {
    request.bodyText = text;
    return isTooIntricate(text)
      ? done(new ApiError(413, 'tooLarge', serverText.tooIntricate(SHAPE)))
      : parseJson(request, text, done);
  });
  addParser('*', (_request, _text, done) =>
    done(new ApiError(415, 'invalid', serverText.notJson)),
  );
}
