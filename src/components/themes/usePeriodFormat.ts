import { formatPeriod, type DatedScope } from '@/domain/goalTheme';
import type { LocalDate } from '@/domain/localDate';
import { useToday } from '@/state/clock';
import { useFormatters } from '@/state/display';
import { useSetting } from '@/state/settings';

export function usePeriodFormat(): (scope: DatedScope, date: LocalDate) => string {
  const today = useToday();
  const firstWeekday = useSetting('firstWeekday');
  const dateFormatter = useFormatters();
  return (scope, date) => formatPeriod(scope, date, { today, firstWeekday, dateFormatter });
}
