// Checks what can be built without a native toolchain: both Hermes bundles and the native configuration.
import assert from 'node:assert/strict';
import { execSync } from 'node:child_process';
import { globSync, readFileSync } from 'node:fs';
import { test } from 'node:test';

const HERMES_MAGIC_NUMBER = 'c61fbc03c103191f';

execSync('expo export --platform ios --platform android --source-maps', { stdio: ['ignore', 'ignore', 'inherit'] });
const { ios, android } = JSON.parse(execSync('expo config --type introspect --json'))._internal.modResults;

function readBuildFile(platform, extension) {
  return readFileSync(globSync(`dist/_expo/static/js/${platform}/*.${extension}`)[0]);
}

for (const platform of ['ios', 'android']) {
  const projectSources = JSON.parse(readBuildFile(platform, 'map')).sources.filter(
    (source) => !source.includes('node_modules'),
  );

  test(`the ${platform} bundle is Hermes bytecode`, () => {
    assert.equal(readBuildFile(platform, 'hbc').toString('hex', 0, 8), HERMES_MAGIC_NUMBER);
  });

  test(`the ${platform} bundle has the device adapters`, () => {
    assert.ok(projectSources.some((source) => source.endsWith('src/device/expo/index.ts')));
  });

  test(`the ${platform} bundle has no fake, preview or server code`, () => {
    assert.deepEqual(
      projectSources.filter((source) => /\/test\/|fake|apps\/(preview|server)\//.test(source)),
      [],
    );
  });
}

test('Android declares only the expected permissions', () => {
  const permissions = android.manifest.manifest['uses-permission']
    .filter(({ $ }) => $['tools:node'] !== 'remove')
    .map(({ $ }) => $['android:name'].replace('android.permission.', ''));

  assert.deepEqual(permissions.sort(), [
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'CAMERA',
    'FOREGROUND_SERVICE',
    'FOREGROUND_SERVICE_LOCATION',
    'INTERNET',
    'POST_NOTIFICATIONS',
    'VIBRATE',
  ]);
});

test('Android backup is off', () => {
  assert.equal(android.manifest.manifest.application[0].$['android:allowBackup'], 'false');
});

test('iOS declares only the expected permissions', () => {
  const usageKeys = Object.keys(ios.infoPlist).filter((key) => key.endsWith('UsageDescription'));

  assert.deepEqual(usageKeys.sort(), [
    'NSCameraUsageDescription',
    'NSLocalNetworkUsageDescription',
    'NSLocationWhenInUseUsageDescription',
    'NSPhotoLibraryUsageDescription',
  ]);
});

test('iOS may receive locations in the background', () => {
  assert.ok(ios.infoPlist.UIBackgroundModes.includes('location'));
});
