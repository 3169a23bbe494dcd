import { createDefaultSettings } from '@/domain/defaultSettings';
import type { DeviceLocale } from '@/domain/deviceLocale';
import type { Settings } from '@/domain/settings';

import type { Database } from './database';
import { settingsTable } from './schema/settings';

const SETTINGS_ROW_ID = 1;

/** Reads the settings row, and creates it from `locale` on first launch. */
export function loadSettings(database: Database, locale: DeviceLocale): Settings {
  const [row] = database.select().from(settingsTable).all();
  if (row) {
    const { id, ...settings } = row;
    return settings;
  }
  const defaults = createDefaultSettings(locale);
  database
    .insert(settingsTable)
    .values({ id: SETTINGS_ROW_ID, ...defaults })
    .run();
  return defaults;
}

export function saveSettings(database: Database, changes: Partial<Settings>): void {
  database.update(settingsTable).set(changes).run();
}
