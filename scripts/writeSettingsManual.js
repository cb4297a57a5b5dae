import {writeFileSync} from 'node:fs';
import {format} from 'prettier';
import {MANUAL_PATH, settingsManual} from './settingsManual.js';

writeFileSync(
  MANUAL_PATH,
  await format(settingsManual(), {parser: 'markdown'}),
);
