const path = require('node:path');
const HtmlWebpackPlugin = require('html-webpack-plugin');
const {DefinePlugin, IgnorePlugin} = require('webpack');
const {rulesFor} = require('./webpack.rules');

const root = path.resolve(__dirname, '..');
const host = '127.0.0.1';

module.exports = (env, {mode}) => ({
  mode,
  context: root,
  entry: './dev/index.browser.js',
  output: {path: path.join(root, 'build'), clean: true},
  devtool: mode === 'development' && 'cheap-module-source-map',
  cache: {type: 'filesystem', buildDependencies: {config: [__filename]}},
  resolve: {
    alias: {'react-native$': 'react-native-web'},
    extensions: ['.web.js', '.web.ts', '.web.tsx', '.js', '.ts', '.tsx', '.json'],
  },
  module: {
    rules: rulesFor(mode),
    // OpenCV is 10 MB of generated code that requires nothing in a browser.
    noParse: /opencv\.js$/,
  },
  optimization: {
    // The compressor inlines functions whose locals then shadow a module's variables, which crashes screens.
    minimizeOptions: {javascript: {compress: false}},
  },
  plugins: [
    new HtmlWebpackPlugin({template: 'web/index.html', favicon: 'web/favicon.svg'}),
    new DefinePlugin({
      __DEV__: mode === 'development',
      'process.env': {EXPO_OS: JSON.stringify('web'), NODE_ENV: JSON.stringify(mode)},
    }),
    new IgnorePlugin({resourceRegExp: /^\.\/locale$/, contextRegExp: /moment$/}),
    // The icons try this loader, which needs Metro. The page loads their font itself.
    new IgnorePlugin({resourceRegExp: /^expo-font$/}),
  ],
  // Paper and the icon set try optional packages that the app does not use.
  ignoreWarnings: [/Can't resolve '[^']*vector-icons\/(MaterialCommunityIcons|get-image)'/],
  // The page is only served locally, so download size is no concern.
  performance: false,
  stats: 'minimal',
  infrastructureLogging: {level: 'warn'},
  devServer: {
    host,
    port: process.env.PORT ?? 8080,
    static: false,
    hot: false,
    client: {logging: 'error', overlay: {errors: true, warnings: false, runtimeErrors: false}},
    onListening: ({server}) => console.log(`Limbal is at http://${host}:${server.address().port}/`),
  },
});
