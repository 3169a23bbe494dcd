import { useStore } from 'zustand';

import { loadOverlays, saveOverlayChanges } from '@/database/overlayRepository';
import { toEventColors, type EventOverlay } from '@/domain/events/eventOverlay';
import type { EventColors } from '@/domain/visibleEvent';

import { defineStore, useAppContext } from './appContext';
import { getToastStore } from './toast';

interface OverlayState {
  overlays: readonly EventOverlay[];
  eventColors: EventColors;
  /** `update` keeps the identity of unchanged overlays. Returns false, after showing a toast, on failure. */
  updateOverlays: (update: (overlays: readonly EventOverlay[]) => readonly EventOverlay[]) => boolean;
  /** Shows one more overlay without storing it, until the next change or a call with null. */
  previewOverlay: (overlay: EventOverlay | null) => void;
}

function subtractOverlays(left: readonly EventOverlay[], right: readonly EventOverlay[]): EventOverlay[] {
  const excludedOverlays = new Set(right);
  return left.filter((overlay) => !excludedOverlays.has(overlay));
}

export const getOverlayStore = defineStore<OverlayState>((context, set, get) => {
  const { database, services } = context;
  const storedOverlays = loadOverlays(database);
  return {
    overlays: storedOverlays,
    eventColors: toEventColors(storedOverlays),
    updateOverlays: (update) => {
      const overlays = update(get().overlays);
      const removed = subtractOverlays(get().overlays, overlays);
      const added = subtractOverlays(overlays, get().overlays);
      if (removed.length === 0 && added.length === 0) return true;
      try {
        saveOverlayChanges(database, { removed, added }, services.clock.getNowMs());
      } catch {
        // The device event is already written, so the usual "Nothing was changed" would be untrue.
        getToastStore(context).getState().showToast('The event’s color couldn’t be saved');
        return false;
      }
      set({ overlays, eventColors: toEventColors(overlays) });
      return true;
    },
    previewOverlay: (overlay) => {
      const { overlays } = get();
      set({ eventColors: toEventColors(overlay ? [...overlays, overlay] : overlays) });
    },
  };
});

export function useEventColors(): EventColors {
  return useStore(getOverlayStore(useAppContext()), (state) => state.eventColors);
}
