import { useState, type ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { PressTarget } from '@/components/ui/PressTarget';
import { createThemedStyles } from '@/components/ui/theme';
import { radii } from '@/constants/tokens';
import type { LocalDate } from '@/domain/localDate';
import type { VisibleEvent } from '@/domain/visibleEvent';

import { EventListSheet } from './EventListSheet';
import { ALL_DAY_ROW_HEIGHT } from './geometry';
import { useTimelineContext } from './timelineContext';

interface MoreEventsButtonProps {
  date: LocalDate;
  /** All of the date's all-day events, of which `hiddenCount` have no bar. */
  events: VisibleEvent[];
  hiddenCount: number;
  style: StyleProp<ViewStyle>;
}

export function MoreEventsButton({ date, events, hiddenCount, style }: MoreEventsButtonProps): ReactNode {
  const styles = useStyles();
  const { formatters } = useTimelineContext();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const dateText = formatters.formatLongWeekdayDate(date);

  return (
    <>
      <PressTarget
        label={`${hiddenCount} more all day, ${dateText}`}
        visualSize={ALL_DAY_ROW_HEIGHT}
        onPress={() => setIsSheetOpen(true)}
        style={[styles.button, style]}
      >
        <AppText variant="caption" weight="semibold" tone="mutedText" isScaleCapped>
          +{hiddenCount}
        </AppText>
      </PressTarget>
      {isSheetOpen && <EventListSheet date={date} events={events} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.xs,
    backgroundColor: colors.inset,
  },
}));
