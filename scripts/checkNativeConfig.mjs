// Generates the native projects from a temporary copy of the app config, and checks what they declare.
import assert from 'node:assert/strict';
import { cpSync, readdirSync, readFileSync, symlinkSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';

import { DomUtils, parseDocument } from 'htmlparser2';

import { createTemporaryDirectory, PROJECT_DIRECTORY, runExpo, runPackageScript } from './expoCli.mjs';

const PREBUILD_INPUTS = ['app.config.ts', 'package.json', 'assets', 'plugins', 'src/widgets'];

const outputDirectory = createTemporaryDirectory();
for (const input of PREBUILD_INPUTS) {
  cpSync(path.join(PROJECT_DIRECTORY, input), path.join(outputDirectory, input), { recursive: true });
}
symlinkSync(
  path.join(PROJECT_DIRECTORY, 'node_modules'),
  path.join(outputDirectory, 'node_modules'),
  'junction',
);
runExpo(['prebuild', '--no-install'], outputDirectory);

function readXml(filePath) {
  return parseDocument(readFileSync(path.join(outputDirectory, filePath), 'utf8'), { xmlMode: true });
}

/** Returns the attributes of each `tagName` element under `parent`. */
function listAttributes(parent, tagName) {
  return DomUtils.getElementsByTagName(tagName, parent).map((element) => element.attribs);
}

/** Returns each key of a property list with the strings under it. */
function readPlistStrings(filePath) {
  return Object.fromEntries(
    DomUtils.getElementsByTagName('key', readXml(filePath)).map((key) => [
      DomUtils.textContent(key),
      DomUtils.getElementsByTagName('string', DomUtils.nextElementSibling(key)).map(DomUtils.textContent),
    ]),
  );
}

function listPermissions(manifest) {
  const permissions = listAttributes(manifest, 'uses-permission').map((attributes) => ({
    name: attributes['android:name'].replace('android.permission.', ''),
    isRemoved: attributes['tools:node'] === 'remove',
  }));
  return {
    declared: permissions.filter(({ isRemoved }) => !isRemoved).map(({ name }) => name),
    removed: permissions.filter(({ isRemoved }) => isRemoved).map(({ name }) => name),
  };
}

function listSchemes(manifest, parentTagName) {
  const parents = DomUtils.getElementsByTagName(parentTagName, manifest);
  return listAttributes(parents, 'data').map((attributes) => attributes['android:scheme']);
}

const mainManifest = readXml('android/app/src/main/AndroidManifest.xml');
const releaseManifest = readXml('android/app/src/release/AndroidManifest.xml');
const infoPlist = readPlistStrings('ios/Hourworth/Info.plist');

test('an Android release build declares only the permissions that the app uses', () => {
  const { removed } = listPermissions(releaseManifest);

  assert.deepEqual(
    listPermissions(mainManifest).declared.filter((name) => !removed.includes(name)),
    ['READ_CALENDAR', 'SCHEDULE_EXACT_ALARM', 'USE_EXACT_ALARM', 'VIBRATE', 'WRITE_CALENDAR'],
  );
});

test('an Android debug build keeps the INTERNET permission for Metro', () => {
  assert.ok(listPermissions(mainManifest).declared.includes('INTERNET'));
});

for (const name of [
  'READ_EXTERNAL_STORAGE',
  'WRITE_EXTERNAL_STORAGE',
  'com.google.android.c2dm.permission.RECEIVE',
]) {
  test(`no dependency can add the Android permission ${name}`, () => {
    assert.ok(listPermissions(mainManifest).removed.includes(name));
  });
}

test('Android cloud backup is off', () => {
  assert.equal(listAttributes(mainManifest, 'application')[0]['android:allowBackup'], 'false');
});

test('each of the three Android widgets updates every 30 minutes', () => {
  const xmlDirectory = 'android/app/src/main/res/xml';
  const updatePeriods = readdirSync(path.join(outputDirectory, xmlDirectory))
    .flatMap((fileName) => listAttributes(readXml(path.join(xmlDirectory, fileName)), 'appwidget-provider'))
    .map((attributes) => attributes['android:updatePeriodMillis']);

  assert.deepEqual(updatePeriods, ['1800000', '1800000', '1800000']);
});

test('both platforms open hourworth links', () => {
  assert.ok(listSchemes(mainManifest, 'activity').includes('hourworth'));
  assert.ok(infoPlist.CFBundleURLTypes.includes('hourworth'));
});

test('both platforms can ask whether the companion app is installed', () => {
  assert.ok(listSchemes(mainManifest, 'queries').includes('toggl'));
  assert.deepEqual(infoPlist.LSApplicationQueriesSchemes, ['toggl']);
});

test('iOS can prompt for the calendar, and for the local network in debug builds', () => {
  assert.deepEqual(
    Object.keys(infoPlist).filter((key) => key.endsWith('UsageDescription')),
    [
      'NSCalendarsFullAccessUsageDescription',
      'NSCalendarsUsageDescription',
      'NSLocalNetworkUsageDescription',
    ],
  );
});

test('an iOS release build strips the local network prompt', () => {
  const project = readFileSync(path.join(outputDirectory, 'ios/Hourworth.xcodeproj/project.pbxproj'), 'utf8');

  assert.ok(project.includes('Strip Local Network Keys for Release'));
});

test('iOS allows the background task and no remote notifications', () => {
  assert.deepEqual(infoPlist.UIBackgroundModes, ['fetch', 'processing']);
});

for (const target of ['Hourworth', 'ExpoWidgetsTarget']) {
  test(`the app group is the only entitlement of the iOS target ${target}`, () => {
    assert.deepEqual(readPlistStrings(`ios/${target}/${target}.entitlements`), {
      'com.apple.security.application-groups': ['group.app.hourworth'],
    });
  });
}

for (const [platform, configPath] of [
  ['ios', 'ios/ExpoWidgetsTarget/ExpoWidgetsLayoutRegistry.config.json'],
  ['android', 'android/app/src/main/expo-widgets-layout-registry.config.json'],
]) {
  test(`the ${platform} build step embeds the layouts of the three widgets`, () => {
    const registryPath = path.join(outputDirectory, `${platform}-layouts.json`);

    runPackageScript(
      'expo-widgets/scripts/build-layout-registry.mjs',
      [PROJECT_DIRECTORY, platform, registryPath, path.join(outputDirectory, configPath)],
      PROJECT_DIRECTORY,
    );

    const { widgets } = JSON.parse(readFileSync(registryPath, 'utf8'));
    assert.deepEqual(Object.keys(widgets), ['UpcomingWidget', 'TwoWeekWidget', 'MonthWidget']);
  });
}
