import { readdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { type ConfigPlugin, withFinalizedMod } from 'expo/config-plugins';

/** Thirty minutes, the shortest period that Android honors. */
const UPDATE_PERIOD_MS = 1_800_000;
const UPDATE_PERIOD_PATTERN = /android:updatePeriodMillis="\d+"/;

/** expo-widgets writes an update period of 0, with which an Android widget would not move on at midnight. */
const withWidgetUpdatePeriod: ConfigPlugin = (config) =>
  withFinalizedMod(config, [
    'android',
    async (modConfig) => {
      const xmlDirectory = path.join(modConfig.modRequest.platformProjectRoot, 'app/src/main/res/xml');
      for (const fileName of await readdir(xmlDirectory)) {
        const filePath = path.join(xmlDirectory, fileName);
        const xml = await readFile(filePath, 'utf8');
        await writeFile(
          filePath,
          xml.replace(UPDATE_PERIOD_PATTERN, `android:updatePeriodMillis="${UPDATE_PERIOD_MS}"`),
        );
      }
      return modConfig;
    },
  ]);

export default withWidgetUpdatePeriod;
