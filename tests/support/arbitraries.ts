import fc from 'fast-check';

import { FIRST_WEEKDAYS, fromEpochDay, toEpochDay } from '@/domain/localDate';

export const PROPERTY_OPTIONS = { seed: 2027, numRuns: 200 };

export const TIME_ZONES = [
  'America/New_York',
  'Europe/Madrid',
  // Offsets of 30 and 45 minutes, and the largest offset.
  'Asia/Kolkata',
  'America/St_Johns',
  'Asia/Kathmandu',
  'Pacific/Kiritimati',
  // The clocks change by 30 minutes.
  'Australia/Lord_Howe',
  // The clocks change at midnight.
  'America/Santiago',
  'America/Havana',
  'Asia/Beirut',
];

export const dateArbitrary = fc
  .integer({ min: toEpochDay('2000-01-01'), max: toEpochDay('2040-12-31') })
  .map(fromEpochDay);

export const firstWeekdayArbitrary = fc.constantFrom(...FIRST_WEEKDAYS);
