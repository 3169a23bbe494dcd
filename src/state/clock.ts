import { useStore } from 'zustand';
import { shallow } from 'zustand/shallow';

import type { DeviceLocale } from '@/domain/deviceLocale';
import { toLocalDate, type LocalDate } from '@/domain/localDate';

import { defineStore, useAppContext } from './appContext';

interface ClockState {
  nowMs: number;
  today: LocalDate;
  locale: DeviceLocale;
  /** Reads the time and the locale from the device again. */
  refresh: () => void;
}

export const getClockStore = defineStore<ClockState>(({ services }, set, get) => ({
  nowMs: services.clock.getNowMs(),
  today: toLocalDate(services.clock.getNowMs()),
  locale: services.getLocale(),
  refresh: () => {
    const nowMs = services.clock.getNowMs();
    const locale = services.getLocale();
    set({ nowMs, today: toLocalDate(nowMs), locale: shallow(locale, get().locale) ? get().locale : locale });
  },
}));

/** Re-renders the caller every minute. */
export function useNowMs(): number {
  return useStore(getClockStore(useAppContext()), (state) => state.nowMs);
}

export function useToday(): LocalDate {
  return useStore(getClockStore(useAppContext()), (state) => state.today);
}

export function useLocale(): DeviceLocale {
  return useStore(getClockStore(useAppContext()), (state) => state.locale);
}
