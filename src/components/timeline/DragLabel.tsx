import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from '@/components/ui/AppText';
import { createThemedStyles } from '@/components/ui/theme';
import { FLOATING_SHADOW, radii, spacing } from '@/constants/tokens';

import type { SelectionStore } from './gestures/useSelection';
import { getSelectionLabels } from './selectionLabels';
import { useTimelineContext } from './timelineContext';

/** Floats above the timeline while the drag preview is too small to show its own time and cost. */
export function DragLabel({ store }: { store: SelectionStore }): ReactNode {
  const styles = useStyles();
  const context = useTimelineContext();
  const { selection } = useStore(store);
  if (!selection) return null;

  const { timeText, durationText, costText, fitsInPreview } = getSelectionLabels(selection, context);
  return (
    !fitsInPreview && (
      <View style={styles.label}>
        <AppText variant="label" weight="semibold" tone="onAccent" isCentered isTabular isScaleCapped>
          {[timeText, durationText, costText].filter(Boolean).join(' · ')}
        </AppText>
      </View>
    )
  );
}

const useStyles = createThemedStyles((colors) => ({
  label: {
    position: 'absolute',
    top: spacing.sm,
    alignSelf: 'center',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.lg,
    backgroundColor: colors.accent,
    boxShadow: FLOATING_SHADOW,
    pointerEvents: 'none',
  },
}));
