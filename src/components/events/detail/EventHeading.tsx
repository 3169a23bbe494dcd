import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { CalendarDot } from '@/components/ui/CalendarDot';
import { spacing } from '@/constants/tokens';
import type { DeviceCalendar } from '@/domain/calendarEvent';
import { getEventTimeLines } from '@/domain/events/eventTimeLines';
import type { VisibleEvent } from '@/domain/visibleEvent';
import { useFormatters } from '@/state/display';

import { ROLE_LABELS } from '../roleLabels';

/** A longer title is set smaller, so that the time stays on the first screen. */
const MAX_HEADLINE_LENGTH = 50;

export function EventHeading({
  event,
  calendar,
}: {
  event: VisibleEvent;
  calendar: DeviceCalendar;
}): ReactNode {
  const [firstLine, secondLine] = getEventTimeLines(event, useFormatters());
  const labels = [
    calendar.title,
    calendar.accountName,
    ROLE_LABELS[event.role],
    !event.isWritable && 'Read-only',
  ];
  return (
    <View style={styles.heading}>
      <View style={styles.calendar}>
        <CalendarDot color={event.color} />
        <AppText variant="label" tone="mutedText" style={styles.calendarText}>
          {[...new Set(labels)].filter(Boolean).join(' · ')}
        </AppText>
      </View>
      <AppText
        role="heading"
        variant={event.displayTitle.length > MAX_HEADLINE_LENGTH ? 'heading' : 'headline'}
        selectable
      >
        {event.displayTitle}
      </AppText>
      <View>
        <AppText weight="medium">{firstLine}</AppText>
        <AppText tone="mutedText">{secondLine}</AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: spacing.xs, paddingHorizontal: spacing.xs, paddingBottom: spacing.xs },
  calendar: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  calendarText: { flex: 1 },
});
