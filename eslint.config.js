const js = require('@eslint/js');
const reactHooks = require('eslint-plugin-react-hooks');
const globals = require('globals');
const typescript = require('typescript-eslint');

// A layer may import only from the layers after it.
const LAYERS = ['components', 'hooks', 'stores', 'services', 'schemas', 'domain', 'theme'];

// The same goes for the folders of components. One that is not listed may import only from ui.
const FEATURES = [
  ...['frame', 'home', 'settings', 'browse', 'detail', 'editor', 'capture', 'import'],
  ...['lists', 'planner', 'backup', 'send', 'ui'],
];

// And for the folders of stores.
const STORES = [
  ...['startup', 'subscriptions', 'backup', 'actions'],
  ...['edit', 'preferences', 'library', 'screen'],
];

const refuseImports = (folder, patterns) => ({
  files: [`src/${folder}/**`],
  rules: { 'no-restricted-imports': ['error', { patterns }] },
});

const aboveLayer = (depth) => ({
  regex: `^(@/|(\\.\\./)+)(${['app', 'scripts', '__tests__', ...LAYERS.slice(0, depth)].join('|')})(/|$)`,
  message: `Imports point down this list only: app, ${LAYERS.join(', ')}.`,
});

const aboveFeature = (depth) => ({
  regex: `^(@/components/(?!(${FEATURES.slice(depth).join('|')})/)|(\\.\\./)+(${FEATURES.join('|')})/)`,
  message: `Import from @/components/…, and down this list only: ${FEATURES.join(', ')}.`,
});

const aboveStore = (depth) => ({
  regex: `^(@/stores/|\\.\\./)(?!(${STORES.slice(depth).join('|')})(/|$))`,
  message: `Among the stores, imports point down this list only: ${STORES.join(', ')}.`,
});

const IMPURE = { regex: '^(react|expo|zustand|axios|@react|@expo)', message: 'No React, no I/O.' };

const layerRules = [
  ...LAYERS.map((layer, depth) =>
    refuseImports(layer, [
      aboveLayer(depth),
      ...(['schemas', 'domain'].includes(layer) ? [IMPURE] : []),
      ...(layer === 'components' ? [aboveFeature(-1)] : []),
    ])
  ),
  ...FEATURES.map((feature, depth) =>
    refuseImports(`components/${feature}`, [aboveLayer(0), aboveFeature(depth)])
  ),
  ...STORES.map((store, depth) =>
    refuseImports(`stores/${store}`, [aboveLayer(LAYERS.indexOf('stores')), aboveStore(depth)])
  ),
];

const NOT_ON_HERMES = 'Works in Node and browsers, but is missing or very slow on Hermes.';

const restrictions = {
  'no-restricted-properties': [
    'error',
    ...['RelativeTimeFormat', 'DisplayNames', 'PluralRules', 'supportedValuesOf']
      .concat('Segmenter', 'ListFormat', 'Collator', 'Locale')
      .map((property) => ({ object: 'Intl', property, message: NOT_ON_HERMES })),
    ...['formatToParts', 'toSorted', 'localeCompare'].map((property) => ({
      property,
      message: NOT_ON_HERMES,
    })),
  ],
  'no-restricted-syntax': [
    'error',
    { selector: 'Literal[regex.flags=/v/]', message: NOT_ON_HERMES },
    {
      selector:
        'MemberExpression[property.name="write"][object.object.name="tables"][object.property.name=/^(lists|wishes|prices)$/]',
      message: 'Only changeLibrary writes lists, wishes and price histories.',
    },
  ],
};

module.exports = typescript.config(
  { ignores: ['dist/', 'dist-*/', '.expo/', 'android/', 'ios/', 'coverage/'] },
  js.configs.recommended,
  typescript.configs.recommended,
  {
    languageOptions: { globals: globals.node },
    rules: { '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_' }] },
  },
  {
    files: ['**/*.js', '__tests__/**'],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: ['app/**', 'src/**', 'scripts/**'],
    rules: { '@typescript-eslint/explicit-module-boundary-types': 'error' },
  },
  {
    files: ['app/**', 'src/**'],
    plugins: { 'react-hooks': reactHooks },
    rules: {
      ...reactHooks.configs.flat.recommended.rules,
      'no-console': 'error',
      ...restrictions,
    },
  },
  layerRules
);
