import { randomUUID } from 'expo-crypto';
import { openDatabaseSync, type SQLiteDatabase } from 'expo-sqlite';

import type { Services } from '@/services/services';

import { createDeviceCalendarStore } from './calendar/createDeviceCalendarStore';
import { deviceClock } from './clock';
import { deviceDateTimeInput } from './dateTimeInput';
import { deviceFileSharing } from './fileSharing';
import { playDeviceHaptic } from './haptics';
import { deviceLifecycle } from './lifecycle';
import { deviceLinks } from './links';
import { getDeviceLocale } from './locale';
import { createDeviceNotifications } from './notifications';
import { createDeviceSystemUi } from './systemUi';
import { createDeviceWidgetPublisher } from './widgets/createDeviceWidgetPublisher';

const DATABASE_NAME = 'hourworth.db';

export function createDeviceServices(): Services {
  // The app and the background task can run in one runtime, where they share one connection.
  let database: SQLiteDatabase | undefined;
  return {
    calendarStore: createDeviceCalendarStore(),
    openDatabase: () => (database ??= openDatabaseSync(DATABASE_NAME)),
    clock: deviceClock,
    getLocale: getDeviceLocale,
    lifecycle: deviceLifecycle,
    generateId: randomUUID,
    links: deviceLinks,
    playHaptic: playDeviceHaptic,
    systemUi: createDeviceSystemUi(),
    notifications: createDeviceNotifications(),
    widgetPublisher: createDeviceWidgetPublisher(),
    fileSharing: deviceFileSharing,
    dateTimeInput: deviceDateTimeInput,
  };
}
