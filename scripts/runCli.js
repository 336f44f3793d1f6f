const { execFileSync } = require('node:child_process');

/**
 * Runs the command-line tool of an installed package.
 *
 * @param {string} modulePath For example `react-native/cli.js`.
 * @param {string[]} args
 * @returns {string} The tool's standard output. Throws on a non-zero exit code.
 */
function runCli(modulePath, args) {
  const scriptPath = `node_modules/${modulePath}`;
  return execFileSync(process.execPath, [scriptPath, ...args], {
    encoding: 'utf8',
  });
}

module.exports = { runCli };
