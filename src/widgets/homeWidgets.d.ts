import type { WidgetKind, WidgetTimeline } from '@/domain/widgets/widgetSnapshot';

/**
 * Importing this module registers the widgets of `widgetDefinitions.json` under their names. The native build
 * also evaluates it to embed the layouts, and there every import that is not a relative path is empty.
 */
export declare function updateHomeWidget(kind: WidgetKind, timeline: WidgetTimeline): void;
