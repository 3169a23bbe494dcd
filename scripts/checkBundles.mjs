// Exports the iOS and Android release bundles, and checks which modules they contain.
import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';

import { createTemporaryDirectory, PROJECT_DIRECTORY, runExpo } from './expoCli.mjs';

const PLATFORMS = ['ios', 'android'];
const DEVELOPMENT_MODULE_PATTERN =
  /^\/(dev|tests|benchmarks)\/|\/node_modules\/(sql\.js|idb-keyval|react-dom|react-native-web)\//;

const outputDirectory = createTemporaryDirectory();
// The package has no Hermes compiler for every host, and the source maps list the modules either way.
runExpo(
  ['export', '--source-maps', '--no-bytecode', '--no-minify', '--output-dir', outputDirectory],
  PROJECT_DIRECTORY,
);

/** Returns paths from the project root, such as `/src/app/App.tsx`. */
function listModulePaths(platform) {
  const bundleDirectory = path.join(outputDirectory, '_expo/static/js', platform);
  return readdirSync(bundleDirectory)
    .filter((fileName) => fileName.endsWith('.map'))
    .flatMap((fileName) => JSON.parse(readFileSync(path.join(bundleDirectory, fileName), 'utf8')).sections)
    .flatMap((section) => section.map.sources);
}

for (const platform of PLATFORMS) {
  const modulePaths = listModulePaths(platform);

  test(`the ${platform} bundle contains the device services`, () => {
    assert.ok(modulePaths.includes('/src/services/device/createDeviceServices.ts'));
  });

  test(`the ${platform} bundle contains no development module`, () => {
    assert.deepEqual(
      modulePaths.filter((modulePath) => DEVELOPMENT_MODULE_PATTERN.test(modulePath)),
      [],
    );
  });
}
