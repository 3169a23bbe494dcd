import { getDeviceLocale } from './locale';

/** Hermes caches the zone for the life of the runtime, which a background task can start days before the app. */
export const RUNTIME_TIME_ZONE = getDeviceLocale().timeZone;

/** While this is true every local time is wrong, and the app restarts the runtime when it is in the foreground. */
export function isRuntimeTimeZoneStale(): boolean {
  return getDeviceLocale().timeZone !== RUNTIME_TIME_ZONE;
}
