import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ThemeLine } from '@/components/themes/ThemeLine';
import { ActionButton } from '@/components/ui/ActionButton';
import { IconButton } from '@/components/ui/IconButton';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useIsNarrow } from '@/components/ui/useIsNarrow';
import { spacing } from '@/constants/tokens';
import type { CalendarView } from '@/domain/settings';
import { useCalendarViewActions } from '@/state/calendarView';
import { useSetting } from '@/state/settings';

import { CalendarNotice } from './CalendarNotice';
import { PageSubtitle } from './PageSubtitle';
import { PageTitle } from './PageTitle';

const VIEW_OPTIONS: { value: CalendarView; label: string; shortLabel?: string }[] = [
  { value: 'day', label: 'Day' },
  { value: 'twoDays', label: '2 days', shortLabel: '2d' },
  { value: 'threeDays', label: '3 days', shortLabel: '3d' },
  { value: 'fiveDays', label: '5 days', shortLabel: '5d' },
  { value: 'week', label: 'Week' },
  { value: 'month', label: 'Month' },
];
const WIDE_VIEW_OPTIONS = VIEW_OPTIONS.map(({ value, label }) => ({ value, label }));

export function CalendarHeader(): ReactNode {
  const navigation = useNavigation();
  const { goToToday, setView } = useCalendarViewActions();
  const view = useSetting('lastView');
  const isNarrow = useIsNarrow();

  return (
    <View style={styles.header}>
      <View>
        <View style={styles.titleRow}>
          <PageTitle isNarrow={isNarrow} />
          <ActionButton
            label="Today"
            variant="secondary"
            isCompact
            onPress={goToToday}
            style={styles.today}
          />
          <IconButton icon="search-outline" label="Search" onPress={() => navigation.navigate('Search')} />
          <IconButton
            icon="stats-chart-outline"
            label="Insights"
            onPress={() => navigation.navigate('Insights')}
          />
        </View>
        <PageSubtitle />
        <ThemeLine />
      </View>
      <SegmentedControl
        label="View"
        options={isNarrow ? VIEW_OPTIONS : WIDE_VIEW_OPTIONS}
        value={view}
        onChange={setView}
      />
      <CalendarNotice />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
    paddingBottom: spacing.sm,
  },
  titleRow: {
    flexDirection: 'row',
    alignItems: 'center',
    marginRight: -spacing.md,
    marginBottom: -spacing.xs,
  },
  today: { marginLeft: spacing.xs },
});
