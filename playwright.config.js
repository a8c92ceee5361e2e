const {defineConfig} = require('@playwright/test');
const {launchOptions} = require('./test/Chromium');

const port = process.env.TEST_PORT ?? '8090';
const baseURL = `http://127.0.0.1:${port}`;

module.exports = defineConfig({
  testDir: 'test/browser',
  testMatch: '*.spec.js',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 60000,
  expect: {timeout: 10000},
  use: {baseURL, launchOptions, viewport: {width: 390, height: 844}, locale: 'en-US', screenshot: 'only-on-failure'},
  webServer: {
    // Without the client, saving a file does not reload the page under a running test.
    command: 'npm run dev -- --no-client --no-live-reload',
    env: {PORT: port},
    url: baseURL,
    timeout: 300000,
  },
});
