import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
  type Theme,
} from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';

import { PaletteContext } from '@/components/ui/theme';
import { getPalette, type Palette } from '@/constants/palettes';
import type { RootStackParams } from '@/navigation/routes';
import { useServices } from '@/state/appContext';
import { useReminderScheduling } from '@/state/reminderScheduling';
import { useSetting } from '@/state/settings';
import { useWidgetPublishing } from '@/state/widgetPublishing';

import { RootNavigator } from './RootNavigator';
import { useAppLinks } from './useAppLinks';
import { useDeviceRefresh } from './useDeviceRefresh';
import { useTimeZoneRestart } from './useTimeZoneRestart';

function useAppPalette(): Palette {
  const { systemUi } = useServices();
  const appearance = useSetting('appearance');
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const palette = getPalette(appearance === 'system' ? systemScheme : appearance, useSetting('accent'));

  useEffect(() => systemUi.setAppearance(appearance), [systemUi, appearance]);
  useEffect(() => systemUi.setBackgroundColor(palette.page), [systemUi, palette]);
  return palette;
}

function createNavigationTheme({ scheme, accent, page, surface, text, border }: Palette): Theme {
  const baseTheme = scheme === 'dark' ? DarkTheme : DefaultTheme;
  return {
    ...baseTheme,
    colors: { ...baseTheme.colors, primary: accent, background: page, card: surface, text, border },
  };
}

/** The running app: its palette, its navigation, and the work that belongs to no screen. */
export function AppShell(): ReactNode {
  const { systemUi } = useServices();
  const palette = useAppPalette();
  const navigationRef = useNavigationContainerRef<RootStackParams>();

  useDeviceRefresh();
  useTimeZoneRestart(navigationRef);
  useAppLinks(navigationRef);
  useWidgetPublishing();
  useReminderScheduling();

  return (
    <PaletteContext value={palette}>
      <StatusBar style={palette.scheme === 'dark' ? 'light' : 'dark'} />
      <NavigationContainer
        ref={navigationRef}
        theme={createNavigationTheme(palette)}
        onReady={() => systemUi.hideSplashScreen()}
      >
        <RootNavigator />
      </NavigationContainer>
    </PaletteContext>
  );
}
