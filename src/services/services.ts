import type { SQLiteDatabase } from 'expo-sqlite';

import type { DeviceLocale } from '@/domain/deviceLocale';
import type { Settings } from '@/domain/settings';

import type { CalendarStore } from './calendarStore';
import type { DateTimeInput } from './dateTimeInput';
import type { FileSharing } from './fileSharing';
import type { Notifications } from './notifications';
import type { WidgetPublisher } from './widgetPublisher';

export type Unsubscribe = () => void;

export interface Clock {
  getNowMs(): number;
  /** Calls `listener` at the start of every minute. */
  subscribeToMinutes(listener: () => void): Unsubscribe;
}

export interface AppLifecycle {
  /** The device's zone when this JavaScript runtime started, which `Date` keeps until `restart`. */
  readonly runtimeTimeZone: string;
  subscribeToForeground(listener: (isForeground: boolean) => void): Unsubscribe;
  /** Starts a new JavaScript runtime. */
  restart(): void;
}

export interface Links {
  /** Opens an http(s) `url` in the in-app browser. */
  openInBrowser(url: string): Promise<void>;
  /** Can reject for a scheme that the app does not declare. */
  canOpenUrl(url: string): Promise<boolean>;
  /** Hands `url` to the app that handles it, and rejects when there is none. */
  openUrl(url: string): Promise<void>;
  openAppSettings(): Promise<void>;
  /** Returns the link that launched the app, or null. */
  getLaunchUrl(): string | null;
  subscribeToUrls(listener: (url: string) => void): Unsubscribe;
}

export type HapticEffect = 'selection' | 'impact' | 'success';

export interface SystemUi {
  /** Applies `appearance` to native views, such as the keyboard and the pickers. */
  setAppearance(appearance: Settings['appearance']): void;
  setBackgroundColor(color: string): void;
  hideSplashScreen(): void;
}

/** Everything that the app needs from the phone. An entry point hands in one implementation of each. */
export interface Services {
  calendarStore: CalendarStore;
  openDatabase: () => SQLiteDatabase;
  clock: Clock;
  getLocale: () => DeviceLocale;
  lifecycle: AppLifecycle;
  generateId: () => string;
  links: Links;
  playHaptic: (effect: HapticEffect) => void;
  systemUi: SystemUi;
  notifications: Notifications;
  widgetPublisher: WidgetPublisher;
  fileSharing: FileSharing;
  dateTimeInput: DateTimeInput;
}
