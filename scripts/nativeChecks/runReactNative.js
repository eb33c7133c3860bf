const { spawnSync } = require('node:child_process');

/** Runs the React Native CLI with `args` and returns its standard output. */
module.exports = function runReactNative(args) {
  const { status, stdout, stderr } = spawnSync(
    process.execPath,
    ['node_modules/react-native/cli.js', ...args],
    { encoding: 'utf8' },
  );
  if (status !== 0) {
    throw new Error(
      `react-native ${args[0]} exited with status ${status}\n${stderr}`,
    );
  }
  return stdout;
};
