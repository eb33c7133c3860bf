const assert = require('node:assert/strict');
const { execFileSync } = require('node:child_process');
const { readFileSync, statSync } = require('node:fs');
const path = require('node:path');
const runReactNative = require('./runReactNative');

const HERMES_COMPILERS = {
  darwin: 'node_modules/hermes-compiler/hermesc/osx-bin/hermesc',
  linux: 'node_modules/hermes-compiler/hermesc/linux64-bin/hermesc',
};

const FORBIDDEN_SOURCE_PATTERN =
  /^(dev|test)\/|^src\/.*__tests__\/|node_modules\/react-(native-web|dom)\//;

function readSourcePaths(sourceMapPath) {
  const { sources } = JSON.parse(readFileSync(sourceMapPath, 'utf8'));
  return sources.map(source => path.relative(process.cwd(), source));
}

/** Asserts that the release bundle has no development code and compiles to Hermes bytecode. */
module.exports = function checkReleaseBundle({ platform, outputDirectory }) {
  const bundlePath = path.join(outputDirectory, 'index.bundle');
  const sourceMapPath = `${bundlePath}.map`;
  const bytecodePath = `${bundlePath}.hbc`;

  runReactNative([
    'bundle',
    ...['--platform', platform],
    ...['--entry-file', 'index.js'],
    ...['--dev', 'false'],
    // Gradle and Xcode also leave minification to Hermes.
    ...['--minify', 'false'],
    ...['--bundle-output', bundlePath],
    ...['--sourcemap-output', sourceMapPath],
    ...['--assets-dest', path.join(outputDirectory, 'assets')],
  ]);

  const sourcePaths = readSourcePaths(sourceMapPath);
  assert.ok(
    sourcePaths.includes('src/App.jsx'),
    `${sourceMapPath} does not list src/App.jsx`,
  );
  assert.deepEqual(
    sourcePaths.filter(source => FORBIDDEN_SOURCE_PATTERN.test(source)),
    [],
  );

  execFileSync(HERMES_COMPILERS[process.platform], [
    '-emit-binary',
    '-O',
    '-w',
    '-out',
    bytecodePath,
    bundlePath,
  ]);

  const sizeKib = Math.round(statSync(bytecodePath).size / 1024);
  return `${sourcePaths.length} modules compile to ${sizeKib} KiB of Hermes bytecode`;
};
