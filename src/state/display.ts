import { useStore } from 'zustand';
import { useShallow } from 'zustand/shallow';

import { densityTokens, type DensityTokens } from '@/constants/tokens';
import { getDisplayedRate, type HourlyRate } from '@/domain/cost';
import { createFormatters, type Formatters } from '@/domain/formatters';

import { useAppContext } from './appContext';
import { useLocale } from './clock';
import { getSettingsStore, useSetting } from './settings';

export function useFormatters(): Formatters {
  const dateFormat = useSetting('dateFormat');
  const use24h = useSetting('use24h');
  const currency = useSetting('currency');
  const { languageTag } = useLocale();
  return createFormatters({ dateFormat, use24h, currency }, languageTag);
}

/** Returns null when no amount may appear. */
export function useDisplayedRate(): HourlyRate | null {
  const selectRate = useShallow((state: { settings: Parameters<typeof getDisplayedRate>[0] }) =>
    getDisplayedRate(state.settings),
  );
  return useStore(getSettingsStore(useAppContext()), selectRate);
}

export function useDensityTokens(): DensityTokens {
  return densityTokens[useSetting('density')];
}
