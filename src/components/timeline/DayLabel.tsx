import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { DAY_NUMBER_SIZES, DayNumber } from '@/components/calendar/DayNumber';
import { AppText } from '@/components/ui/AppText';
import { PressTarget } from '@/components/ui/PressTarget';
import { textVariants } from '@/constants/tokens';
import { getShortWeekdayName } from '@/domain/dateFormat';
import { getWeekday, type LocalDate } from '@/domain/localDate';
import { estimateTextWidth } from '@/domain/textWidth';
import { formatShortDuration } from '@/domain/timeFormat';
import type { Total } from '@/domain/totals';
import { useCalendarViewActions } from '@/state/calendarView';
import { useToday } from '@/state/clock';
import { useSetting } from '@/state/settings';

import { useTimelineContext } from './timelineContext';

interface DayLabelProps {
  date: LocalDate;
  planned: Total;
  width: number;
}

/** Returns the height of a label with all three of its lines. */
export function getDayLabelHeight(fontScale: number): number {
  return DAY_NUMBER_SIZES.regular + 2 * textVariants.caption.lineHeight * fontScale;
}

/** A day's name, number and planned total. A press opens the day. */
export function DayLabel({ date, planned, width }: DayLabelProps): ReactNode {
  const { formatters, rate, geometry } = useTimelineContext();
  const { goToDate } = useCalendarViewActions();
  const isToday = useToday() === date;
  const isHighlighted = useSetting('highlightToday') && isToday;
  const isShortRow = !geometry.isVertical && geometry.daySize < getDayLabelHeight(geometry.fontScale);

  const costText = rate && formatters.formatShortMoney(planned.cost);
  const durationText = formatShortDuration(planned.minutes);
  const totalText = costText ?? durationText;
  // An amount is never cut: one that is too wide even in the smallest text gives way to the hours.
  const fitsTextVariant = (variant: 'caption' | 'grid'): boolean =>
    estimateTextWidth(totalText, textVariants[variant].fontSize * geometry.fontScale) <= width;
  const isTotalShown = fitsTextVariant('grid');

  return (
    <PressTarget
      label={[formatters.formatLongWeekdayDate(date), ...(planned.minutes > 0 ? [totalText] : [])].join(', ')}
      onPress={() => goToDate(date, 'day')}
      style={[styles.label, { width }]}
    >
      <AppText variant="caption" tone="mutedText" isScaleCapped>
        {getShortWeekdayName(getWeekday(date))}
      </AppText>
      <DayNumber date={date} isHighlighted={isHighlighted} isSmall={isShortRow} />
      {!isShortRow && (
        <AppText
          variant={fitsTextVariant('caption') ? 'caption' : 'grid'}
          weight="semibold"
          tone={costText && isTotalShown ? 'cost' : 'mutedText'}
          numberOfLines={1}
          isScaleCapped
          style={{ height: textVariants.caption.lineHeight * geometry.fontScale }}
        >
          {planned.minutes > 0 && (isTotalShown ? totalText : durationText)}
        </AppText>
      )}
    </PressTarget>
  );
}

const styles = StyleSheet.create({ label: { alignItems: 'center', justifyContent: 'center' } });
