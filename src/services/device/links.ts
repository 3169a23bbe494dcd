import * as Linking from 'expo-linking';
import { openBrowserAsync } from 'expo-web-browser';

import type { Links } from '@/services/services';

import { isRuntimeTimeZoneStale } from './runtimeTimeZone';

/**
 * Native code keeps the latest link for the life of the process, so it would open again after a restart. That is
 * right only for a runtime that is about to restart for a zone change.
 */
function clearDeliveredUrl(): void {
  if (!isRuntimeTimeZoneStale()) Linking.clearInitialURL();
}

export const deviceLinks: Links = {
  async openInBrowser(url) {
    await openBrowserAsync(url);
  },

  canOpenUrl: Linking.canOpenURL,

  async openUrl(url) {
    await Linking.openURL(url);
  },

  openAppSettings: Linking.openSettings,

  getLaunchUrl() {
    const url = Linking.getLinkingURL();
    clearDeliveredUrl();
    return url;
  },

  subscribeToUrls(listener) {
    const subscription = Linking.addEventListener('url', ({ url }) => {
      clearDeliveredUrl();
      listener(url);
    });
    return () => subscription.remove();
  },
};
