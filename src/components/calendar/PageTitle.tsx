import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { DateSheet } from '@/components/ui/DateTimeSheet';
import { Icon } from '@/components/ui/Icon';
import { PressTarget } from '@/components/ui/PressTarget';
import { spacing, textVariants } from '@/constants/tokens';
import { formatMonth, formatMonthAndYear, formatShortMonth } from '@/domain/dateFormat';
import { getDateParts } from '@/domain/localDate';
import { useCalendarViewActions, usePageDate, useRenderedView } from '@/state/calendarView';
import { useToday } from '@/state/clock';
import { useFormatters } from '@/state/display';

/** The selected date or its month. A press opens the go-to-date picker. */
export function PageTitle({ isNarrow }: { isNarrow: boolean }): ReactNode {
  const { formatWeekdayDate, formatDate } = useFormatters();
  const { goToDate } = useCalendarViewActions();
  const view = useRenderedView();
  const pageDate = usePageDate();
  const { year } = getDateParts(pageDate);
  const isCurrentYear = year === getDateParts(useToday()).year;
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function formatTitle(): string {
    if (view === 'day') return isCurrentYear ? formatWeekdayDate(pageDate) : formatDate(pageDate);
    if (view !== 'month' && isCurrentYear) return formatMonth(pageDate);
    return isNarrow ? `${formatShortMonth(pageDate)} ${year}` : formatMonthAndYear(pageDate);
  }

  const title = formatTitle();
  return (
    <>
      <PressTarget
        label={`${title}, go to date`}
        visualSize={textVariants.title.lineHeight}
        onPress={() => setIsPickerOpen(true)}
        style={styles.button}
      >
        <AppText
          variant={isNarrow ? 'heading' : 'title'}
          weight="bold"
          numberOfLines={1}
          adjustsFontSizeToFit
          isScaleCapped
          style={styles.title}
        >
          {title}
        </AppText>
        <Icon name="chevron-down" size="sm" tone="mutedText" />
      </PressTarget>
      {isPickerOpen && (
        <DateSheet
          title="Go to date"
          value={pageDate}
          onChange={goToDate}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xxs,
    marginRight: 'auto',
  },
  title: { flexShrink: 1 },
});
