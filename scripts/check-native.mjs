// Checks the native configuration and the bundles in dist/. Run after `npm run export:native`.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';

const APPLICATION_ID = 'com.candlebusinessrecords.pourbook';

const readJson = (path) => JSON.parse(readFileSync(path, 'utf8'));
const runJsonCommand = (command, commandArguments) =>
  JSON.parse(execFileSync(command, [...commandArguments, '--json'], { encoding: 'utf8' }));

function checkConfiguration() {
  const config = runJsonCommand('node', ['scripts/expo.cjs', 'config', '--type', 'introspect']);
  const { ios, android } = config._internal.modResults;
  const { manifest } = android.manifest;

  assert.equal(config.version, readJson('package.json').version);
  assert.deepEqual(
    [config.ios.bundleIdentifier, config.android.package],
    [APPLICATION_ID, APPLICATION_ID],
  );
  assert.deepEqual(ios.entitlements, {});
  assert.equal(ios.infoPlist.UIBackgroundModes, undefined);
  assert.ok(
    ios.infoPlist.UIApplicationSceneManifest,
    'Info.plist lacks UIApplicationSceneManifest',
  );
  assert.equal(config.android.googleServicesFile, undefined);
  assert.equal(manifest.application[0].$['android:allowBackup'], 'false');
  assert.deepEqual(
    manifest.application[0].activity.map(({ $ }) => [$['android:name'], $['android:launchMode']]),
    [['.MainActivity', 'singleTop']],
  );

  // Introspection omits permissions from library manifests. INTERNET is removed in release builds.
  const listPermissions = (isRemoved) =>
    manifest['uses-permission']
      .filter(({ $ }) => ($['tools:node'] === 'remove') === isRemoved)
      .map(({ $ }) => $['android:name'].split('.').at(-1));
  assert.deepEqual(listPermissions(false).sort(), ['INTERNET', 'VIBRATE']);
  for (const name of [
    'RECEIVE',
    'SYSTEM_ALERT_WINDOW',
    'READ_EXTERNAL_STORAGE',
    'WRITE_EXTERNAL_STORAGE',
    'READ_APP_BADGE',
  ]) {
    assert.ok(listPermissions(true).includes(name), `Permission is not blocked (name=${name})`);
  }
}

function checkMinimumVersion(packageName, minimumVersion) {
  const { version } = readJson(`node_modules/${packageName}/package.json`);
  assert.ok(
    version.localeCompare(minimumVersion, 'en', { numeric: true }) >= 0,
    `${packageName} is outdated (version=${version}, minimumVersion=${minimumVersion})`,
  );
}

function checkAutolinking(platform) {
  const { modules } = runJsonCommand('npx', [
    '--no-install',
    'expo-modules-autolinking',
    'resolve',
    '--platform',
    platform,
  ]);
  assert.match(
    JSON.stringify(modules),
    /StoreBillingModule/,
    `store-billing is not autolinked (platform=${platform})`,
  );
}

function checkBundle(platform) {
  const { sources } = readJson(
    `dist/${readJson('dist/metadata.json').fileMetadata[platform].bundle}.map`,
  );
  assert.ok(
    sources.includes('/src/root.tsx'),
    `Source map lacks /src/root.tsx (platform=${platform})`,
  );
  assert.deepEqual(
    sources.filter((source) => /^\/(dev|e2e|bench)\/|^\/src\/.*\.test\./.test(source)),
    [],
  );
}

checkConfiguration();
checkMinimumVersion('react-native-keyboard-controller', '1.21.12');
['apple', 'android'].forEach(checkAutolinking);
['ios', 'android'].forEach(checkBundle);
console.log('Native configuration, autolinking and bundle contents are as expected.');
