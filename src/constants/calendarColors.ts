/** For a device calendar that reports no color. */
export const DEFAULT_CALENDAR_COLOR = '#6B7280';
