import { useNavigation } from '@react-navigation/native';

import { getEventTiming, type CalendarEvent } from '@/domain/calendarEvent';
import { useAppContext } from '@/state/appContext';
import { createCalendar, useTargetCalendars } from '@/state/events/targetCalendars';

import { useCalendarAction } from '../useCalendarAction';

/** Returns a function that opens the editor on the tracked calendar, which it creates on first use. */
export function useRecordHere(event: CalendarEvent): () => void {
  const context = useAppContext();
  const navigation = useNavigation();
  const { defaultCalendar } = useTargetCalendars('tracked');
  const runAction = useCalendarAction();

  async function openRecordEditor(): Promise<void> {
    const calendar = defaultCalendar ?? (await createCalendar(context, 'tracked'));
    const { title, location, notes } = event;
    navigation.navigate('EventEditor', {
      draft: { title, location, notes, timing: getEventTiming(event), calendarId: calendar.id },
    });
  }

  return () => runAction(openRecordEditor, 'Couldn’t create a calendar for tracked time');
}
