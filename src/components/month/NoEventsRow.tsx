import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ActionButton } from '@/components/ui/ActionButton';
import { AppText } from '@/components/ui/AppText';
import { LoadingSkeleton } from '@/components/ui/LoadingSkeleton';
import { spacing } from '@/constants/tokens';
import { useAppContext } from '@/state/appContext';
import { refreshCalendarData, useCalendarAccess } from '@/state/calendarAccess';
import { useDensityTokens } from '@/state/display';
import type { VisibleEvents } from '@/state/visibleEvents';

/** Stands in for the events of a date while they load, when they cannot be read and when there are none. */
export function NoEventsRow({ isLoading, isError }: Pick<VisibleEvents, 'isLoading' | 'isError'>): ReactNode {
  const context = useAppContext();
  const navigation = useNavigation();
  const { permission } = useCalendarAccess();
  const { rowMinHeight } = useDensityTokens();

  function getContent(): { message: string; action?: { label: string; onPress: () => void } } {
    if (isError) {
      const action = { label: 'Try again', onPress: () => void refreshCalendarData(context) };
      return { message: 'Couldn’t load events', action };
    }
    if (permission !== 'granted') return { message: 'Events show here once calendar access is on' };
    const action = {
      label: 'Plan something',
      onPress: () => navigation.navigate('EventEditor', { draft: {} }),
    };
    return { message: 'Nothing planned', action };
  }

  const { message, action } = getContent();
  return (
    <View style={[styles.row, { minHeight: rowMinHeight }]}>
      {isLoading ? (
        <LoadingSkeleton height={rowMinHeight - spacing.lg} />
      ) : (
        <>
          <AppText variant="callout" weight="regular" tone="mutedText" style={styles.message}>
            {message}
          </AppText>
          {action && <ActionButton {...action} variant="secondary" isCompact />}
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingHorizontal: spacing.lg },
  message: { flex: 1 },
});
