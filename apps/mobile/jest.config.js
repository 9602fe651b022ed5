module.exports = {
  preset: 'jest-expo',
  resolver: 'react-native-worklets/jest/resolver',
  roots: ['<rootDir>/src', '<rootDir>/test'],
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
  // Metro bundles this library from its source. Its compiled build lacks the worklet transform.
  moduleNameMapper: {
    '^react-native-gesture-handler$': 'react-native-gesture-handler/src',
    '^react-native-gesture-handler/ReanimatedSwipeable$':
      'react-native-gesture-handler/src/components/ReanimatedSwipeable',
  },
  transform: {
    '\\.mjs$': 'babel-jest',
    '\\.db$': 'jest-expo/src/preset/assetFileTransformer.js',
  },
  transformIgnorePatterns: [
    '/node_modules/(?!(react-native|@react-native|@react-navigation|expo|@expo|lucide-react-native|@shopify/flash-list|standard-navigation))',
  ],
  // The first test of a file compiles the whole app.
  testTimeout: 180_000,
};
