const shippedAsModules = ['(jest-)?react-native', '@react-native', '@notifee', 'p-limit', 'p-timeout', 'yocto-queue'];

module.exports = {
  preset: '@react-native/jest-preset',
  testEnvironment: './test/fakes/ZonedEnvironment.js',
  testMatch: ['**/__test__/**/*.test.js'],
  transformIgnorePatterns: [`node_modules/(?!${shippedAsModules.join('|')})`],
};
