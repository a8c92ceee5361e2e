const shippedAsModules = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  'standard-navigation',
  '@shopify',
  '@notifee',
  'react-error-boundary',
  'p-limit',
  'p-timeout',
  'yocto-queue',
];

module.exports = {
  preset: '@react-native/jest-preset',
  testEnvironment: './test/fakes/ZonedEnvironment.js',
  testMatch: ['**/__test__/**/*.test.js'],
  transform: {'\\.ttf$': '@react-native/jest-preset/jest/assetFileTransformer.js'},
  transformIgnorePatterns: [`node_modules/(?!${shippedAsModules.join('|')})`],
};
