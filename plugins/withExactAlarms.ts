import { type ConfigPlugin, withAndroidManifest } from 'expo/config-plugins';

/** Both are granted at install: the first on Android 12, and the second from Android 13 on. */
const EXACT_ALARM_PERMISSIONS = [
  { $: { 'android:name': 'android.permission.SCHEDULE_EXACT_ALARM', 'android:maxSdkVersion': '32' } },
  { $: { 'android:name': 'android.permission.USE_EXACT_ALARM' } },
];

/** Without these permissions expo-notifications sets inexact alarms, which Android may deliver late. */
const withExactAlarms: ConfigPlugin = (config) =>
  withAndroidManifest(config, (modConfig) => {
    const { manifest } = modConfig.modResults;
    const names = EXACT_ALARM_PERMISSIONS.map((permission) => permission.$['android:name']);
    const otherPermissions = (manifest['uses-permission'] ?? []).filter(
      (permission) => !names.includes(permission.$['android:name']),
    );
    manifest['uses-permission'] = [...otherPermissions, ...EXACT_ALARM_PERMISSIONS];
    return modConfig;
  });

export default withExactAlarms;
