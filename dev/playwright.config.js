const config = require('../playwright.config');

module.exports = {
  ...config,
  testDir: '.',
  outputDir: '../test-results',
  webServer: { ...config.webServer, cwd: '..' },
};
