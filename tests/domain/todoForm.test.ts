import { createDateFormatter } from '@/domain/dateFormat';
import { toInstantMs } from '@/domain/localDate';
import { findNextFreeHour } from '@/domain/todos/nextFreeHour';
import { calculateStreak } from '@/domain/todos/streak';
import { applyFormValues, getFormValues, getNewFormValues, todoFormSchema } from '@/domain/todos/todoForm';
import { formatSchedule } from '@/domain/todos/todoLabels';
import { folderNameSchema } from '@/domain/todos/todoLimits';
import { getTodoStatus } from '@/domain/todos/todoStatus';

import { buildHabit, buildTodo } from '../support/todoBuilders';

const TODAY = '2027-01-13';
const LABEL_CONTEXT = { today: TODAY, firstWeekday: 'mon', formatters: createDateFormatter(1) };

function parseForm(fields) {
  return todoFormSchema.safeParse({ ...getNewFormValues({}, TODAY), title: 'Read', ...fields });
}

function editTodo(todo, fields) {
  return applyFormValues(todo, { ...getFormValues(todo, TODAY), ...fields }, TODAY);
}

describe('validation', () => {
  test.each([
    ['title', 'Enter a title', { title: ' \n ' }],
    ['title', 'Use at most 200 characters', { title: 'a'.repeat(201) }],
    ['notes', 'Use at most 5,000 characters', { notes: 'a'.repeat(5001) }],
    ['weekdays', 'Choose at least one day', { recurrenceType: 'chosenWeekdays' }],
  ])('the field %s reports "%s"', (field, message, fields) => {
    expect(parseForm(fields).error.issues).toMatchObject([{ path: [field], message }]);
  });

  test('an emoji counts as one character', () => {
    expect(parseForm({ title: '🌱'.repeat(200) }).success).toBe(true);
  });

  test('a pasted title becomes one trimmed line', () => {
    expect(parseForm({ title: ' Call\r\nSam \n' }).data.title).toBe('Call Sam');
  });

  test('a folder name has at most 60 characters', () => {
    expect(folderNameSchema.safeParse('a'.repeat(61)).error.issues[0].message).toBe(
      'Use at most 60 characters',
    );
  });
});

describe('editing', () => {
  const habit = buildHabit('read', {}, { checkedDates: ['2027-01-12'] });

  test('unchanged values leave a habit as it was', () => {
    expect(editTodo(habit, {})).toEqual(habit);
  });

  test('a habit that becomes a one-time todo still shows its past checks', () => {
    expect(getTodoStatus(editTodo(habit, { recurrenceType: 'none' }), '2027-01-12')).toBe('checked');
  });

  test('a todo that starts to repeat loses its due date', () => {
    expect(editTodo(buildTodo('call', { dueDate: TODAY }), { recurrenceType: 'daily' }).dueDate).toBeNull();
  });

  test('a checked todo that starts to repeat keeps its check on that date', () => {
    const todo = editTodo(buildTodo('call', { completedDate: TODAY }), { recurrenceType: 'daily' });

    expect(todo).toMatchObject({ completedDate: null, checkedDates: [TODAY] });
  });

  describe('a habit that is checked today and then due on weekends only', () => {
    const checkedHabit = { ...habit, checkedDates: ['2027-01-12', TODAY] };
    const weekendHabit = editTodo(checkedHabit, { recurrenceType: 'weekends' });

    test('keeps today in its streak', () => {
      expect(calculateStreak(weekendHabit, '2027-01-15')).toBe(2);
    });

    test('shows the new recurrence today', () => {
      expect(formatSchedule(weekendHabit, TODAY, LABEL_CONTEXT)).toBe('Weekends');
    });

    test('shows the former recurrence on a past date', () => {
      expect(formatSchedule(weekendHabit, '2027-01-12', LABEL_CONTEXT)).toBe('Every day');
    });
  });

  test('choosing a recurrence resumes a stopped habit', () => {
    const resumedHabit = editTodo(buildTodo('read', { isStopped: true }), { recurrenceType: 'daily' });

    expect(getTodoStatus(resumedHabit, TODAY)).toBe('unchecked');
  });
});

describe('formatSchedule', () => {
  test.each([
    ['Due yesterday', buildTodo('todo', { dueDate: '2027-01-12' })],
    ['Due Fri, Jan 15', buildTodo('todo', { dueDate: '2027-01-15' })],
    ['Due Jan 15, 2028', buildTodo('todo', { dueDate: '2028-01-15' })],
    ['Wed, Sun', buildHabit('todo', { type: 'chosenWeekdays', weekdays: [0, 3] })],
    ['Monthly on the 13th', buildHabit('todo', { type: 'monthly', startDate: TODAY })],
    ['Weekends · next Sat, Jan 16', buildHabit('todo', { type: 'weekends' })],
    ['Skipped · Every day', buildHabit('todo', {}, { skippedDates: [TODAY] })],
    ['No longer repeats', buildTodo('todo', { isStopped: true })],
  ])('it gives "%s"', (expectedText, todo) => {
    expect(formatSchedule(todo, TODAY, LABEL_CONTEXT)).toBe(expectedText);
  });
});

describe('findNextFreeHour at 11:20', () => {
  const buildEvent = (startMinute, endMinute) => ({
    isAllDay: false,
    startMs: toInstantMs(TODAY, startMinute),
    endMs: toInstantMs(TODAY, endMinute),
  });

  test.each([
    ['an empty today', 12, () => []],
    ['a day with an event until 13:30', 14, () => [buildEvent(720, 810)]],
    ['a day with an event that ends at 12:00', 12, () => [buildEvent(660, 720)]],
    ['a day with an all-day event', 12, () => [{ isAllDay: true, firstDate: TODAY, lastDate: TODAY }]],
    ['a full day', 12, () => [buildEvent(0, 1440)]],
  ])('on %s it starts at hour %i', (_, expectedHour, listEvents) => {
    const timing = findNextFreeHour(listEvents(), TODAY, toInstantMs(TODAY, 680));

    expect(new Date(timing.startMs).getHours()).toBe(expectedHour);
  });

  test('on another date it starts at 09:00', () => {
    const timing = findNextFreeHour([], '2027-01-14', toInstantMs(TODAY, 680));

    expect(timing.startMs).toBe(Date.parse('2027-01-14T09:00'));
  });
});
