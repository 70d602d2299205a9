const {defineConfig} = require('@playwright/test');
const {findChromium} = require('./e2e/support/findChromium');

module.exports = defineConfig({
  testDir: 'e2e',
  globalSetup: './e2e/support/buildServerAndPreview.js',
  forbidOnly: Boolean(process.env.CI),
  fullyParallel: true,
  reporter: 'list',
  timeout: 180_000,
  expect: {timeout: 20_000},
  use: {
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromium(),
      // Hinting rounds glyph widths, so text would wrap unlike on a phone.
      args: ['--font-render-hinting=none'],
    },
  },
});
