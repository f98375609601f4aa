module.exports = {
  preset: '@react-native/jest-preset',
  testMatch: ['<rootDir>/**/*.test.{ts,tsx}'],
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  transform: {
    '\\.[jt]sx?$': ['babel-jest', { configFile: require.resolve('./babel.config.js') }],
  },
  transformIgnorePatterns: [
    'node_modules/(?!(@?react-native|@react-navigation|@reduxjs|@notifee|@invertase|immer|react-redux))',
  ],
  maxWorkers: 2,
  testTimeout: 60_000,
};
