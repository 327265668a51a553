// Workers inherit this. Run with another TZ to test a different time zone.
process.env.TZ ??= 'Europe/London';

const SUPPORT_DIRECTORY = '<rootDir>/__tests__/support/jest';

/** Packages that publish only ES modules, Flow or JSX. */
const TRANSFORMED_PACKAGES = [
  'react-native',
  '@react-native',
  '@react-navigation',
  '@shopify',
  '@op-engineering',
  '@notifee',
  '@reduxjs',
  'react-redux',
  'immer',
  '@exodus/bytes',
  'ensure-string',
];
const transformIgnorePatterns = [
  `/node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')}))`,
];

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      // Plain Node starts in milliseconds, so `.test.ts` loads no React Native.
      displayName: 'unit',
      testEnvironment: 'node',
      testMatch: [
        '<rootDir>/{src,dev,scripts,benchmarks,__tests__}/**/*.test.ts',
      ],
      transformIgnorePatterns,
    },
    {
      displayName: 'app',
      preset: '@react-native/jest-preset',
      testEnvironment: `${SUPPORT_DIRECTORY}/environment.js`,
      testMatch: ['<rootDir>/{src,dev,__tests__}/**/*.test.tsx'],
      resolver: 'react-native-reanimated/jest/resolver.js',
      setupFiles: [
        'react-native-gesture-handler/jestSetup.js',
        '@shopify/react-native-skia/jestSetup.js',
        '@shopify/flash-list/jestSetup.js',
      ],
      setupFilesAfterEnv: [`${SUPPORT_DIRECTORY}/setup.js`],
      transformIgnorePatterns,
    },
  ],
};
