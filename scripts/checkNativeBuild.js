// Runs the steps of a native build that need neither the Android SDK nor Xcode.
const { mkdirSync, rmSync } = require('node:fs');
const path = require('node:path');
const checkAutolinking = require('./nativeChecks/checkAutolinking');
const checkCodegen = require('./nativeChecks/checkCodegen');
const checkReleaseBundle = require('./nativeChecks/checkReleaseBundle');

const PLATFORMS = ['android', 'ios'];
const CHECKS = [checkAutolinking, checkCodegen, checkReleaseBundle];

process.chdir(path.join(__dirname, '..'));

for (const platform of PLATFORMS) {
  const outputDirectory = path.resolve('build', 'native', platform);
  rmSync(outputDirectory, { recursive: true, force: true });
  mkdirSync(outputDirectory, { recursive: true });

  for (const runCheck of CHECKS) {
    console.log(`${platform}: ${runCheck({ platform, outputDirectory })}`);
  }
}
