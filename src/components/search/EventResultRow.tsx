import type { ReactNode } from 'react';

import { useOpenEvent } from '@/components/calendar/useOpenEvent';
import { useTotalFormat } from '@/components/insights/useTotalFormat';
import type { IconName } from '@/components/ui/Icon';
import { useColors } from '@/components/ui/theme';
import { getEventPalette } from '@/constants/eventColors';
import { getResultTotal, type EventResult } from '@/domain/search/eventSearch';
import { formatEventSubtitle } from '@/domain/search/resultLabels';
import type { VisibleEvent } from '@/domain/visibleEvent';
import { useToday } from '@/state/clock';
import { useFormatters } from '@/state/display';
import { useSetting } from '@/state/settings';

import { ResultRow } from './ResultRow';

function getEventIcon({ role, isRecurring }: VisibleEvent): IconName {
  if (role === 'tracked') return 'timer-outline';
  return isRecurring ? 'repeat' : 'calendar-clear-outline';
}

export function EventResultRow({
  result,
  terms,
}: {
  result: EventResult;
  terms: readonly string[];
}): ReactNode {
  const { event, details } = result.entry;
  const colors = useColors();
  const openEvent = useOpenEvent();
  const { showsCost, formatFigure } = useTotalFormat();
  const today = useToday();
  const firstWeekday = useSetting('firstWeekday');
  const formatters = useFormatters();
  const subtitle = formatEventSubtitle(result, { today, firstWeekday, formatters });
  const total = getResultTotal(result);
  return (
    <ResultRow
      icon={getEventIcon(event)}
      iconColor={getEventPalette(event.color, colors).onTint}
      title={event.displayTitle}
      subtitle={subtitle}
      details={details}
      figure={
        total.minutes > 0 ? { text: formatFigure(total), tone: showsCost ? 'cost' : 'mutedText' } : undefined
      }
      terms={terms}
      onPress={() => openEvent(event)}
    />
  );
}
