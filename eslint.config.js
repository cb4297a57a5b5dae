import {readdirSync} from 'node:fs';
import {builtinModules} from 'node:module';
import reactNative from '@react-native/eslint-config/flat';
import importPlugin from 'eslint-plugin-import';
import globals from 'globals';
import {ALIAS_PATTERN, SOURCE_DIR} from './aliases.cjs';

const SCREENS = [
  'App.js',
  'assets',
  'common',
  'components',
  'navigation',
  'theme',
  'widgets',
];

/** For each folder, the parts of src/ that it may not import. */
const OUT_OF_REACH = {
  'src/localization': [...SCREENS, 'store', 'services', 'http', 'domain'],
  'src/domain': [...SCREENS, 'store', 'services', 'http'],
  'src/http': [...SCREENS, 'store', 'services'],
  'src/services': [...SCREENS, 'store'],
  'src/store': [...SCREENS, 'services'],
  'src/common': [
    'components',
    'navigation',
    'widgets',
    'store',
    'services',
    'http',
  ],
  'src/widgets': ['components', 'navigation'],
  'src/components': ['navigation'],
  server: [...SCREENS, 'store', 'services', 'http'],
};

/**
 * The folders of src/domain, lowest first. Each may import the rows above its own in this list,
 * and the loose files of src/domain, which import only each other.
 */
const DOMAIN_LAYERS = [
  ['format', 'splits', 'staff'],
  ['pairing', 'settings'],
  ['catalogue'],
  ['menu'],
  ['orders'],
  ['payments'],
  ['history', 'printing', 'refunds'],
  ['conflicts', 'reports'],
  ['records'],
  ['changes/ordering', 'changes/printing', 'changes/staff'],
  ['changes/paying', 'changes/restoring'],
  ['changes/adjusting', 'changes/attention', 'changes/splitting'],
  ['engine'],
  ['sync'],
];

const domainZone = (target, allowed) => ({
  target: `src/domain/${target}`,
  from: 'src/domain/*/**/*.js',
  except: allowed.map(folder => `**/src/domain/${folder}/**`),
  message: 'See DOMAIN_LAYERS in eslint.config.js.',
});

const importZones = [
  domainZone('*.js', []),
  ...DOMAIN_LAYERS.flatMap((row, index) =>
    row.map(folder =>
      domainZone(folder, [folder, ...DOMAIN_LAYERS.slice(0, index).flat()]),
    ),
  ),
  ...Object.entries(OUT_OF_REACH).map(([target, parts]) => ({
    target,
    from: parts.map(part => `src/${part}`),
    message: 'Imports go one way: see the top of docs/architecture.md.',
  })),
  ...readdirSync(`${SOURCE_DIR}/components`).map(screen => ({
    target: `src/components/${screen}`,
    from: 'src/components',
    except: [screen],
    message: 'What two screens share goes in src/widgets or src/common.',
  })),
  {
    target: 'src',
    from: ['server', 'test'],
    message: 'The app ships without these.',
  },
];

const NODE_IMPORTS = {
  regex: `^(node:.*|${builtinModules.join('|')})$`,
  message: 'A device has no Node built-ins.',
};
const REACT_NATIVE_IMPORTS = {
  regex: 'react-native|^@react-navigation/',
  message: 'This folder also runs in plain Node.',
};

const STORE_HOOKS = {
  name: 'react-redux',
  importNames: ['connect', 'useDispatch', 'useSelector'],
  message: 'A part that needs the store goes in src/widgets.',
};

const MISSING_IN_HERMES = 'Hermes does not have it.';
const NOT_PURE = 'The domain is pure: take the time or the id as an argument.';

const hermesGlobals = ['structuredClone', 'TextDecoder', 'crypto'].map(
  name => ({name, message: MISSING_IN_HERMES}),
);
const hermesProperties = [
  {property: 'toSorted', message: MISSING_IN_HERMES},
  {object: 'Object', property: 'groupBy', message: MISSING_IN_HERMES},
];

const COLOUR_LITERAL = {
  selector:
    'Literal[value=/^(#([0-9a-f]{3,4}|[0-9a-f]{6}|[0-9a-f]{8})$|(rgb|hsl)a?\\()/i]',
  message: 'Take colours from the theme.',
};
const CLOCK_OR_RANDOM = [
  'MemberExpression[object.name=/^(Date|performance)$/][property.name="now"]',
  'MemberExpression[object.name="Math"][property.name="random"]',
  'NewExpression[callee.name="Date"][arguments.length=0]',
  'CallExpression[callee.name="moment"][arguments.length=0]',
  'CallExpression[callee.name=/^set(Timeout|Interval)$/]',
  'ImportDeclaration[source.value=/^nanoid/]',
].map(selector => ({selector, message: NOT_PURE}));

const PACKAGE_IMPORT = `^(?!\\.|${ALIAS_PATTERN.source})`;

const TESTS = ['**/*.test.js'];

export default [
  {
    ignores: [
      '.cache',
      'android',
      'coverage',
      'data',
      'dist',
      'e2e/scratch*',
      'ios',
      'playwright-report',
      'test-results',
    ],
  },
  // The project has no Flow, so ESLint's own, quicker parser reads it.
  ...reactNative.filter(config => !config.plugins?.['ft-flow']),
  {
    languageOptions: {
      globals: {...globals.es2025, ...globals['shared-node-browser']},
      parserOptions: {ecmaVersion: 'latest', ecmaFeatures: {jsx: true}},
    },
    plugins: {import: importPlugin},
    settings: {
      'import/resolver': {node: {paths: [SOURCE_DIR]}},
      'import/ignore': ['node_modules', '\\.(cjs|json|svg)$'],
    },
    rules: {
      'import/default': 'error',
      'import/export': 'error',
      'import/named': 'error',
      'import/namespace': ['error', {allowComputed: true}],
      'import/no-cycle': ['error', {ignoreExternal: true}],
      'import/no-duplicates': 'error',
      'import/no-unresolved': ['error', {ignore: [PACKAGE_IMPORT]}],
      'no-undef': 'error',
      'no-unused-vars': [
        'error',
        {argsIgnorePattern: '^_', ignoreRestSiblings: true},
      ],
      'no-var': 'error',
      'prefer-const': 'error',
    },
  },
  {
    files: ['src/**/*.js', 'server/**/*.js'],
    ignores: TESTS,
    rules: {
      'import/no-restricted-paths': [
        'error',
        {basePath: import.meta.dirname, zones: importZones},
      ],
    },
  },
  {
    files: ['src/**/*.js'],
    ignores: TESTS,
    rules: {
      'no-console': 'error',
      'no-restricted-globals': ['error', ...hermesGlobals],
      'no-restricted-imports': ['error', {patterns: [NODE_IMPORTS]}],
      'no-restricted-properties': ['error', ...hermesProperties],
    },
  },
  {
    files: ['src/**/*.js'],
    ignores: [...TESTS, 'src/theme/**'],
    rules: {
      'no-restricted-syntax': ['error', COLOUR_LITERAL],
      'react-native/no-color-literals': 'error',
    },
  },
  {
    files: ['src/common/**/*.js'],
    ignores: TESTS,
    rules: {
      'no-restricted-imports': [
        'error',
        {paths: [STORE_HOOKS], patterns: [NODE_IMPORTS]},
      ],
    },
  },
  {
    files: ['src/{domain,http,localization,store}/**/*.js'],
    ignores: TESTS,
    rules: {
      'no-restricted-imports': [
        'error',
        {patterns: [NODE_IMPORTS, REACT_NATIVE_IMPORTS]},
      ],
    },
  },
  {
    files: ['src/domain/**/*.js'],
    ignores: TESTS,
    rules: {
      'no-restricted-syntax': ['error', COLOUR_LITERAL, ...CLOCK_OR_RANDOM],
    },
  },
  {
    files: [
      '*.{js,cjs}',
      '{bench,e2e,scripts,server,simulation,test}/**/*.{js,cjs}',
      ...TESTS,
    ],
    languageOptions: {globals: globals.node},
  },
  {
    files: ['**/*.web.js', '{bench,e2e,web}/**/*.js'],
    languageOptions: {globals: globals.browser},
  },
  {files: ['test/**/*.js'], languageOptions: {globals: globals.jest}},
];
