const { readdirSync, readFileSync } = require('node:fs');
const path = require('node:path');
const { packages } = require('../../package-lock.json');

function hasNativeCode(directory) {
  return readdirSync(directory).some(name => name.endsWith('.podspec'));
}

/**
 * Returns the package.json of every runtime package that has native code.
 * Transitive packages are included, because autolinking overlooks them.
 */
module.exports = function getNativePackages() {
  return Object.entries(packages)
    .filter(([directory, { dev, optional }]) => directory && !dev && !optional)
    .map(([directory]) => directory)
    .filter(hasNativeCode)
    .map(directory =>
      JSON.parse(readFileSync(path.join(directory, 'package.json'), 'utf8')),
    )
    .filter(({ name }) => name !== 'react-native');
};
