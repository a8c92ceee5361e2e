const features = ['Calendar', 'Coins', 'Product', 'Reviews', 'Settings', 'Shelf', 'SmartParse', 'Summary'];

// Each part of js/ may import itself and what is listed here, so imports run one way.
const mayImport = {
  tables: [],
  rules: ['tables'],
  storage: ['rules', 'tables'],
  services: ['rules', 'tables'],
  'Theme.js': [],
  'Wording.js': ['tables'],
  state: ['storage', 'services', 'rules', 'tables', 'Wording.js'],
  controls: ['rules', 'tables', 'Theme.js', 'Wording.js'],
  ...Object.fromEntries(
    features.map((feature) => [feature, ['state', 'controls', 'rules', 'tables', 'Theme.js', 'Wording.js']]),
  ),
};

const zones = [
  ...Object.entries(mayImport).map(([part, allowed]) => ({
    target: `./js/${part}`,
    from: './js',
    except: [part, ...allowed].map((name) => `./${name}`),
  })),
  {target: './js', from: './src', message: 'Only an entry point imports src/.'},
  {target: './src', from: './js', message: 'Device adapters know nothing of the app.'},
  {target: ['./js', './src', './index.js'], from: ['./dev', './test'], message: 'Shipped code holds no stand-ins.'},
];

module.exports = {
  root: true,
  extends: ['eslint:recommended', '@react-native', 'plugin:react/jsx-runtime'],
  plugins: ['import'],
  env: {es2022: true},
  globals: {TextEncoder: 'readonly'},
  ignorePatterns: ['/build/', '/test-results/', '/playwright-report/', '!.*.js', '!.ci'],
  settings: {'import/ignore': ['node_modules']},
  rules: {
    'import/named': 'error',
    'import/no-cycle': ['error', {ignoreExternal: true}],
    'import/no-default-export': 'error',
    'import/no-restricted-paths': ['error', {zones}],
  },
  overrides: [
    {files: ['**/__test__/**'], env: {jest: true, node: true}, rules: {'import/no-restricted-paths': 'off'}},
    {files: ['dev/**', 'test/**', 'web/**'], env: {browser: true, node: true}},
  ],
};
