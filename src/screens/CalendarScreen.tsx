import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, type ReactNode } from 'react';
import { View } from 'react-native';

import { CalendarHeader } from '@/components/calendar/CalendarHeader';
import { MonthView } from '@/components/month/MonthView';
import { Timeline } from '@/components/timeline/Timeline';
import { ScreenLayout } from '@/components/ui/ScreenLayout';
import { createThemedStyles } from '@/components/ui/theme';
import { radii } from '@/constants/tokens';
import { useAppContext } from '@/state/appContext';
import { refreshStaleCalendarData } from '@/state/calendarAccess';
import { useRenderedView } from '@/state/calendarView';
import { useSetting } from '@/state/settings';

export function CalendarScreen(): ReactNode {
  const styles = useStyles();
  const context = useAppContext();
  const navigation = useNavigation();
  const isMonthView = useRenderedView() === 'month';
  const orientation = useSetting('orientation');

  useFocusEffect(useCallback(() => refreshStaleCalendarData(context), [context]));

  return (
    <ScreenLayout
      header={<CalendarHeader />}
      isScrollable={false}
      addButton={{ label: 'New event', onPress: () => navigation.navigate('EventEditor', { draft: {} }) }}
    >
      <View style={styles.body}>
        {isMonthView ? <MonthView /> : <Timeline key={orientation} isVertical={orientation === 'vertical'} />}
      </View>
    </ScreenLayout>
  );
}

const useStyles = createThemedStyles((colors) => ({
  body: {
    flex: 1,
    backgroundColor: colors.surface,
    borderTopLeftRadius: radii.lg,
    borderTopRightRadius: radii.lg,
    boxShadow: `0 -1px 0 ${colors.border}`,
    overflow: 'hidden',
  },
}));
