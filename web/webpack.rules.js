const inPackages = (...names) => new RegExp(`node_modules[\\\\/](${names.join('|')})[\\\\/]`);

const shippedUntranspiled = inPackages('expo[\\w-]*', 'react-native-(image-picker|reanimated|worklets)');

exports.rulesFor = (mode) => [
  // React Native libraries leave extensions off so that the bundler can pick a platform's file.
  {test: /\.m?js$/, resolve: {fullySpecified: false}},
  {
    test: /\.(js|tsx?)$/,
    exclude: {and: [/node_modules/], not: [shippedUntranspiled]},
    loader: 'babel-loader',
    options: {
      configFile: false,
      envName: mode,
      // Some files are CommonJS, and break if Babel adds its helpers to them as imports.
      sourceType: 'unambiguous',
      // Webpack can only shake out what is still an ES module.
      presets: [['module:@react-native/babel-preset', {disableImportExportTransform: true}]],
      plugins: ['react-native-worklets/plugin'],
    },
  },
  // These call require() from ES modules.
  {
    test: /\.js$/,
    include: inPackages('react-native-reanimated', '@react-native-vector-icons'),
    type: 'javascript/auto',
  },
  {test: /\.(png|ttf|onnx|txt)$/, type: 'asset/resource'},
  {test: /\.css$/, type: 'asset/source'},
];
