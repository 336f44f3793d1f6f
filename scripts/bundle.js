// Builds both release bundles with the options that Gradle and Xcode use.
const assert = require('node:assert');
const { execFileSync } = require('node:child_process');
const fs = require('node:fs');
const path = require('node:path');

const { runCli } = require('./runCli');

const OUTPUT_DIRECTORY = 'build/bundles';
const MAX_BYTECODE_BYTES = 6_500_000;

const HERMESC_BY_HOST = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

function buildBundle(platform) {
  const bundlePath = `${OUTPUT_DIRECTORY}/${platform}.jsbundle`;
  runCli('react-native/cli.js', [
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    '--minify=false',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${bundlePath}.map`,
    `--assets-dest=${OUTPUT_DIRECTORY}/${platform}`,
  ]);
  return bundlePath;
}

function assertNoDevModules(bundlePath) {
  const { sources } = JSON.parse(fs.readFileSync(`${bundlePath}.map`, 'utf8'));
  const modulePaths = sources.map(source => path.relative('.', source));
  // Without this check, a change of the path format would hide every dev/ module.
  assert(
    modulePaths.includes('index.js'),
    `${bundlePath}.map does not list index.js`,
  );
  const devPaths = modulePaths.filter(modulePath =>
    modulePath.startsWith(`dev${path.sep}`),
  );
  assert(
    devPaths.length === 0,
    `${bundlePath} contains ${devPaths.join(', ')}`,
  );
}

function compileBytecode(bundlePath) {
  const bytecodePath = `${bundlePath}.hbc`;
  const hermescPath = `node_modules/hermes-compiler/hermesc/${HERMESC_BY_HOST[process.platform]}`;
  const flags = ['-w', '-O', '-emit-binary', '-output-source-map'];
  execFileSync(hermescPath, [...flags, '-out', bytecodePath, bundlePath]);
  return bytecodePath;
}

fs.mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
for (const platform of ['android', 'ios']) {
  const bundlePath = buildBundle(platform);
  assertNoDevModules(bundlePath);
  const byteCount = fs.statSync(compileBytecode(bundlePath)).size;
  assert(
    byteCount <= MAX_BYTECODE_BYTES,
    `${platform}: byteCount=${byteCount} exceeds MAX_BYTECODE_BYTES=${MAX_BYTECODE_BYTES}`,
  );
  console.log(`${platform}: ${(byteCount / 1e6).toFixed(2)} MB of bytecode`);
}
