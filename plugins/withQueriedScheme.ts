import { type ConfigPlugin, withAndroidManifest, withInfoPlist } from 'expo/config-plugins';

/** Declares `scheme` for `canOpenURL`, which otherwise rejects on iOS and answers false on Android 11 and later. */
const withQueriedScheme: ConfigPlugin<{ scheme: string }> = (config, { scheme }) => {
  const iosConfig = withInfoPlist(config, (modConfig) => {
    const schemes = modConfig.modResults.LSApplicationQueriesSchemes ?? [];
    modConfig.modResults.LSApplicationQueriesSchemes = [...new Set([...schemes, scheme])];
    return modConfig;
  });

  return withAndroidManifest(iosConfig, (modConfig) => {
    const { queries } = modConfig.modResults.manifest;
    const isDeclared = queries
      .flatMap((query) => query.intent ?? [])
      .flatMap((intent) => intent.data ?? [])
      .some((data) => data.$['android:scheme'] === scheme);
    if (!isDeclared) {
      const action = [{ $: { 'android:name': 'android.intent.action.VIEW' } }];
      queries.push({ intent: [{ action, data: [{ $: { 'android:scheme': scheme } }] }] });
    }
    return modConfig;
  });
};

export default withQueriedScheme;
