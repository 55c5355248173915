const { defineConfig } = require('@playwright/test');

const { getLaunchOptions } = require('./scripts/chromium.cjs');

const PORT = 4173;
const baseURL = `http://127.0.0.1:${PORT}`;

module.exports = defineConfig({
  testDir: 'e2e',
  tsconfig: './tsconfig.json',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: '75%',
  timeout: 120_000,
  expect: { timeout: 10_000 },
  reporter: 'list',
  use: {
    baseURL,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    actionTimeout: 15_000,
    launchOptions: getLaunchOptions(),
    screenshot: 'only-on-failure',
  },
  webServer: {
    command: `sirv dev/dist --single --etag --quiet --host 127.0.0.1 --port ${PORT}`,
    url: baseURL,
  },
});
