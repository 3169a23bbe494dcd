import { useState, type ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { EventRow } from '@/components/events/EventRow';
import { AppText } from '@/components/ui/AppText';
import { ModalSheet } from '@/components/ui/ModalSheet';
import { PressTarget } from '@/components/ui/PressTarget';
import { ListGroup } from '@/components/ui/Surface';
import { createThemedStyles } from '@/components/ui/theme';
import { radii } from '@/constants/tokens';
import type { LocalDate } from '@/domain/localDate';
import { compareEvents, type VisibleEvent } from '@/domain/visibleEvent';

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
  const { formatters, openEvent } = useTimelineContext();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const dateText = formatters.formatLongWeekdayDate(date);

  function handleEventPress(event: VisibleEvent): void {
    setIsSheetOpen(false);
    openEvent(event);
  }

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
      {isSheetOpen && (
        <ModalSheet title={dateText} onClose={() => setIsSheetOpen(false)}>
          <ListGroup>
            {[...events].sort(compareEvents).map((event) => (
              <EventRow key={event.key} event={event} date={date} onPress={handleEventPress} />
            ))}
          </ListGroup>
        </ModalSheet>
      )}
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
