import * as SplashScreen from 'expo-splash-screen';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance } from 'react-native';

import type { SystemUi } from '@/services/services';

/** Keeps the splash screen up until `hideSplashScreen`. Call it before the first render. */
export function createDeviceSystemUi(): SystemUi {
  void SplashScreen.preventAutoHideAsync();
  return {
    setAppearance: (appearance) => Appearance.setColorScheme(appearance === 'system' ? 'auto' : appearance),
    setBackgroundColor: (color) => void setBackgroundColorAsync(color),
    hideSplashScreen: SplashScreen.hide,
  };
}
