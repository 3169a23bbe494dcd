import { createWidget } from 'expo-widgets';
import { PixelRatio } from 'react-native';

import type { WidgetKind, WidgetTimeline } from '@/domain/widgets/widgetSnapshot';

import { AndroidWidgetLayout } from './AndroidWidgetLayout';

const widgets = {
  upcoming: createWidget('UpcomingWidget', AndroidWidgetLayout),
  twoWeeks: createWidget('TwoWeekWidget', AndroidWidgetLayout),
  month: createWidget('MonthWidget', AndroidWidgetLayout),
};

/** Android has no timeline, so the layout receives every frame and picks one at each periodic update. */
export function updateHomeWidget(kind: WidgetKind, timeline: WidgetTimeline): void {
  widgets[kind].updateSnapshot({
    timelineJson: JSON.stringify(timeline),
    fontScale: PixelRatio.getFontScale(),
  });
}
