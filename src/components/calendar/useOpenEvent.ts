import { useNavigation } from '@react-navigation/native';

import { getOccurrenceReference, type CalendarEvent } from '@/domain/calendarEvent';

export function useOpenEvent(): (event: CalendarEvent) => void {
  const navigation = useNavigation();
  return (event) => navigation.navigate('EventDetail', { reference: getOccurrenceReference(event) });
}
