import type { FirstWeekday } from './localDate';

export interface DeviceLocale {
  /** A BCP 47 tag, such as `de-DE`. */
  languageTag: string;
  /** An IANA id, such as `Europe/Berlin`. */
  timeZone: string;
  uses24HourClock: boolean;
  firstWeekday: FirstWeekday;
}
