import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { type ConfigPlugin, withDangerousMod } from 'expo/config-plugins';

function buildManifest(removedPermissions: string[]): string {
  const elements = removedPermissions.map(
    (name) => `  <uses-permission android:name="${name}" tools:node="remove"/>`,
  );
  return [
    '<manifest xmlns:android="http://schemas.android.com/apk/res/android" xmlns:tools="http://schemas.android.com/tools">',
    ...elements,
    '</manifest>\n',
  ].join('\n');
}

/** Removes permissions from Android release builds only; `android.blockedPermissions` affects debug builds too. */
const withReleaseManifest: ConfigPlugin<{ removedPermissions: string[] }> = (
  config,
  { removedPermissions },
) =>
  withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const releaseDirectory = path.join(modConfig.modRequest.platformProjectRoot, 'app/src/release');
      await mkdir(releaseDirectory, { recursive: true });
      await writeFile(path.join(releaseDirectory, 'AndroidManifest.xml'), buildManifest(removedPermissions));
      return modConfig;
    },
  ]);

export default withReleaseManifest;
