import { LIST_SECTIONS, type ListSection, type TodoList } from './todoList';
import type { Todo } from './todo';
import { assignSortIndexes, sortTodos, type SortIndexChanges, type TodoOrder } from './todoOrder';
import { listChildren, listDescendants, type Tree } from './tree';

export interface TreeRow {
  todo: Todo;
  /** 0 for a top row. */
  indentLevel: number;
}

export interface TodoRowItem extends TreeRow {
  type: 'todo';
  section: ListSection;
  isFirst: boolean;
  isLast: boolean;
}

export interface SectionItem {
  type: 'section';
  section: ListSection;
  todoCount: number;
}

export type TodoListItem = TodoRowItem | SectionItem;

export interface TreeView {
  tree: Tree<Todo>;
  order: TodoOrder;
  expandedIds: ReadonlySet<string>;
}

/** Returns a row for each of `todos`, followed by the rows of its children if it is expanded. */
export function listTodoRows(todos: readonly Todo[], view: TreeView, indentLevel = 0): TreeRow[] {
  return todos.flatMap((todo) => {
    const row = { todo, indentLevel };
    if (!view.expandedIds.has(todo.id)) return row;
    const children = sortTodos(listChildren(view.tree, todo.id), view.order);
    return [row, ...listTodoRows(children, view, indentLevel + 1)];
  });
}

/** Returns the title and the rows of each section that has todos. */
export function listItems({ sections }: TodoList, view: TreeView, isCompletedShown: boolean): TodoListItem[] {
  return LIST_SECTIONS.filter((section) => sections[section].length > 0).flatMap((section) => {
    const title: SectionItem = { type: 'section', section, todoCount: sections[section].length };
    if (section === 'completed' && !isCompletedShown) return [title];
    const rowItems = listTodoRows(sections[section], view).map(
      ({ todo, indentLevel }, index, rows): TodoRowItem => ({
        type: 'todo',
        todo,
        indentLevel,
        section,
        isFirst: index === 0,
        isLast: index === rows.length - 1,
      }),
    );
    return [title, ...rowItems];
  });
}

/** The items from `startIndex` up to but not including `endIndex`: one todo and its visible descendants. */
export interface ItemSpan {
  startIndex: number;
  endIndex: number;
}

/** Returns the spans among which the row at `itemIndex` can move: its own and its siblings', in order. */
export function listSiblingSpans(items: readonly TodoListItem[], itemIndex: number): ItemSpan[] {
  const getLevel = (index: number): number => {
    const item = items[index];
    return item?.type === 'todo' ? item.indentLevel : -1;
  };
  const level = getLevel(itemIndex);
  if (level < 0) return [];

  let startIndex = itemIndex;
  while (getLevel(startIndex - 1) >= level) startIndex -= 1;

  const spans: ItemSpan[] = [];
  while (getLevel(startIndex) === level) {
    let endIndex = startIndex + 1;
    while (getLevel(endIndex) > level) endIndex += 1;
    spans.push({ startIndex, endIndex });
    startIndex = endIndex;
  }
  return spans;
}

/**
 * Returns the `sortIndex` values that move a todo by `offset` among its siblings and otherwise reproduce the
 * displayed order of `list`, or null when the todo cannot move that way.
 */
export function planMove(
  list: TodoList,
  { tree, order }: Pick<TreeView, 'tree' | 'order'>,
  { todoId, offset }: { todoId: string; offset: number },
): SortIndexChanges | null {
  const topGroups = LIST_SECTIONS.map((section) => [...list.sections[section]]);
  const childGroups = topGroups
    .flat()
    .flatMap((todo) => [todo, ...listDescendants(tree, todo.id)])
    .map((parent) => sortTodos(listChildren(tree, parent.id), order));
  const groups = [...topGroups, ...childGroups];

  const siblings = groups.find((group) => group.some((todo) => todo.id === todoId)) ?? [];
  const fromIndex = siblings.findIndex((todo) => todo.id === todoId);
  if (offset === 0 || siblings[fromIndex + offset] === undefined) return null;

  siblings.splice(fromIndex + offset, 0, ...siblings.splice(fromIndex, 1));
  return assignSortIndexes(groups);
}
