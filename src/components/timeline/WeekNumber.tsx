import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { getWeekNumber } from '@/domain/periodKey';
import { useSelectedDate } from '@/state/calendarView';
import { useSetting } from '@/state/settings';

/** The corner between the day labels and the hour labels. */
export function WeekNumber({ width, height }: { width: number; height: number }): ReactNode {
  const weekNumber = getWeekNumber(useSelectedDate(), useSetting('firstWeekday'));
  const isShown = useSetting('showWeekNumbers');
  return (
    <View style={[styles.corner, { width, height }]}>
      {isShown && (
        <AppText aria-label={`Week ${weekNumber}`} variant="caption" tone="mutedText" isScaleCapped>
          W{weekNumber}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ corner: { alignItems: 'center', justifyContent: 'center' } });
