import { getEventPalette } from '@/constants/eventColors';
import { getPalette, type Palette } from '@/constants/palettes';
import { loadGoalThemes } from '@/database/goalThemeRepository';
import { loadEventColors } from '@/database/overlayRepository';
import { loadSettings } from '@/database/settingsRepository';
import { getEventDateRange } from '@/domain/calendarEvent';
import { getDisplayedRate } from '@/domain/cost';
import { createFormatters } from '@/domain/formatters';
import { addDays, createDateRange, type DateRange } from '@/domain/localDate';
import type { Settings } from '@/domain/settings';
import {
  filterShownCalendars,
  getCalendarRole,
  toVisibleEvent,
  type VisibleEvent,
} from '@/domain/visibleEvent';
import {
  buildWidgetSnapshot,
  getSnapshotDates,
  getSnapshotGridRange,
  type SnapshotInput,
} from '@/domain/widgets/buildWidgetSnapshot';
import { UPCOMING_EVENT_COUNT } from '@/domain/widgets/widgetList';
import type { WidgetPalette } from '@/domain/widgets/widgetSnapshot';

import type { TaskContext } from './taskContext';

export const WIDGET_SETTING_KEYS = [
  'hourlyValueHundredths',
  'currency',
  'showCost',
  'dateFormat',
  'use24h',
  'firstWeekday',
  'accent',
  'hiddenCalendarIds',
  'calendarRoles',
  'hasCompletedOnboarding',
] as const satisfies (keyof Settings)[];

/** Reading settings through this type keeps `WIDGET_SETTING_KEYS` complete. */
type WidgetSettings = Pick<Settings, (typeof WIDGET_SETTING_KEYS)[number]>;

/** How far past the grids a sparse calendar is searched for upcoming events. */
const LOOK_AHEAD_DAY_COUNT = 365;

function createWidgetPalette(palette: Palette, eventColors: string[]): WidgetPalette {
  const { surface, text, mutedText, gridLine, cost, accent, onAccent } = palette;
  const eventEntries = eventColors.map((color) => {
    const { solid, onSolid } = getEventPalette(color, palette);
    return [color, { solid, onSolid }];
  });
  return {
    surface,
    text,
    mutedText,
    gridLine,
    cost,
    accent,
    onAccent,
    events: Object.fromEntries(eventEntries),
  };
}

async function readWidgetEvents(
  { services: { calendarStore }, database }: TaskContext,
  { hiddenCalendarIds, calendarRoles, firstWeekday }: WidgetSettings,
  nowMs: number,
): Promise<VisibleEvent[]> {
  const displayOptions = { calendarRoles, eventColors: loadEventColors(database) };
  // A tracked record repeats a planned event, and a widget has no second lane for it.
  const calendars = filterShownCalendars(await calendarStore.listCalendars(), hiddenCalendarIds).filter(
    (calendar) => getCalendarRole(calendarRoles, calendar.id) !== 'tracked',
  );
  const calendarsById = new Map(calendars.map((calendar) => [calendar.id, calendar]));

  async function listVisibleEvents(range: DateRange): Promise<VisibleEvent[]> {
    const { events } = await calendarStore.listEvents([...calendarsById.keys()], range);
    return events.flatMap((event) => {
      const calendar = calendarsById.get(event.calendarId);
      return calendar ? [toVisibleEvent(event, calendar, displayOptions)] : [];
    });
  }

  const gridRange = getSnapshotGridRange(nowMs, firstWeekday);
  const gridEvents = await listVisibleEvents(gridRange);
  const lastFrameDate = getSnapshotDates(nowMs).lastDate;
  const eventsAfterLastFrame = gridEvents.filter(
    (event) => getEventDateRange(event).firstDate > lastFrameDate,
  );
  if (eventsAfterLastFrame.length >= UPCOMING_EVENT_COUNT) return gridEvents;

  const laterEvents = await listVisibleEvents(
    createDateRange(addDays(gridRange.lastDate, 1), LOOK_AHEAD_DAY_COUNT),
  );
  return [
    ...gridEvents,
    ...laterEvents.filter((event) => getEventDateRange(event).firstDate > gridRange.lastDate),
  ];
}

async function readAccess(
  { services }: TaskContext,
  settings: WidgetSettings,
): Promise<SnapshotInput['access']> {
  if (!settings.hasCompletedOnboarding) return 'setupPending';
  return (await services.calendarStore.getPermission()) === 'granted' ? 'granted' : 'denied';
}

/** Builds the snapshot from the database and the device calendar. A failed read leaves the previous one. */
export async function publishWidgets(context: TaskContext): Promise<void> {
  const { services, database } = context;
  const locale = services.getLocale();
  const nowMs = services.clock.getNowMs();
  const settings: WidgetSettings = loadSettings(database, locale);
  const access = await readAccess(context, settings);

  const snapshot = buildWidgetSnapshot({
    nowMs,
    access,
    events: access === 'granted' ? await readWidgetEvents(context, settings, nowMs) : [],
    firstWeekday: settings.firstWeekday,
    formatters: createFormatters(settings, locale.languageTag),
    rate: getDisplayedRate(settings),
    goalThemes: new Map(loadGoalThemes(database).map(({ periodKey, text }) => [periodKey, text])),
    createPalettes: (eventColors) => ({
      light: createWidgetPalette(getPalette('light', settings.accent), eventColors),
      dark: createWidgetPalette(getPalette('dark', settings.accent), eventColors),
    }),
  });
  await services.widgetPublisher.publish(snapshot);
}
