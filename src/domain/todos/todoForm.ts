import { z } from 'zod';

import type { LocalDate } from '../localDate';
import { RECURRENCE_TYPES, type Recurrence } from '../todoRecurrence';
import { changeRecurrence, getCurrentRecurrence } from './recurrencePeriods';
import { setDateIncluded } from './sortedDates';
import { PRIORITIES, type Todo } from './todo';
import { todoNotesSchema, todoTitleSchema } from './todoLimits';
import { getRecordedStatus } from './todoStatus';

export const NO_WEEKDAY_MESSAGE = 'Choose at least one day';

export const todoFormSchema = z
  .object({
    title: todoTitleSchema,
    notes: todoNotesSchema,
    priority: z.literal(PRIORITIES),
    dueDate: z.string().nullable(),
    recurrenceType: z.enum(['none', ...RECURRENCE_TYPES]),
    weekdays: z.array(z.number()),
    startDate: z.string(),
    folderIds: z.array(z.string()),
    parentId: z.string().nullable(),
    reminderMinute: z.number().nullable(),
  })
  .refine(({ recurrenceType, weekdays }) => recurrenceType !== 'chosenWeekdays' || weekdays.length > 0, {
    path: ['weekdays'],
    error: NO_WEEKDAY_MESSAGE,
  });

export type TodoFormValues = z.infer<typeof todoFormSchema>;

/** Returns a one-time todo with `fields`, and with no title, date or folder unless they give one. */
export function createTodo(fields: Pick<Todo, 'id' | 'sortIndex' | 'createdAt'> & Partial<Todo>): Todo {
  return {
    title: '',
    notes: '',
    priority: 0,
    dueDate: null,
    parentId: null,
    folderIds: [],
    recurrencePeriods: [],
    isStopped: false,
    completedDate: null,
    reminderMinute: null,
    updatedAt: fields.createdAt,
    checkedDates: [],
    skippedDates: [],
    ...fields,
  };
}

export function getNewFormValues(
  { folderId, dueDate, parentId }: { folderId?: string; dueDate?: LocalDate; parentId?: string },
  today: LocalDate,
): TodoFormValues {
  return {
    title: '',
    notes: '',
    priority: 0,
    dueDate: dueDate ?? null,
    recurrenceType: 'none',
    weekdays: [],
    startDate: dueDate ?? today,
    folderIds: folderId === undefined ? [] : [folderId],
    parentId: parentId ?? null,
    reminderMinute: null,
  };
}

export function getFormValues(todo: Todo, today: LocalDate): TodoFormValues {
  const recurrence = getCurrentRecurrence(todo);
  return {
    title: todo.title,
    notes: todo.notes,
    priority: todo.priority,
    dueDate: todo.dueDate,
    recurrenceType: recurrence?.type ?? 'none',
    weekdays: [...(recurrence?.weekdays ?? [])],
    startDate: recurrence?.startDate ?? todo.dueDate ?? today,
    folderIds: [...todo.folderIds],
    parentId: todo.parentId,
    reminderMinute: todo.reminderMinute,
  };
}

/** Adds or removes a weekday or a folder id. The fixed order keeps a form that is toggled twice unchanged. */
export function toggleSortedItem<Item>(items: readonly Item[], item: Item): Item[] {
  return items.includes(item) ? items.filter((other) => other !== item) : [...items, item].sort();
}

export function getFormRecurrence({
  recurrenceType,
  weekdays,
  startDate,
}: Pick<TodoFormValues, 'recurrenceType' | 'weekdays' | 'startDate'>): Recurrence | null {
  if (recurrenceType === 'none') return null;
  const sortedWeekdays = [...weekdays].sort((left, right) => left - right);
  return {
    type: recurrenceType,
    weekdays: recurrenceType === 'chosenWeekdays' ? sortedWeekdays : [],
    startDate,
  };
}

/** Turns the single check of a one-time todo into a dated one, unless that date already has a record. */
function convertCompletion(todo: Todo): Partial<Todo> {
  const { completedDate, checkedDates } = todo;
  if (completedDate === null || getRecordedStatus(todo, completedDate) !== 'unchecked') {
    return { completedDate: null };
  }
  return { completedDate: null, checkedDates: setDateIncluded(checkedDates, completedDate, true) };
}

/** Returns `todo` with the edited `values`. Choosing a recurrence resumes a stopped habit. */
export function applyFormValues(todo: Todo, values: TodoFormValues, today: LocalDate): Todo {
  const recurrence = getFormRecurrence(values);
  return {
    ...todo,
    ...(recurrence && convertCompletion(todo)),
    title: values.title,
    notes: values.notes,
    priority: values.priority,
    dueDate: recurrence === null ? values.dueDate : null,
    parentId: values.parentId,
    folderIds: [...values.folderIds].sort(),
    recurrencePeriods: changeRecurrence(todo, recurrence, today),
    isStopped: todo.isStopped && recurrence === null,
    reminderMinute: values.reminderMinute,
  };
}
