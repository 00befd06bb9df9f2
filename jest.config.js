// Packages that publish JSX, TypeScript or ES modules only.
const UNTRANSPILED_PACKAGES = [
  'react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@cucumber',
  '@dr.pogodin',
  '@gorhom',
  'jest-cucumber',
  'lucide-react-native',
  'nativewind',
  'react-error-boundary',
  'uuid',
];

module.exports = {
  preset: '@react-native/jest-preset',
  roots: ['<rootDir>/src', '<rootDir>/dev', '<rootDir>/test'],
  testMatch: ['**/*.test.{ts,tsx}', '**/*.steps.tsx'],
  resolver: 'react-native-worklets/jest/resolver',
  moduleNameMapper: {
    // The entry that Metro resolves. The CommonJS build evaluates every react-native export.
    '^@gorhom/bottom-sheet$': '<rootDir>/node_modules/@gorhom/bottom-sheet/src/index.ts',
    '\\.css$': '<rootDir>/test/support/emptyStylesheet.js',
  },
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [`node_modules/(?!(${UNTRANSPILED_PACKAGES.join('|')})/)`],
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/support/setUpJest.ts'],
  testTimeout: 120_000,
};
