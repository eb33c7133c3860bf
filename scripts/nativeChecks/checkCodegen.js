const assert = require('node:assert/strict');
const { readdirSync } = require('node:fs');
const path = require('node:path');
const getNativePackages = require('./getNativePackages');
const runReactNative = require('./runReactNative');

/** Asserts that codegen writes files for every package that has a `codegenConfig`. */
module.exports = function checkCodegen({ platform, outputDirectory }) {
  const codegenDirectory = path.join(outputDirectory, 'codegen');
  runReactNative([
    'codegen',
    '--platform',
    platform,
    '--outputPath',
    codegenDirectory,
  ]);

  const generatedPaths = readdirSync(codegenDirectory, { recursive: true });
  const libraryNames = getNativePackages()
    .filter(({ codegenConfig }) => codegenConfig)
    .map(({ codegenConfig }) => codegenConfig.name);
  const missingNames = libraryNames.filter(
    name => !generatedPaths.some(filePath => filePath.includes(name)),
  );

  assert.deepEqual(
    missingNames,
    [],
    `Codegen wrote nothing for ${missingNames.join(', ')}`,
  );
  return `codegen generates ${libraryNames.length} libraries`;
};
