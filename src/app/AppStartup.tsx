import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { useEffect, useState, type ReactNode } from 'react';

import { AppContext, useServices, type AppContextValue } from '@/state/appContext';

import { AppShell } from './AppShell';
import { createAppContext } from './createAppContext';
import { FailureScreen } from './FailureScreen';

type StartupResult = { context: AppContextValue } | { error: unknown };

const FONTS = { Inter_400Regular, Inter_500Medium, Inter_600SemiBold, Inter_700Bold, ...Ionicons.font };

/** Opens the database and loads the fonts while the splash screen shows. */
export function AppStartup(): ReactNode {
  const services = useServices();
  const [hasFonts, fontError] = useFonts(FONTS);
  const [result, setResult] = useState<StartupResult | null>(null);

  useEffect(() => {
    createAppContext(services).then(
      (context) => setResult({ context }),
      (error: unknown) => setResult({ error }),
    );
  }, [services]);

  if (!result || (!hasFonts && !fontError)) return null;
  if ('error' in result) {
    return (
      <FailureScreen
        title="Your data couldn’t be opened"
        message="Nothing has been deleted. Check that the phone has free storage, then restart Hourworth."
        error={result.error}
      />
    );
  }
  return (
    <AppContext value={result.context}>
      <QueryClientProvider client={result.context.queryClient}>
        <AppShell />
      </QueryClientProvider>
    </AppContext>
  );
}
