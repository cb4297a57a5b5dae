import {existsSync} from 'node:fs';
import {pathToFileURL} from 'node:url';
import {ALIAS_PATTERN, SOURCE_DIR} from '../aliases.cjs';

const SOURCE_URL = pathToFileURL(`${SOURCE_DIR}/`);
const LODASH_FUNCTION = /^lodash\/\w+$/;

function baseOf(specifier, parentURL) {
  if (!parentURL || parentURL.includes('/node_modules/')) {
    return null;
  }
  if (ALIAS_PATTERN.test(specifier)) {
    return SOURCE_URL;
  }
  return specifier.startsWith('.') ? parentURL : null;
}

/** Node's resolve hook: reads aliases and extensionless imports as Metro does. */
export function resolve(specifier, context, nextResolve) {
  if (LODASH_FUNCTION.test(specifier)) {
    return nextResolve(`${specifier}.js`, context);
  }
  const base = baseOf(specifier, context.parentURL);
  const file =
    base &&
    [`${specifier}.js`, `${specifier}/index.js`, specifier]
      .map(candidate => new URL(candidate, base))
      .find(existsSync);
  return nextResolve(file?.href ?? specifier, context);
}
