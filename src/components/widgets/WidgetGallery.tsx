import type { ReactNode } from 'react';

import { formatMonth } from '@/domain/dateFormat';
import { getMonthRange, toInstantMs } from '@/domain/localDate';
import { listExampleEvents } from '@/domain/widgets/exampleEvents';
import { buildWidgetGrid, getTwoWeekRange } from '@/domain/widgets/widgetGrid';
import { buildWidgetList, listPendingSpans, UPCOMING_EVENT_COUNT } from '@/domain/widgets/widgetList';
import { useToday } from '@/state/clock';
import { useDisplayedRate, useFormatters } from '@/state/display';
import { useSetting } from '@/state/settings';

import { GridPicture } from './GridPicture';
import { ListPicture } from './ListPicture';
import { WidgetPicture } from './WidgetPicture';

/** Pictures the three widgets with example events, in the user's own formats. */
export function WidgetGallery(): ReactNode {
  const today = useToday();
  const formatters = useFormatters();
  const rate = useDisplayedRate();
  const firstWeekday = useSetting('firstWeekday');

  const events = listExampleEvents(today);
  const gridOptions = { events, firstWeekday, formatters };
  const upcomingSpans = listPendingSpans(events, toInstantMs(today)).slice(0, UPCOMING_EVENT_COUNT);
  const twoWeekRange = getTwoWeekRange(today, firstWeekday);

  return (
    <>
      <WidgetPicture
        name="Up next"
        description="Your next five events. Tap one to open it."
        title="Up next"
        caption="One thing at a time"
      >
        <ListPicture list={buildWidgetList(upcomingSpans, { today, rate, formatters })} />
      </WidgetPicture>
      <WidgetPicture
        name="Two weeks"
        description="This week and the next. Tap a day to open it."
        title={formatters.formatDateRange(twoWeekRange)}
        caption="Finish the first draft"
      >
        <GridPicture grid={buildWidgetGrid(twoWeekRange, gridOptions)} today={today} />
      </WidgetPicture>
      <WidgetPicture
        name="Month"
        description="The whole month. Tap a day to open it."
        title={formatMonth(today)}
        caption="Build the writing habit"
      >
        <GridPicture grid={buildWidgetGrid(getMonthRange(today), gridOptions)} today={today} />
      </WidgetPicture>
    </>
  );
}
