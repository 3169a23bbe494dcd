import type { ReactNode } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { PaletteContext } from '@/components/ui/theme';
import { getPalette } from '@/constants/palettes';
import type { Services } from '@/services/services';
import { ServicesContext } from '@/state/appContext';

import { AppStartup } from './AppStartup';
import { ErrorBoundary } from './ErrorBoundary';

/** Requires a `SafeAreaProvider` above it, so that each entry point supplies its own insets. */
export function App({ services }: { services: Services }): ReactNode {
  // The error screens use this palette, since they cannot rely on the stored settings.
  const systemPalette = getPalette(useColorScheme() === 'dark' ? 'dark' : 'light', 'graphite');
  return (
    <ServicesContext value={services}>
      <PaletteContext value={systemPalette}>
        <GestureHandlerRootView style={styles.root}>
          <KeyboardProvider>
            <ErrorBoundary>
              <AppStartup />
            </ErrorBoundary>
          </KeyboardProvider>
        </GestureHandlerRootView>
      </PaletteContext>
    </ServicesContext>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
