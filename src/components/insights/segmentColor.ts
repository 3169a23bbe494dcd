import { mixColors } from '@/constants/contrast';
import { getEventPalette } from '@/constants/eventColors';
import type { Palette } from '@/constants/palettes';
import type { DeviceCalendar } from '@/domain/calendarEvent';

const OTHER_CALENDARS_MIX_PERCENT = 50;

/** A null `calendar` stands for the calendars that share one neutral segment. */
export function getSegmentColor(calendar: DeviceCalendar | null, colors: Palette): string {
  return calendar
    ? getEventPalette(calendar.color, colors).solid
    : mixColors(colors.surface, colors.mutedText, OTHER_CALENDARS_MIX_PERCENT);
}
