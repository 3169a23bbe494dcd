import { useStore } from 'zustand';

import { loadEventColors } from '@/database/overlayRepository';
import type { EventColors } from '@/domain/visibleEvent';

import { defineStore, useAppContext } from './appContext';

interface OverlayState {
  eventColors: EventColors;
}

export const getOverlayStore = defineStore<OverlayState>(({ database }) => ({
  eventColors: loadEventColors(database),
}));

export function useEventColors(): EventColors {
  return useStore(getOverlayStore(useAppContext()), (state) => state.eventColors);
}
