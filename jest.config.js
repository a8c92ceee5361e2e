const shippedAsModules = ['(jest-)?react-native', '@react-native', '@notifee', 'p-limit', 'p-timeout', 'yocto-queue'];

module.exports = {
  preset: '@react-native/jest-preset',
  testMatch: ['**/__test__/**/*.test.js'],
  transformIgnorePatterns: [`node_modules/(?!${shippedAsModules.join('|')})`],
};
