const TEST_FILES = ['*.test.ts', '*.test.tsx', '__tests__/**', 'e2e/**'];
const APP_FILES = ['index.js', 'App.tsx', 'src/**'];

const UI_LAYERS = ['screens', 'navigation', 'components', 'hooks', 'store'];

/** Imports point one way: screens, hooks, operations, db, domain. */
const FORBIDDEN_LAYERS = {
  domain: [...UI_LAYERS, 'operations', 'db', 'services', 'specs', 'styles'],
  db: [...UI_LAYERS, 'operations', 'styles'],
  operations: [...UI_LAYERS, 'styles'],
  services: [...UI_LAYERS, 'operations', 'db'],
  utils: [...UI_LAYERS, 'operations', 'db'],
  store: ['screens', 'components', 'hooks'],
  hooks: ['screens', 'components'],
  components: ['screens', 'operations', 'db'],
  screens: ['db'],
};

const IMPORT_ZONES = [
  ...Object.entries(FORBIDDEN_LAYERS).map(([layer, forbiddenLayers]) => ({
    target: `src/${layer}`,
    from: forbiddenLayers.map(forbiddenLayer => `src/${forbiddenLayer}`),
    message: `src/${layer} must not depend on ${forbiddenLayers.join(', ')}.`,
  })),
  {
    target: ['index.js', 'App.tsx', 'src'],
    from: ['dev', '__tests__', 'e2e', 'benchmarks', 'scripts'],
    message: 'The release bundle must not contain development code.',
  },
  {
    target: ['App.tsx', 'src/!(services|specs)/**', 'src/services/*.ts'],
    from: ['src/services/native', 'src/specs'],
    message: 'Only a phone entry point imports the native adapters.',
  },
];

/** Node and browsers have these, so no test would catch their use. */
const HERMES_MESSAGE = 'Hermes does not implement it.';
const HERMES_MISSING_GLOBALS = [
  'Buffer',
  'crypto',
  'Iterator',
  'structuredClone',
  'TextDecoder',
];
const HERMES_MISSING_PROPERTIES = [
  { property: 'toSorted' },
  { object: 'Array', property: 'fromAsync' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Intl', property: 'ListFormat' },
  { object: 'Intl', property: 'PluralRules' },
  { object: 'Intl', property: 'RelativeTimeFormat' },
  { object: 'Intl', property: 'Segmenter' },
];

module.exports = {
  root: true,
  extends: ['@react-native', 'plugin:import/typescript'],
  plugins: ['import'],
  ignorePatterns: ['/android', '/ios', '/dist', '/coverage', '!.*.js'],
  reportUnusedDisableDirectives: true,
  settings: {
    'import/ignore': ['node_modules'],
    'import/resolver': { node: { extensions: ['.ts', '.tsx', '.js'] } },
  },
  rules: {
    'import/no-cycle': ['error', { ignoreExternal: true }],
    'import/no-duplicates': 'error',
    'import/order': [
      'error',
      {
        groups: ['builtin', 'external', 'parent'],
        pathGroups: [{ pattern: './**', group: 'parent', position: 'after' }],
        distinctGroup: false,
        'newlines-between': 'always',
        alphabetize: { order: 'asc', caseInsensitive: true },
      },
    ],
    'no-warning-comments': ['error', { terms: ['todo', 'fixme'] }],
  },
  overrides: [
    {
      files: ['*.ts', '*.tsx', '*.mts'],
      parser: '@typescript-eslint/parser',
      plugins: ['@typescript-eslint'],
      rules: {
        '@typescript-eslint/ban-ts-comment': 'error',
        '@typescript-eslint/no-explicit-any': 'error',
        '@typescript-eslint/no-unused-vars': [
          'error',
          {
            argsIgnorePattern: '^_',
            destructuredArrayIgnorePattern: '^_',
            ignoreRestSiblings: true,
          },
        ],
      },
    },
    {
      files: ['*.ts', '*.tsx', '*.mts'],
      excludedFiles: TEST_FILES,
      rules: {
        '@typescript-eslint/explicit-function-return-type': [
          'error',
          { allowExpressions: true },
        ],
      },
    },
    {
      files: APP_FILES,
      excludedFiles: TEST_FILES,
      rules: {
        'import/no-restricted-paths': [
          'error',
          { basePath: __dirname, zones: IMPORT_ZONES },
        ],
        'no-restricted-globals': [
          'error',
          ...HERMES_MISSING_GLOBALS.map(name => ({
            name,
            message: HERMES_MESSAGE,
          })),
        ],
        'no-restricted-properties': [
          'error',
          ...HERMES_MISSING_PROPERTIES.map(restriction => ({
            ...restriction,
            message: HERMES_MESSAGE,
          })),
        ],
      },
    },
    {
      files: ['src/domain/**'],
      excludedFiles: TEST_FILES,
      rules: {
        'no-restricted-imports': [
          'error',
          { patterns: ['react', 'react-*', '@react-*'] },
        ],
        'no-restricted-syntax': [
          'error',
          {
            selector: [
              'NewExpression[callee.name="Date"][arguments.length=0]',
              'CallExpression[callee.name="dayjs"][arguments.length=0]',
              'MemberExpression[object.name="Date"][property.name="now"]',
            ].join(', '),
            message: 'Take the current time as a parameter.',
          },
        ],
      },
    },
  ],
};
