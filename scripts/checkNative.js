// Runs the steps of a native build that need no platform SDK.
const assert = require('node:assert');
const fs = require('node:fs');

const { dependencies } = require('../package.json');
const { runCli } = require('./runCli');

const OUTPUT_DIRECTORY = 'build/codegen';

const NATIVE_PACKAGES = Object.keys(dependencies)
  .filter(name => fs.existsSync(`node_modules/${name}/android`))
  .map(name => require(`../node_modules/${name}/package.json`));

function runAutolinking(command, platform) {
  const args = [command, '--platform', platform, '--json'];
  return JSON.parse(runCli('expo/bin/autolinking', args));
}

function listLinkedPackageNames(platform) {
  const reactNativeConfig = runAutolinking('react-native-config', platform);
  const expoPlatform = platform === 'ios' ? 'apple' : platform;
  const { modules } = runAutolinking('resolve', expoPlatform);
  return [
    ...Object.keys(reactNativeConfig.dependencies),
    ...modules.map(expoModule => expoModule.packageName),
  ];
}

function runCodegen(platform) {
  const outputPath = `${OUTPUT_DIRECTORY}/${platform}`;
  fs.rmSync(outputPath, { recursive: true, force: true });
  runCli('react-native/cli.js', [
    'codegen',
    `--platform=${platform}`,
    `--outputPath=${outputPath}`,
  ]);
  return fs.readdirSync(outputPath, { recursive: true });
}

for (const platform of ['android', 'ios']) {
  const linkedNames = listLinkedPackageNames(platform);
  const generatedFiles = runCodegen(platform);
  for (const { name, codegenConfig } of NATIVE_PACKAGES) {
    assert(linkedNames.includes(name), `${platform}: ${name} is not linked`);
    if (codegenConfig) {
      const headerName = `${codegenConfig.name}.h`;
      assert(
        generatedFiles.some(filePath => filePath.endsWith(headerName)),
        `${platform}: codegen did not write ${headerName} for ${name}`,
      );
    }
  }
  console.log(`${platform}: ${NATIVE_PACKAGES.length} native packages linked`);
}
