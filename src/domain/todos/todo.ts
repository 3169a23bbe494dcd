import type { LocalDate } from '../localDate';
import type { Recurrence } from '../todoRecurrence';

/** None, low, medium and high. */
export const PRIORITIES = [0, 1, 2, 3] as const;
export type Priority = (typeof PRIORITIES)[number];

/** A recurrence and the dates on which it is in force, both included. */
export interface RecurrencePeriod extends Recurrence {
  firstDate: LocalDate;
  /** Null for the current recurrence. */
  lastDate: LocalDate | null;
}

/** The stored fields of a todo. */
export interface TodoRecord {
  id: string;
  title: string;
  notes: string;
  priority: Priority;
  /** Null for a recurring todo. */
  dueDate: LocalDate | null;
  parentId: string | null;
  /** In ascending order. */
  folderIds: readonly string[];
  /** In date order and disjoint; only the last can be open. Empty for a todo that never repeated. */
  recurrencePeriods: readonly RecurrencePeriod[];
  /** True for a habit that the user has ended, which has no open period. */
  isStopped: boolean;
  /** The date on which a one-time todo was checked. */
  completedDate: LocalDate | null;
  /** The wall-clock minute of the day at which to remind on a due date. */
  reminderMinute: number | null;
  sortIndex: number;
  /** An ISO instant, like `updatedAt`. */
  createdAt: string;
  updatedAt: string;
}

/** A todo with its history. The two date lists are ascending and share no date. */
export interface Todo extends TodoRecord {
  checkedDates: readonly LocalDate[];
  skippedDates: readonly LocalDate[];
}

export interface Folder {
  id: string;
  name: string;
  parentId: string | null;
  sortIndex: number;
}

interface TodoSkip {
  todoId: string;
  date: LocalDate;
}

interface TodoCheck extends TodoSkip {
  /** An ISO instant. */
  checkedAt: string;
}

/** What the screens and the scheduled tasks read. */
export interface TodoSnapshot {
  todos: readonly Todo[];
  folders: readonly Folder[];
}

/** Every stored value, as plain data. */
export interface TodoData {
  folders: readonly Folder[];
  todos: readonly TodoRecord[];
  checks: readonly TodoCheck[];
  skips: readonly TodoSkip[];
}

export interface Progress {
  doneCount: number;
  totalCount: number;
}
