// Runs the steps of a phone build that need neither Xcode nor the Android SDK.
import assert from 'node:assert/strict';
import {execFileSync} from 'node:child_process';
import {mkdirSync, readdirSync, readFileSync, rmSync, statSync} from 'node:fs';
import path from 'node:path';

const PLATFORMS = ['android', 'ios'];
const OUTPUT_DIRECTORY = 'build/phone';

const HERMESC_PATHS = {
  darwin: 'node_modules/hermes-compiler/hermesc/osx-bin/hermesc',
  linux: 'node_modules/hermes-compiler/hermesc/linux64-bin/hermesc',
  win32: 'node_modules/hermes-compiler/hermesc/win64-bin/hermesc.exe',
};

const FORBIDDEN_MODULE_PATTERNS = [
  /^(dev|e2e|scripts)\//,
  /\.(test|web)\.[jt]sx?$/,
  /node_modules\/(idb-keyval|leaflet|react-dom|react-native-web)\//,
];

function readJson(filePath) {
  return JSON.parse(readFileSync(filePath, 'utf8'));
}

function runReactNative(...args) {
  return execFileSync(
    process.execPath,
    ['node_modules/react-native/cli.js', ...args],
    {encoding: 'utf8'},
  );
}

function listNativePackages() {
  return Object.keys(readJson('package.json').dependencies).filter(
    packageName =>
      packageName !== 'react-native' &&
      readdirSync(`node_modules/${packageName}`).some(fileName =>
        fileName.endsWith('.podspec'),
      ),
  );
}

function checkAutolinking(platform) {
  const {project, dependencies} = JSON.parse(
    runReactNative('config', `--platform=${platform}`),
  );
  assert.ok(project[platform], `No ${platform} project was found`);

  const nativePackages = listNativePackages();
  const unlinkedPackages = nativePackages.filter(
    packageName => !dependencies[packageName]?.platforms[platform],
  );
  assert.ok(
    unlinkedPackages.length === 0,
    `Not autolinked on ${platform}: ${unlinkedPackages.join(', ')}`,
  );
  console.log(`${platform}: ${nativePackages.length} packages autolinked`);
}

function runCodegen(platform) {
  runReactNative(
    'codegen',
    `--platform=${platform}`,
    `--outputPath=${OUTPUT_DIRECTORY}/codegen`,
  );
  console.log(`${platform}: codegen succeeded`);
}

function createReleaseBundle(platform) {
  const bundlePath = `${OUTPUT_DIRECTORY}/${platform}.bundle`;
  runReactNative(
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    // As in the native builds, where hermesc does the optimizing.
    '--minify=false',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${bundlePath}.map`,
    `--assets-dest=${OUTPUT_DIRECTORY}/${platform}-assets`,
  );
  return bundlePath;
}

function checkBundleModules(bundlePath) {
  const modulePaths = readJson(`${bundlePath}.map`).sources.map(source =>
    path.relative('.', source).replaceAll(path.sep, '/'),
  );
  const forbiddenPaths = modulePaths.filter(modulePath =>
    FORBIDDEN_MODULE_PATTERNS.some(pattern => pattern.test(modulePath)),
  );
  assert.ok(
    forbiddenPaths.length === 0,
    `${bundlePath} has development or web modules:\n${forbiddenPaths.join('\n')}`,
  );
  console.log(`${bundlePath}: ${modulePaths.length} modules, none forbidden`);
}

function compileBytecode(bundlePath) {
  const bytecodePath = `${bundlePath}.hbc`;
  execFileSync(HERMESC_PATHS[process.platform], [
    '-O',
    '-w',
    '-emit-binary',
    `-out=${bytecodePath}`,
    bundlePath,
  ]);
  const sizeMb = statSync(bytecodePath).size / 1e6;
  console.log(`${bytecodePath}: ${sizeMb.toFixed(1)} MB of Hermes bytecode`);
}

rmSync(OUTPUT_DIRECTORY, {recursive: true, force: true});
mkdirSync(OUTPUT_DIRECTORY, {recursive: true});

for (const platform of PLATFORMS) {
  checkAutolinking(platform);
  runCodegen(platform);
  const bundlePath = createReleaseBundle(platform);
  checkBundleModules(bundlePath);
  compileBytecode(bundlePath);
}
