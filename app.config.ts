import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';
import widgets from './src/widgets/widgetDefinitions.json';

const APPLICATION_ID = 'app.hourworth';
const LIGHT_PAGE_COLOR = '#F5F5F5';
const DARK_PAGE_COLOR = '#111114';
const ICON_BACKGROUND_COLOR = '#1C1C21';
const NOTIFICATION_TINT_COLOR = '#0B7345';

/** Declared by the project template and by dependencies for features that the app does not use. */
const UNUSED_ANDROID_PERMISSIONS = [
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.WRITE_EXTERNAL_STORAGE',
  // Push messages and install attribution, through expo-notifications.
  'com.google.android.c2dm.permission.RECEIVE',
  'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
  // Launcher badges, through expo-notifications.
  'android.permission.READ_APP_BADGE',
  'com.anddoes.launcher.permission.UPDATE_COUNT',
  'com.htc.launcher.permission.READ_SETTINGS',
  'com.htc.launcher.permission.UPDATE_SHORTCUT',
  'com.huawei.android.launcher.permission.CHANGE_BADGE',
  'com.huawei.android.launcher.permission.READ_SETTINGS',
  'com.huawei.android.launcher.permission.WRITE_SETTINGS',
  'com.majeur.launcher.permission.UPDATE_BADGE',
  'com.oppo.launcher.permission.READ_SETTINGS',
  'com.oppo.launcher.permission.WRITE_SETTINGS',
  'com.sec.android.provider.badge.permission.READ',
  'com.sec.android.provider.badge.permission.WRITE',
  'com.sonyericsson.home.permission.BROADCAST_BADGE',
  'com.sonymobile.home.permission.PROVIDER_INSERT_BADGE',
  'me.everything.badger.permission.BADGE_COUNT_READ',
  'me.everything.badger.permission.BADGE_COUNT_WRITE',
];

/** A debug build needs these to reach Metro and to draw its overlays. */
const DEBUG_ONLY_ANDROID_PERMISSIONS = [
  'android.permission.INTERNET',
  'android.permission.SYSTEM_ALERT_WINDOW',
];

const config: ExpoConfig = {
  name: 'Hourworth',
  slug: 'hourworth',
  scheme: 'hourworth',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  experiments: { reactCompiler: true },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    supportsTablet: false,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APPLICATION_ID,
    // Auto Backup would upload the database and the widget snapshot to the user's Google account.
    allowBackup: false,
    blockedPermissions: UNUSED_ANDROID_PERMISSIONS,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: ICON_BACKGROUND_COLOR,
    },
  },
  plugins: [
    'expo-background-task',
    [
      'expo-calendar',
      {
        calendarPermission:
          'Hourworth shows your events and saves the changes you make to them. It never sends them anywhere.',
        remindersPermission: false,
      },
    ],
    // The layouts and their gestures run left to right, like the app's English text.
    ['expo-localization', { supportsRTL: false }],
    [
      'expo-notifications',
      {
        icon: './assets/notification-icon.png',
        color: NOTIFICATION_TINT_COLOR,
        enableRemoteNotifications: false,
      },
    ],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-light.png',
        imageWidth: 104,
        backgroundColor: LIGHT_PAGE_COLOR,
        dark: { image: './assets/splash-dark.png', backgroundColor: DARK_PAGE_COLOR },
      },
    ],
    [
      'expo-widgets',
      {
        bundleIdentifier: `${APPLICATION_ID}.widgets`,
        groupIdentifier: `group.${APPLICATION_ID}`,
        enableAndroid: true,
        widgets,
      },
    ],
    './plugins/withExactAlarms',
    ['./plugins/withQueriedScheme', { scheme: 'toggl' }],
    ['./plugins/withReleaseManifest', { removedPermissions: DEBUG_ONLY_ANDROID_PERMISSIONS }],
    './plugins/withWidgetUpdatePeriod',
  ],
};

export default config;
