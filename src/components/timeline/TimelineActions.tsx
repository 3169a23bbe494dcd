import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View, type AccessibilityActionEvent } from 'react-native';

import { MIN_TARGET_SIZE } from '@/constants/tokens';
import { MAX_HOUR_HEIGHT, MIN_HOUR_HEIGHT } from '@/domain/settings';
import { useUpdateSettings } from '@/state/settings';

import { useTimelineContext } from './timelineContext';

const ZOOM_FACTOR = 1.5;

const ACTIONS = [
  { name: 'previousPage', label: 'Previous page' },
  { name: 'nextPage', label: 'Next page' },
  { name: 'zoomIn', label: 'Zoom in' },
  { name: 'zoomOut', label: 'Zoom out' },
  { name: 'createEvent', label: 'New event' },
];

/** An invisible element that gives a screen reader the equivalents of swiping, pinching and drawing. */
export function TimelineActions({ slidePage }: { slidePage: (direction: number) => void }): ReactNode {
  const navigation = useNavigation();
  const updateSettings = useUpdateSettings();
  const { hourSize } = useTimelineContext();

  function handleAction({ nativeEvent: { actionName } }: AccessibilityActionEvent): void {
    switch (actionName) {
      case 'previousPage':
        return slidePage(-1);
      case 'nextPage':
        return slidePage(1);
      case 'zoomIn':
        return void updateSettings({
          hourHeight: Math.min(MAX_HOUR_HEIGHT, Math.round(hourSize * ZOOM_FACTOR)),
        });
      case 'zoomOut':
        return void updateSettings({
          hourHeight: Math.max(MIN_HOUR_HEIGHT, Math.round(hourSize / ZOOM_FACTOR)),
        });
      case 'createEvent':
        return navigation.navigate('EventEditor', { draft: {} });
    }
  }

  return (
    <View
      accessible
      aria-label="Timeline"
      accessibilityActions={ACTIONS}
      onAccessibilityAction={handleAction}
      style={styles.element}
    />
  );
}

const styles = StyleSheet.create({
  // It lies above the scroll view, because a screen reader can skip an element that is covered.
  element: { position: 'absolute', width: MIN_TARGET_SIZE, height: MIN_TARGET_SIZE, pointerEvents: 'none' },
});
