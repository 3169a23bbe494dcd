import type { WidgetPublisher } from '@/services/widgetPublisher';
import { updateHomeWidget } from '@/widgets/homeWidgets';

export function createDeviceWidgetPublisher(): WidgetPublisher {
  return {
    async publish({ upcoming, twoWeeks, month }) {
      updateHomeWidget('upcoming', upcoming);
      updateHomeWidget('twoWeeks', twoWeeks);
      updateHomeWidget('month', month);
    },
  };
}
