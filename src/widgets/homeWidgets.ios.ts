import { createWidget } from 'expo-widgets';

import { unpackFrames, type WidgetKind, type WidgetTimeline } from '@/domain/widgets/widgetSnapshot';

import { IosWidgetLayout, type IosWidgetEntry } from './IosWidgetLayout';

const widgets = {
  upcoming: createWidget('UpcomingWidget', IosWidgetLayout),
  twoWeeks: createWidget('TwoWeekWidget', IosWidgetLayout),
  month: createWidget('MonthWidget', IosWidgetLayout),
};

/** Gives WidgetKit one timeline entry for each frame, which it then shows at its time. */
export function updateHomeWidget(kind: WidgetKind, timeline: WidgetTimeline): void {
  widgets[kind].updateTimeline(
    unpackFrames(timeline).map((frame) => {
      const entry: IosWidgetEntry = { ...frame, palettes: timeline.palettes };
      // Props go unfiltered into UserDefaults, which aborts on a null. A JSON string is always storable.
      return { date: new Date(frame.startMs), props: { entryJson: JSON.stringify(entry) } };
    }),
  );
}
