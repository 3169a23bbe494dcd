import type { NavigationContainerRefWithCurrent } from '@react-navigation/native';
import { useEffect } from 'react';

import type { RootStackParams } from '@/navigation/routes';
import { useServices } from '@/state/appContext';
import { useLocale } from '@/state/clock';

/** The routes that can hold input which is not saved yet. */
const INPUT_ROUTES: readonly string[] = [
  'Onboarding',
  'EventEditor',
  'TodoEditor',
  'FolderEditor',
  'GoalThemes',
  'TimeTrackingSettings',
] satisfies (keyof RootStackParams)[];

/**
 * Hermes caches the zone offset, so `Date` stays in the old zone until a new runtime starts. This restarts the
 * app after a zone change, as soon as no editor is open.
 */
export function useTimeZoneRestart(navigationRef: NavigationContainerRefWithCurrent<RootStackParams>): void {
  const { lifecycle } = useServices();
  const { timeZone } = useLocale();

  useEffect(() => {
    if (timeZone === lifecycle.runtimeTimeZone) return;

    function restartUnlessEditing(): void {
      const routes = navigationRef.getRootState()?.routes ?? [];
      if (!routes.some((route) => INPUT_ROUTES.includes(route.name))) lifecycle.restart();
    }

    restartUnlessEditing();
    return navigationRef.addListener('state', restartUnlessEditing);
  }, [timeZone, navigationRef, lifecycle]);
}
