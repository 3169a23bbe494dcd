import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { LifeThemeCard } from '@/components/themes/LifeThemeCard';
import { PeriodThemeCard } from '@/components/themes/PeriodThemeCard';
import { useThemeDrafts } from '@/components/themes/useThemeDrafts';
import { AppText } from '@/components/ui/AppText';
import { BackHeader, HeaderTextButton } from '@/components/ui/ScreenHeader';
import { ScreenLayout } from '@/components/ui/ScreenLayout';
import { useDiscardGuard } from '@/components/ui/useDiscardGuard';
import { spacing } from '@/constants/tokens';
import type { DatedScope } from '@/domain/goalTheme';
import type { LocalDate } from '@/domain/localDate';
import { getPeriodKey } from '@/domain/periodKey';
import type { RootScreenProps } from '@/navigation/routes';
import { useToday } from '@/state/clock';
import { useSetting } from '@/state/settings';

/** A scope without a date shows the current period. */
type ScopeDates = Partial<Record<DatedScope, LocalDate>>;

const DATED_SCOPES: DatedScope[] = ['year', 'month', 'week', 'day'];

export function GoalThemesScreen({ route: { params } }: RootScreenProps<'GoalThemes'>): ReactNode {
  const today = useToday();
  const firstWeekday = useSetting('firstWeekday');
  const drafts = useThemeDrafts();
  const { discardSheet } = useDiscardGuard(drafts.hasUnsavedChanges);
  const [highlightedScope, setHighlightedScope] = useState(params?.scope);
  const [dates, setDates] = useState<ScopeDates>(() =>
    Object.fromEntries(DATED_SCOPES.map((scope) => [scope, params?.date])),
  );

  const hasOtherPeriod = DATED_SCOPES.some(
    (scope) =>
      getPeriodKey(scope, dates[scope] ?? today, firstWeekday) !== getPeriodKey(scope, today, firstWeekday),
  );
  const todayButton = hasOtherPeriod && <HeaderTextButton label="Today" onPress={() => setDates({})} />;

  return (
    <ScreenLayout header={<BackHeader title="Themes" trailing={todayButton} />}>
      <LifeThemeCard drafts={drafts} onFocus={() => setHighlightedScope('life')} />
      {DATED_SCOPES.map((scope) => (
        <PeriodThemeCard
          key={scope}
          scope={scope}
          date={dates[scope] ?? today}
          drafts={drafts}
          isHighlighted={scope === highlightedScope}
          onDateChange={(date) => setDates({ ...dates, [scope]: date })}
          onFocus={() => setHighlightedScope(scope)}
        />
      ))}
      <AppText variant="label" weight="regular" tone="mutedText" isCentered style={styles.note}>
        Themes are saved as you type. The one for the period you are viewing appears above your calendar.
      </AppText>
      {discardSheet}
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  note: { paddingHorizontal: spacing.lg },
});
