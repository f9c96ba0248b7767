const {defineConfig} = require('@playwright/test');
const {getLaunchOptions} = require('./dev/chromium');

// Not the port of `npm run dev`, so that both can run at once.
const PORT = 8091;
const baseURL = `http://127.0.0.1:${PORT}`;

module.exports = defineConfig({
  testDir: 'test/browser',
  timeout: 120000,
  reporter: 'list',
  workers: 1,
  use: {
    baseURL,
    launchOptions: getLaunchOptions(),
    hasTouch: true,
    viewport: {width: 1180, height: 820},
  },
  webServer: {
    command: `npx metro serve --config dev/metro.config.js --host 127.0.0.1 --port ${PORT}`,
    url: baseURL,
  },
});
