import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import type { IconName } from '@/components/ui/Icon';
import { IconBox } from '@/components/ui/IconBox';
import { LinkedText } from '@/components/ui/LinkedText';
import { ListGroup } from '@/components/ui/Surface';
import { spacing } from '@/constants/tokens';
import type { CalendarEvent } from '@/domain/calendarEvent';
import { describeAlarms } from '@/domain/events/reminders';
import { describeRecurrence } from '@/domain/events/repeatDescription';
import type { EventDetails } from '@/services/calendarStore';
import { useDensityTokens, useFormatters } from '@/state/display';

interface EventFactsProps {
  event: CalendarEvent;
  /** Undefined while it loads. */
  details: EventDetails | undefined;
}

interface Fact {
  icon: IconName;
  text: string;
  hasLinks?: boolean;
}

function FactRow({ icon, text, hasLinks }: Fact): ReactNode {
  const { rowMinHeight, rowPadding } = useDensityTokens();
  return (
    <View style={[styles.row, { minHeight: rowMinHeight, paddingVertical: rowPadding }]}>
      <IconBox name={icon} />
      <View style={styles.text}>{hasLinks ? <LinkedText text={text} /> : <AppText>{text}</AppText>}</View>
    </View>
  );
}

export function EventFacts({ event, details }: EventFactsProps): ReactNode {
  const { formatDate } = useFormatters();
  const repeatText = details?.recurrence ? describeRecurrence(details.recurrence, formatDate) : 'Repeats';
  const allFacts: Fact[] = [
    { icon: 'repeat-outline', text: event.isRecurring ? repeatText : '' },
    { icon: 'location-outline', text: event.location.trim(), hasLinks: true },
    { icon: 'link-outline', text: event.url.trim(), hasLinks: true },
    {
      icon: 'notifications-outline',
      text: details ? describeAlarms(details.reminderMinutes, details.otherAlarmCount) : '',
    },
    { icon: 'people-outline', text: details?.hasAttendees ? 'Has guests' : '' },
  ];
  const facts = allFacts.filter((fact) => fact.text !== '');
  return (
    facts.length > 0 && (
      <ListGroup>
        {facts.map((fact) => (
          <FactRow key={fact.icon} {...fact} />
        ))}
      </ListGroup>
    )
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingHorizontal: spacing.lg },
  text: { flex: 1 },
});
