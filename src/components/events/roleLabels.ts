import type { CalendarRole } from '@/domain/visibleEvent';

/** The default role needs no label. */
export const ROLE_LABELS: Record<CalendarRole, string> = {
  planned: '',
  tracked: 'Tracked time',
  notCounted: 'Not counted',
};
