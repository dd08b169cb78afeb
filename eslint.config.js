const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');

const APP_VIEW_LAYERS = ['screens', 'navigation', 'components', 'hooks'].map(
  (layer) => `app/src/${layer}`,
);

const listDomainPaths = (directories) => directories.map((directory) => `domain/src/${directory}`);
const DISCIPLINES = ['lifting', 'running', 'scheduling'];

// `planning` may import the disciplines, and they may import only `sessions`.
const PLANNER_ZONES = ['sessions', ...DISCIPLINES].map((directory) => ({
  target: `domain/src/${directory}`,
  from: listDomainPaths(['planning', ...DISCIPLINES].filter((other) => other !== directory)),
}));

// Each `target` may not import from its `from` paths.
const IMPORT_ZONES = [
  ...PLANNER_ZONES,
  { target: 'domain', from: ['app', 'server', 'dev', 'test', 'bench'] },
  { target: 'server', from: ['app', 'dev', 'test', 'bench'] },
  { target: 'app', from: ['server', 'dev', 'test', 'bench'] },
  { target: 'dev', from: ['test', 'bench'] },
  { target: 'app/src/services', from: [...APP_VIEW_LAYERS, 'app/src/stores', 'app/src/sync'] },
  { target: 'app/src/sync', from: [...APP_VIEW_LAYERS, 'app/src/stores'] },
  { target: 'app/src/stores', from: APP_VIEW_LAYERS },
  { target: ['app/src/components', 'app/src/hooks'], from: 'app/src/screens' },
  { target: APP_VIEW_LAYERS, from: ['app/src/sync', 'app/src/services'] },
];

// Prettier turns a stray space between two tags into `{' '}`, which a browser accepts anywhere.
const SPACE_OUTSIDE_TEXT = {
  selector: `:matches(JSXFragment, JSXElement[openingElement.name.name!=/Text$|^Note$/]) > JSXExpressionContainer > Literal[value=' ']`,
  message: 'React Native renders a string only inside a text component.',
};

// Expo declares every browser global. Phones lack most of them, and eslint-plugin-import serialises
// the whole list for each import that it follows, which doubles the time of a run.
function removeGlobals(config) {
  return { ...config, languageOptions: { ...config.languageOptions, globals: {} } };
}

module.exports = defineConfig([
  globalIgnores(['**/dist/', '**/.expo/', 'app/ios/', 'app/android/', 'test-results/']),
  expoConfig.map(removeGlobals),
  {
    languageOptions: { globals: { ...globals['shared-node-browser'], require: 'readonly' } },
    rules: {
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'prefer-const': 'error',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    ignores: ['**/*.test.js', '**/*.test.jsx'],
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones: IMPORT_ZONES }],
    },
  },
  {
    files: ['**/*.jsx'],
    rules: { 'no-restricted-syntax': ['error', SPACE_OUTSIDE_TEXT] },
  },
  {
    files: ['dev/app/**'],
    languageOptions: { globals: { document: 'readonly', process: 'readonly' } },
  },
  {
    files: [
      '*.js',
      '*/*.config.js',
      '**/*.test.js',
      'server/**',
      'dev/server/**',
      'test/**',
      'bench/**',
    ],
    languageOptions: { globals: globals.node },
  },
  {
    files: ['app/**/*.test.{js,jsx}', 'test/app/**', 'test/suites/app/**'],
    languageOptions: { globals: globals.jest },
  },
]);
