import {readdirSync, readFileSync} from 'node:fs';
import {join} from 'node:path';
import {SETTINGS} from 'domain/settings/registry';

const FOLDERS = ['e2e', 'server', 'src', 'test'];

const testSources = () =>
  FOLDERS.flatMap(folder =>
    readdirSync(folder, {recursive: true})
      .filter(name => /\.(test|spec)\.js$/.test(name))
      .map(name => readFileSync(join(folder, name), 'utf8')),
  );

test('every setting has a test of its effect', () => {
  const calls = testSources()
    .join('\n')
    .matchAll(/^\s*settingEffect\(\s*'([\w.]+)'/gm);
  const tested = new Set([...calls].map(([, key]) => key));
  expect(SETTINGS.map(({key}) => key).filter(key => !tested.has(key))).toEqual(
    [],
  );
});
