const assert = require('node:assert/strict');
const getNativePackages = require('./getNativePackages');
const runReactNative = require('./runReactNative');

/** Asserts that autolinking finds exactly the runtime packages that have native code. */
module.exports = function checkAutolinking({ platform }) {
  const { dependencies } = JSON.parse(runReactNative(['config']));
  const linkedNames = Object.keys(dependencies).filter(
    name => dependencies[name].platforms[platform],
  );
  const expectedNames = getNativePackages().map(({ name }) => name);

  assert.deepEqual(linkedNames.sort(), expectedNames.sort());
  return `autolinking finds ${linkedNames.length} packages`;
};
