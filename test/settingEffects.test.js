import {readdirSync, readFileSync} from 'node:fs';
import {join} from 'node:path';
import {SETTINGS} from 'domain/settings/registry';
import {gapsIn} from './effectCases.js';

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

test('such a test fails if an option is not tried, or does the same as another', () => {
  const cases = [
    ['nearest', 1850],
    ['up', 1850],
    [null, 1840],
  ];
  expect(gapsIn('rounding.mode', cases)).toEqual([
    '“down” is not tried',
    '“up” does the same as “nearest”',
  ]);
});
