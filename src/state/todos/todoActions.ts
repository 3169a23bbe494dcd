import { readHistoryRows, type TodoHistoryRows } from '@/database/todoQueries';
import { prepareStatusWriter, writeSortIndexes, writeTodoChange } from '@/database/todoRepository';
import type { LocalDate } from '@/domain/localDate';
import { planFolderDeletion, type FolderDeletionMode } from '@/domain/todos/folderDeletion';
import { stopRecurrence } from '@/domain/todos/recurrencePeriods';
import { includesDate } from '@/domain/todos/sortedDates';
import type { Folder, Todo, TodoSnapshot } from '@/domain/todos/todo';
import { applyTodoChange, type TodoChange } from '@/domain/todos/todoChange';
import { applyFormValues, createTodo, type TodoFormValues } from '@/domain/todos/todoForm';
import { getNextSortIndex, type SortIndexChanges } from '@/domain/todos/todoOrder';
import { applyStatus, type CheckStatus } from '@/domain/todos/todoStatus';
import { getTree, listDescendants } from '@/domain/todos/tree';

import type { AppContextValue } from '../appContext';
import { getClockStore } from '../clock';
import { runDatabaseWrite } from '../databaseWrite';
import { getToastStore } from '../toast';

/** Each action returns false, after showing a toast, when its write fails. A null id creates a new item. */
export interface TodoActions {
  setStatus: (todoId: string, date: LocalDate, status: CheckStatus) => boolean;
  saveTodo: (todoId: string | null, values: TodoFormValues) => boolean;
  /** Offers Undo, like `deleteTodo`. */
  stopRepeating: (todoId: string) => boolean;
  deleteTodo: (todoId: string) => boolean;
  reorderTodos: (changes: SortIndexChanges) => boolean;
  saveFolder: (folderId: string | null, values: Pick<Folder, 'name' | 'parentId'>) => boolean;
  deleteFolder: (folder: Folder, mode: FolderDeletionMode) => boolean;
}

interface SnapshotAccess {
  getSnapshot: () => TodoSnapshot;
  setSnapshot: (snapshot: TodoSnapshot) => void;
}

export function createTodoActions(
  context: AppContextValue,
  { getSnapshot, setSnapshot }: SnapshotAccess,
): TodoActions {
  const { database, services } = context;
  const writeStatus = prepareStatusWriter(database);
  const getTimestamp = (): string => new Date(services.clock.getNowMs()).toISOString();
  const getToday = (): LocalDate => getClockStore(context).getState().today;
  const applyChange = (change: TodoChange): void => setSnapshot(applyTodoChange(getSnapshot(), change));

  function getTodo(todoId: string): Todo {
    const todo = getTree(getSnapshot().todos).nodesById.get(todoId);
    if (!todo) throw new RangeError(`todoId must identify a todo, received ${todoId}`);
    return todo;
  }

  function commitChange(change: TodoChange, addedHistory?: TodoHistoryRows): void {
    writeTodoChange(database, change, addedHistory);
    applyChange(change);
  }

  function updateTodo(todo: Todo, addedHistory?: TodoHistoryRows): void {
    commitChange({ savedTodos: [{ ...todo, updatedAt: getTimestamp() }] }, addedHistory);
  }

  function offerUndo(message: string, undo: () => void): void {
    const { showToast } = getToastStore(context).getState();
    showToast(message, { label: 'Undo', onPress: () => runDatabaseWrite(context, undo) });
  }

  function createAction<Parameters extends unknown[]>(write: (...parameters: Parameters) => void) {
    return (...parameters: Parameters): boolean => runDatabaseWrite(context, () => write(...parameters));
  }

  return {
    setStatus: createAction((todoId, date, status) => {
      const todo = applyStatus(getTodo(todoId), date, status);
      writeStatus(todo, date, getTimestamp());
      applyChange({ savedTodos: [todo] });
    }),

    saveTodo: createAction((todoId, values) => {
      const sortIndex = getNextSortIndex(getSnapshot().todos);
      const todo =
        todoId === null
          ? createTodo({ id: services.generateId(), sortIndex, createdAt: getTimestamp() })
          : getTodo(todoId);
      const editedTodo = applyFormValues(todo, values, getToday());
      const checks = editedTodo.checkedDates
        .filter((date) => !includesDate(todo.checkedDates, date))
        .map((date) => ({ todoId: todo.id, date, checkedAt: getTimestamp() }));
      updateTodo(editedTodo, { checks, skips: [] });
    }),

    stopRepeating: createAction((todoId) => {
      const todo = getTodo(todoId);
      updateTodo({ ...todo, recurrencePeriods: stopRecurrence(todo, getToday()), isStopped: true });
      offerUndo('Stopped repeating. Its history is under Completed.', () =>
        updateTodo({ ...getTodo(todoId), recurrencePeriods: todo.recurrencePeriods, isStopped: false }),
      );
    }),

    deleteTodo: createAction((todoId) => {
      const deletedTodos = [getTodo(todoId), ...listDescendants(getTree(getSnapshot().todos), todoId)];
      const deletedTodoIds = deletedTodos.map((todo) => todo.id);
      const history = readHistoryRows(database, deletedTodoIds);
      commitChange({ deletedTodoIds });
      offerUndo(deletedTodos.length === 1 ? 'Todo deleted' : `${deletedTodos.length} todos deleted`, () =>
        commitChange({ savedTodos: deletedTodos }, history),
      );
    }),

    reorderTodos: createAction((changes) => {
      writeSortIndexes(database, changes);
      applyChange({
        savedTodos: [...changes].map(([todoId, sortIndex]) => ({ ...getTodo(todoId), sortIndex })),
      });
    }),

    saveFolder: createAction((folderId, values) => {
      const { folders } = getSnapshot();
      const sortIndex = folders.find(({ id }) => id === folderId)?.sortIndex ?? getNextSortIndex(folders);
      commitChange({ savedFolders: [{ ...values, id: folderId ?? services.generateId(), sortIndex }] });
    }),

    deleteFolder: createAction((folder, mode) => {
      commitChange(planFolderDeletion(getSnapshot(), folder, mode));
      getToastStore(context).getState().showToast('Folder deleted');
    }),
  };
}
