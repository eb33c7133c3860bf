const { defineConfig } = require('@playwright/test');
const which = require('which');

const PORT = Number(process.env.PREVIEW_PORT ?? 5183);

module.exports = defineConfig({
  testDir: 'test/e2e',
  testMatch: '*.spec.js',
  fullyParallel: true,
  timeout: 90000,
  expect: { timeout: 15000 },
  forbidOnly: true,
  reporter: 'list',
  use: {
    baseURL: `http://127.0.0.1:${PORT}`,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'Europe/London',
    reducedMotion: 'reduce',
    launchOptions: {
      executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium'),
    },
  },
  webServer: {
    // A production build loads faster, and can be served while `npm run dev` is running.
    command: `npm run preview -- --port ${PORT} --strictPort`,
    timeout: 180000,
    port: PORT,
    reuseExistingServer: !process.env.CI,
  },
});
