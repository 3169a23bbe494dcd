import * as Linking from 'expo-linking';
import { openBrowserAsync } from 'expo-web-browser';

import type { Links } from '@/services/services';

/**
 * Native code keeps the latest link for the life of the process. Each link is cleared once delivered, or it
 * would open again after a restart of the runtime or of the Android activity.
 */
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
    Linking.clearInitialURL();
    return url;
  },

  subscribeToUrls(listener) {
    const subscription = Linking.addEventListener('url', ({ url }) => {
      Linking.clearInitialURL();
      listener(url);
    });
    return () => subscription.remove();
  },
};
