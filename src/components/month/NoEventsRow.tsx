import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ActionButton } from '@/components/ui/ActionButton';
import { ADD_BUTTON_CLEARANCE } from '@/components/ui/AddButton';
import { AppText } from '@/components/ui/AppText';
import { LoadingSkeleton } from '@/components/ui/LoadingSkeleton';
import { spacing } from '@/constants/tokens';
import { useCalendarAccess } from '@/state/calendarAccess';
import { useDensityTokens } from '@/state/display';
import type { VisibleEvents } from '@/state/visibleEvents';

/** Stands in for the events of a date while they load, when they cannot be read and when there are none. */
export function NoEventsRow({ isLoading, isError }: Pick<VisibleEvents, 'isLoading' | 'isError'>): ReactNode {
  const navigation = useNavigation();
  const hasAccess = useCalendarAccess().permission === 'granted';
  const { rowMinHeight } = useDensityTokens();
  // The banner above the grid offers the way on from a failed read and from denied access.
  const emptyMessage = hasAccess ? 'Nothing planned' : 'Events need calendar access';

  return (
    <View style={[styles.row, { minHeight: rowMinHeight }]}>
      {isLoading ? (
        <LoadingSkeleton height={rowMinHeight - spacing.lg} />
      ) : (
        <AppText variant="callout" weight="regular" tone="mutedText" style={styles.message}>
          {isError ? 'This day’s events couldn’t be read' : emptyMessage}
        </AppText>
      )}
      {hasAccess && !isLoading && !isError && (
        <ActionButton
          label="Plan something"
          variant="secondary"
          isCompact
          onPress={() => navigation.navigate('EventEditor', { draft: {} })}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingLeft: spacing.lg,
    paddingRight: ADD_BUTTON_CLEARANCE - spacing.sm,
  },
  message: { flexShrink: 1 },
});
