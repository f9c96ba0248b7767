const {defineConfig} = require('@playwright/test');
const {getLaunchOptions, TABLET_VIEWPORT} = require('./dev/chromium');

// Not the port of `npm run dev`, so that both can run at once.
const PORT = 8091;
const baseURL = `http://127.0.0.1:${PORT}`;

module.exports = defineConfig({
  testDir: 'test/browser',
  timeout: 300000,
  reporter: 'list',
  workers: 1,
  use: {
    baseURL,
    launchOptions: getLaunchOptions(),
    hasTouch: true,
    viewport: TABLET_VIEWPORT,
  },
  webServer: {
    command: `npx metro serve --config dev/metro.config.js --host 127.0.0.1 --port ${PORT}`,
    url: baseURL,
  },
});
