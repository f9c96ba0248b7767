const {chromium} = require('@playwright/test');
const which = require('which');

const TABLET_VIEWPORT = {width: 1180, height: 820};
const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

const findChromium = () => {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    EXECUTABLE_NAMES.map(name => which.sync(name, {nothrow: true})).find(
      Boolean,
    );
  if (!executablePath) {
    throw new Error(
      `None of ${EXECUTABLE_NAMES.join(', ')} is on PATH. Install Chromium or set CHROMIUM_PATH.`,
    );
  }
  return executablePath;
};

/** Returns Playwright's launch options for the installed Chromium. */
const getLaunchOptions = () => ({
  executablePath: findChromium(),
  args: [
    '--disable-background-networking',
    '--disable-component-update',
    '--disable-gpu',
    '--disable-quic',
    '--disable-sync',
    '--no-first-run',
  ],
});

/** Keeps Chromium open while callback(browser) runs, and resolves to its result. */
const runWithChromium = async callback => {
  const browser = await chromium.launch(getLaunchOptions());
  try {
    return await callback(browser);
  } finally {
    await browser.close();
  }
};

module.exports = {getLaunchOptions, runWithChromium, TABLET_VIEWPORT};
