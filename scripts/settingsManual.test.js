import {readFileSync} from 'node:fs';
import {MANUAL_PATH, settingsManual} from './settingsManual.js';

// Prettier pads the page's tables.
const withoutPadding = page =>
  page.replace(/ +/g, ' ').replace(/-{3,}/g, '---');

test('docs/settings.md is current (run scripts/writeSettingsManual.js)', () => {
  expect(withoutPadding(readFileSync(MANUAL_PATH, 'utf8'))).toBe(
    withoutPadding(settingsManual()),
  );
});
