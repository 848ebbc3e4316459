const PURE = ['<rootDir>/src/domain/', '<rootDir>/tools/'];

module.exports = {
  // With a cold cache, the first test that renders also compiles React Native.
  testTimeout: 120000,
  projects: [
    {
      displayName: 'logic',
      testMatch: PURE.map(folder => `${folder}**/*.test.ts`),
    },
    {
      displayName: 'app',
      preset: '@react-native/jest-preset',
      testMatch: ['<rootDir>/{src,test}/**/*.test.{ts,tsx}'],
      testPathIgnorePatterns: PURE,
      // A file in test/fakes/ named after a native package stands in for it in every test.
      resolver: '<rootDir>/test/resolver.js',
      setupFiles: ['<rootDir>/test/setup.js'],
      transform: {
        '\\.(wav|ttf)$': require.resolve('@react-native/jest-preset/jest/assetFileTransformer.js'),
      },
      transformIgnorePatterns: [
        'node_modules/(?!(@react-native|react-native|@react-navigation|expo|gifted-charts|react-redux|@reduxjs|immer|@op-engineering|standard-navigation))',
      ],
    },
  ],
};
