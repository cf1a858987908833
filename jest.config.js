const transformedPackages = [
  '@gorhom',
  '@noble',
  '@react-native',
  '@react-navigation',
  '@reduxjs',
  '@shopify',
  'gifted-charts-core',
  'immer',
  'lucide-react-native',
  'react-native',
  'react-redux',
  'standard-navigation',
];

const commonOptions = {
  roots: ['<rootDir>/src', '<rootDir>/dev', '<rootDir>/scripts'],
  transform: { '\\.(m?js|tsx?)$': 'babel-jest' },
  transformIgnorePatterns: [
    `node_modules/(?!${transformedPackages.join('|')})`,
  ],
};

module.exports = {
  // With a cold cache, a file's first render also transforms much of React Native.
  testTimeout: 120_000,
  projects: [
    {
      ...commonOptions,
      displayName: 'logic',
      testMatch: ['**/*.test.ts'],
      setupFiles: ['<rootDir>/dev/testing/setupProperties.ts'],
    },
    {
      ...commonOptions,
      displayName: 'react-native',
      testMatch: ['**/*.test.tsx'],
      preset: '@react-native/jest-preset',
      resolver: 'react-native-reanimated/jest/resolver',
      moduleNameMapper: {
        '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src',
      },
      setupFiles: [
        'react-native-gesture-handler/jestSetup',
        '@shopify/flash-list/jestSetup',
      ],
      setupFilesAfterEnv: ['<rootDir>/dev/testing/setupReactNative.ts'],
    },
  ],
};
