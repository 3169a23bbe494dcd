import fc from 'fast-check';

import { createEventFormSchema, getChangedFields } from '@/domain/events/eventForm';
import { setEndTime, setStartDate, setStartTime, toggleAllDay } from '@/domain/events/eventTimingEdit';
import { createRepeatValues } from '@/domain/events/repeatForm';
import { findDefaultCalendar } from '@/domain/events/targetCalendar';

import { buildTiming } from '../support/buildEvents';

const ALL_DAY = { isAllDay: true, firstDate: '2027-01-13', lastDate: '2027-01-13' };

function buildValues({ repeat = {}, ...fields } = {}) {
  return {
    title: 'Write',
    timing: buildTiming('2027-01-13T09:00', '2027-01-13T10:00'),
    calendarId: 'work',
    repeat: { ...createRepeatValues(null), ...repeat },
    reminderMinutes: [],
    location: '',
    color: null,
    notes: '',
    ...fields,
  };
}

function listErrors(values, rules = {}) {
  const defaultRules = {
    storedValues: null,
    hasTargetCalendar: () => true,
    supportsEndlessAllDayRepeat: false,
  };
  const { error } = createEventFormSchema({ ...defaultRules, ...rules }).safeParse(values);
  return error?.issues.map(({ message }) => message) ?? [];
}

describe('validation', () => {
  test.each([
    ['Enter a title', { title: ' \u00A0' }],
    ['The end must be after the start', { timing: { isAllDay: false, startMs: 0, endMs: 0 } }],
    ['The last day can’t be before the first', { timing: { ...ALL_DAY, lastDate: '2027-01-12' } }],
    [
      'The repeat can’t end before the event starts',
      { repeat: { preset: 'daily', endType: 'date', lastDate: '2027-01-12' } },
    ],
    [
      'Enter a whole number from 1 to 730',
      { repeat: { preset: 'daily', endType: 'count', occurrenceCountText: '0' } },
    ],
    [
      'On this phone, a repeating all-day event needs an end',
      { timing: ALL_DAY, repeat: { preset: 'yearly' } },
    ],
  ])('"%s" is the only error of its input', (expectedMessage, fields) => {
    expect(listErrors(buildValues(fields))).toEqual([expectedMessage]);
  });

  test.each([
    ['zero-length event', { timing: { isAllDay: false, startMs: 0, endMs: 0 } }],
    ['endless all-day series', { timing: ALL_DAY, repeat: { preset: 'yearly' } }],
  ])('a stored %s can be renamed', (_, fields) => {
    expect(
      listErrors(buildValues({ ...fields, title: 'New' }), { storedValues: buildValues(fields) }),
    ).toEqual([]);
  });
});

describe('changed fields', () => {
  test('only the edited field is reported', () => {
    expect(getChangedFields(buildValues(), buildValues({ location: ' Studio ' }))).toEqual({
      location: 'Studio',
    });
  });

  test('a custom repeat is not reported when the event moves', () => {
    const repeat = { preset: 'custom' };

    expect(getChangedFields(buildValues({ repeat }), buildValues({ repeat, timing: ALL_DAY }))).toEqual({
      timing: ALL_DAY,
    });
  });

  test.each([
    [{ interval: 3, isCustom: false }, 'custom'],
    [{ interval: 1, isCustom: true }, 'custom'],
    [{ interval: 2, isCustom: false }, 'everyTwoWeeks'],
  ])('a weekly recurrence with %j opens as %s', ({ interval, isCustom }, expectedPreset) => {
    const rule = { frequency: 'weekly', interval, end: { type: 'never' } };

    expect(createRepeatValues({ rule, isCustom, weekdays: [] }).preset).toBe(expectedPreset);
  });
});

describe('timing edits', () => {
  test.each(['America/New_York', 'Australia/Lord_Howe', 'America/Santiago'])(
    'in %s, a new start keeps the duration',
    (timeZone) => {
      setTimeZone(timeZone);
      const date = fc.constantFrom('2027-03-14', '2027-04-04', '2027-09-05', '2027-10-03', '2027-11-07');

      fc.assert(
        fc.property(date, fc.nat(1439), (startDate, minuteOfDay) => {
          const timing = buildTiming('2027-01-13T09:00', '2027-01-13T10:30');
          const { startMs, endMs } = setStartTime(setStartDate(timing, startDate), minuteOfDay);
          expect(endMs - startMs).toBe(5_400_000);
        }),
        { seed: 1 },
      );
    },
  );

  test('an earlier start repairs an end before the start', () => {
    const timing = setStartTime(buildTiming('2027-01-13T12:00', '2027-01-13T10:00'), 9 * 60);

    expect(timing).toEqual(buildTiming('2027-01-13T09:00', '2027-01-13T10:00'));
  });

  test.each([
    ['2027-01-13T23:00', 0, '2027-01-14T00:00'],
    ['2027-01-14T00:00', 23 * 60 + 30, '2027-01-13T23:30'],
    ['2027-01-14T00:00', 60, '2027-01-14T01:00'],
    ['2027-01-15T09:00', 23 * 60, '2027-01-15T23:00'],
  ])('from Jan 13 22:00 to %s, end minute %i gives %s', (end, minuteOfDay, expectedEnd) => {
    expect(setEndTime(buildTiming('2027-01-13T22:00', end), minuteOfDay).endMs).toBe(Date.parse(expectedEnd));
  });

  test('confirming the same time in a repeated hour changes nothing', () => {
    const timing = buildTiming('2027-11-07T01:30-05:00', '2027-11-07T03:00-05:00');

    expect(setStartTime(timing, 90)).toEqual(timing);
  });

  test.each(['2027-01-13T23:00', '2027-01-14T00:00', '2027-01-15T06:00'])(
    'all day on and off restores an end at %s',
    (end) => {
      const timing = buildTiming('2027-01-13T22:00', end);

      expect(toggleAllDay(toggleAllDay(timing, null), timing)).toEqual(timing);
    },
  );

  test('a stored all-day event becomes 09:00 to 10:00', () => {
    expect(toggleAllDay(ALL_DAY, null)).toEqual(buildTiming('2027-01-13T09:00', '2027-01-13T10:00'));
  });
});

describe('default calendar', () => {
  const calendars = [
    { id: 'holidays', isWritable: false, isListable: true },
    { id: 'unsynced', isWritable: true, isListable: false },
    { id: 'work', isWritable: true, isListable: true },
    { id: 'personal', isWritable: true, isListable: true },
  ];

  test.each([
    [{}, 'work'],
    [{ lastPlannedCalendarId: 'personal' }, 'personal'],
    [{ lastPlannedCalendarId: 'work', calendarRoles: { work: 'tracked' } }, 'personal'],
    [{ hiddenCalendarIds: ['work'] }, 'personal'],
  ])('with %j it is %s', (changes, expectedId) => {
    const settings = { calendarRoles: {}, hiddenCalendarIds: [], lastPlannedCalendarId: null, ...changes };

    expect(findDefaultCalendar(calendars, 'planned', settings).id).toBe(expectedId);
  });
});
