import {spawnSync} from 'node:child_process';
import fs from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';

// A checkout whose npm and Vite only say that they ran, and make their folders.
const CHECKOUT = {
  'aliases.cjs': '',
  'app.json': '{}',
  'bin/npm':
    '#!/bin/sh\necho ran:install && mkdir -p node_modules/vite/bin && cp bin/vite.js node_modules/vite/bin',
  'bin/vite.js': `console.log('ran:build'); require('fs').mkdirSync('dist/web', {recursive: true});`,
  'index.js': '',
  'package-lock.json': '{}',
  'package.json': '{"type": "module"}',
  'scripts/setUp.js': fs.readFileSync(
    path.join(import.meta.dirname, 'setUp.js'),
  ),
  'src/App.js': 'first',
  'web/index.html': '',
};

let root;
const inCheckout = name => path.join(root, name);

function write(name, content) {
  fs.mkdirSync(path.dirname(inCheckout(name)), {recursive: true});
  fs.writeFileSync(inCheckout(name), content, {mode: 0o755});
}

function setUp(flag = '--web', variables = {}) {
  const {status, stdout, stderr} = spawnSync(
    process.execPath,
    [inCheckout('scripts/setUp.js'), flag],
    {
      encoding: 'utf8',
      env: {
        PATH: inCheckout('bin') + path.delimiter + process.env.PATH,
        ...variables,
      },
    },
  );
  return {status, stdout, ran: stderr.match(/(?<=ran:)\w+/g) ?? []};
}

beforeEach(() => {
  root = fs.mkdtempSync(path.join(tmpdir(), 'set-up-'));
  Object.entries(CHECKOUT).forEach(([name, content]) => write(name, content));
});

afterEach(() => fs.rmSync(root, {recursive: true}));

test('a fresh clone is installed and built once, with nothing on stdout', () => {
  expect(setUp()).toEqual({status: 0, stdout: '', ran: ['install', 'build']});
  expect(setUp().ran).toEqual([]);
});

test('only changed content makes work', () => {
  setUp();
  write('src/App.js', 'first');
  write('src/App.test.js', 'new');
  expect(setUp().ran).toEqual([]);

  write('src/App.js', 'second');
  expect(setUp().ran).toEqual(['build']);

  write('package-lock.json', '{"version": 2}');
  expect(setUp().ran).toEqual(['install', 'build']);
});

test('a failed install stops the command and is tried again', () => {
  write('bin/npm', '#!/bin/sh\nmkdir node_modules; exit 3');
  expect(setUp()).toMatchObject({status: 3, ran: []});

  write('bin/npm', CHECKOUT['bin/npm']);
  expect(setUp().ran).toEqual(['install', 'build']);
});

test('a linked node_modules is left alone', () => {
  write('other/node_modules/vite/bin/vite.js', CHECKOUT['bin/vite.js']);
  fs.symlinkSync(inCheckout('other/node_modules'), inCheckout('node_modules'));
  expect(setUp().ran).toEqual(['build']);
});

test('an install by hand builds nothing, and is not made again', () => {
  write('node_modules/vite/bin/vite.js', CHECKOUT['bin/vite.js']);
  expect(setUp('--prepare')).toMatchObject({status: 0, ran: []});
  expect(setUp().ran).toEqual(['build']);
});

test('an install by hand without the tools is completed when they are needed', () => {
  write('node_modules/fastify/index.js', '');
  expect(setUp('--prepare')).toMatchObject({status: 0, ran: []});
  expect(setUp().ran).toEqual(['install', 'build']);
});

test('packing a fresh clone builds the web app first', () => {
  expect(setUp('--prepare', {npm_package_resolved: root}).ran).toEqual([
    'install',
    'build',
  ]);
});
