import type { LocalDate } from '../localDate';
import { belongsToDay, listTopTodos } from './dayTodos';
import type { Folder, Progress, Todo, TodoSnapshot } from './todo';
import { sortTodos, type TodoOrder } from './todoOrder';
import { getProgress, getTodoStatus, isFinished, isHabitOnDate } from './todoStatus';
import { getTree, listPathToRoot, type Tree } from './tree';

/** Any other list id is the id of a folder. */
export const TODAY_LIST_ID = 'today';
export const ALL_LIST_ID = 'all';
export const INBOX_LIST_ID = 'inbox';

export const LIST_SECTIONS = ['due', 'notDue', 'completed'] as const;
export type ListSection = (typeof LIST_SECTIONS)[number];

export interface ListOptions {
  listId: string;
  /** The date in view. */
  date: LocalDate;
  today: LocalDate;
  order: TodoOrder;
}

export interface TodoList {
  /** The top rows of each section, in display order. */
  sections: Record<ListSection, Todo[]>;
  progress: Progress;
}

/** Returns the lists other than Today that hold `todo`. A folder also holds the todos of its subfolders. */
function getListIds(todo: Todo, folderTree: Tree<Folder>): string[] {
  if (todo.folderIds.length === 0)
    return todo.parentId === null ? [ALL_LIST_ID, INBOX_LIST_ID] : [ALL_LIST_ID];
  const listIds = new Set([ALL_LIST_ID]);
  for (const folderId of todo.folderIds) {
    for (const folder of listPathToRoot(folderTree, folderId)) listIds.add(folder.id);
  }
  return [...listIds];
}

/** A one-time todo stays among the due ones on the date on which it was checked. */
function getSection(todo: Todo, date: LocalDate): ListSection {
  const status = getTodoStatus(todo, date);
  if (status === 'notDue') return 'notDue';
  if (status === 'stopped') return 'completed';
  return status === 'checked' && !isHabitOnDate(todo, date) && todo.completedDate !== date
    ? 'completed'
    : 'due';
}

export function buildTodoList({ todos, folders }: TodoSnapshot, options: ListOptions): TodoList {
  const { listId, date, today, order } = options;
  const folderTree = getTree(folders);
  const isDayList = listId === TODAY_LIST_ID;
  const topTodos = listTopTodos(todos, (todo) =>
    isDayList ? belongsToDay(todo, date, today) : getListIds(todo, folderTree).includes(listId),
  );

  const sections: TodoList['sections'] = { due: [], notDue: [], completed: [] };
  for (const todo of sortTodos(topTodos, order))
    sections[isDayList ? 'due' : getSection(todo, date)].push(todo);
  return { sections, progress: getProgress(sections.due, date) };
}

/** Counts the unfinished top rows of every list other than Today. A list without any has no entry. */
export function countOpenTodosByListId({ todos, folders }: TodoSnapshot): ReadonlyMap<string, number> {
  const todoTree = getTree(todos);
  const folderTree = getTree(folders);
  const counts = new Map<string, number>();
  for (const todo of todos) {
    if (isFinished(todo)) continue;
    const ancestorListIds = listPathToRoot(todoTree, todo.parentId).flatMap((ancestor) =>
      getListIds(ancestor, folderTree),
    );
    for (const listId of getListIds(todo, folderTree)) {
      if (!ancestorListIds.includes(listId)) counts.set(listId, (counts.get(listId) ?? 0) + 1);
    }
  }
  return counts;
}
