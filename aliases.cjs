const path = require('node:path');

const SOURCE_DIR = path.join(__dirname, 'src');

const FOLDERS =
  'assets|common|components|localization|navigation|services|store|theme|widgets';

// Node has built-ins of these names, so they are aliases only before a slash.
const BUILT_IN_NAMESAKES = 'domain|http';

/** Matches an import that names a folder of src/; $1 is the whole import. */
const ALIAS_PATTERN = new RegExp(
  `^((?:${FOLDERS})(?:/.*)?|(?:${BUILT_IN_NAMESAKES})/.+)$`,
);

module.exports = {ALIAS_PATTERN, SOURCE_DIR};
