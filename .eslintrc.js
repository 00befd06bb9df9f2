const fs = require('node:fs');
const path = require('node:path');

const FEATURE_NAMES = fs.readdirSync(path.join(__dirname, 'src/features'));
const TEST_FILES = ['**/tests/**', 'test/**', '*.test.ts', '*.test.tsx'];
const EXTENSIONS = ['.ts', '.tsx', '.mts', '.js'];

const BOUNDARY_ZONES = [
  {
    target: ['./src', './index.js'],
    from: ['./dev', './test', './bench'],
    message: 'The release must build without development code.',
  },
  {
    target: './src/shared',
    from: ['./src/features', './src/app'],
    message: 'Shared code imports neither a feature nor the app.',
  },
  { target: './src/features', from: './src/app', message: 'A feature does not import the app.' },
  ...FEATURE_NAMES.map(name => ({
    target: [
      './src/app',
      ...FEATURE_NAMES.filter(other => other !== name).map(other => `./src/features/${other}`),
    ],
    from: `./src/features/${name}`,
    except: ['./index.ts'],
    message: "Import from the feature's index.ts.",
  })),
];

const BARREL_IMPORTS = [
  {
    name: 'lucide-react-native',
    allowTypeImports: true,
    message: 'The barrel bundles every icon. Import lucide-react-native/icons/<name>.',
  },
  {
    name: 'date-fns',
    allowTypeImports: true,
    message: 'The barrel bundles every function. Import date-fns/<name>.',
  },
];

const NATIVE_IMPORTS = {
  group: [
    '**/native/**',
    '!@react-navigation/**',
    '**/createNativeServices',
    '@dr.pogodin/react-native-fs',
    '@react-native-async-storage/*',
    '@react-native-community/*',
    '@react-native-documents/*',
    'react-native-blob-util',
    'react-native-html-to-pdf',
    'react-native-image-picker',
    'react-native-keychain',
    'react-native-pdf',
    'react-native-print',
    'react-native-share',
  ],
  message: 'Only createNativeServices and its adapters import native modules. Use Services.',
};

const IMPURE_IMPORTS = {
  group: [
    'react',
    'react-*',
    '@react-*/*',
    '@tanstack/*',
    'nativewind',
    'openapi-fetch',
    'node:*',
    ...['application', 'components', 'hooks', 'infrastructure', 'screens', 'ui'].map(
      layer => `**/${layer}/**`,
    ),
  ],
  message: 'Domain code imports no React and no I/O.',
};

// Node has these, so tests do not notice that a phone lacks them.
const HERMES_MISSING_APIS = [
  ...[
    'DisplayNames',
    'DurationFormat',
    'ListFormat',
    'Locale',
    'PluralRules',
    'RelativeTimeFormat',
    'Segmenter',
    'supportedValuesOf',
  ].map(property => ({ object: 'Intl', property })),
  ...['formatToParts', 'formatRange', 'toSorted'].map(property => ({ property })),
  { object: 'crypto', property: 'randomUUID' },
  { object: 'crypto', property: 'subtle' },
  { object: 'AbortSignal', property: 'timeout' },
  { object: 'AbortSignal', property: 'any' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
].map(api => ({ ...api, message: 'Hermes or React Native lacks it on at least one platform.' }));

function restrictImports(...patterns) {
  return {
    '@typescript-eslint/no-restricted-imports': ['error', { paths: BARREL_IMPORTS, patterns }],
  };
}

module.exports = {
  root: true,
  extends: ['@react-native', 'prettier'],
  plugins: ['import'],
  reportUnusedDisableDirectives: true,
  settings: {
    'import/extensions': EXTENSIONS,
    'import/ignore': ['node_modules'],
    'import/parsers': { '@typescript-eslint/parser': ['.ts', '.tsx', '.mts'] },
    'import/resolver': { node: { extensions: EXTENSIONS } },
  },
  overrides: [
    {
      files: ['*.js'],
      parser: 'espree',
      parserOptions: { ecmaVersion: 'latest', ecmaFeatures: { jsx: true } },
    },
    {
      files: ['*.ts', '*.tsx', '*.mts'],
      extends: ['plugin:@typescript-eslint/recommended'],
      rules: {
        '@typescript-eslint/no-unused-vars': [
          'error',
          { argsIgnorePattern: '^_', ignoreRestSiblings: true },
        ],
        // React Navigation's route types are registered by declaration merging.
        '@typescript-eslint/no-namespace': ['error', { allowDeclarations: true }],
        '@typescript-eslint/no-empty-object-type': [
          'error',
          { allowInterfaces: 'with-single-extends' },
        ],
        'no-void': ['error', { allowAsStatement: true }],
      },
    },
    {
      files: ['*.ts', '*.tsx', '*.mts'],
      excludedFiles: TEST_FILES,
      rules: { '@typescript-eslint/explicit-module-boundary-types': 'error' },
    },
    {
      files: ['src/**/*.{ts,tsx}', 'index.js'],
      excludedFiles: TEST_FILES,
      rules: {
        'import/no-cycle': ['error', { ignoreExternal: true }],
        'import/no-restricted-paths': ['error', { basePath: __dirname, zones: BOUNDARY_ZONES }],
        'no-restricted-globals': [
          'error',
          'Buffer',
          'TextDecoder',
          'document',
          'localStorage',
          'window',
        ],
        'no-restricted-properties': ['error', ...HERMES_MISSING_APIS],
        'no-restricted-syntax': [
          'error',
          { selector: 'Literal[value="narrowSymbol"]', message: 'It throws on Android.' },
          {
            selector: 'BinaryExpression[left.property.name="OS"][right.value="web"]',
            message: 'The app has no web branch. Pass a stand-in from dev/.',
          },
        ],
        'react-native/no-raw-text': 'error',
        ...restrictImports(NATIVE_IMPORTS),
      },
    },
    {
      files: ['src/**/domain/**/*.{ts,tsx}'],
      excludedFiles: TEST_FILES,
      rules: restrictImports(NATIVE_IMPORTS, IMPURE_IMPORTS),
    },
    {
      files: ['src/**/native/**/*.{ts,tsx}', 'src/**/createNativeServices.ts', 'index.js'],
      excludedFiles: TEST_FILES,
      rules: restrictImports(),
    },
    {
      files: TEST_FILES,
      env: { jest: true },
      rules: { 'jest/no-disabled-tests': 'error', 'jest/no-focused-tests': 'error' },
    },
    {
      // Playwright's `expect` takes a message as its second argument.
      files: ['test/e2e/**', 'test/screenshots/**'],
      rules: { 'jest/valid-expect': 'off' },
    },
  ],
};
