import { FlashList, type FlashListRef, type ListRenderItemInfo } from '@shopify/flash-list';
import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ADD_BUTTON_CLEARANCE } from '@/components/ui/AddButton';
import type { LocalDate } from '@/domain/localDate';
import { buildTodoList } from '@/domain/todos/todoList';
import { listItems, type TodoListItem } from '@/domain/todos/todoRows';
import { getTree } from '@/domain/todos/tree';
import { useToday } from '@/state/clock';
import { useListOrder, useMoveTodo } from '@/state/todos/listOrder';
import { useFolders, useTodos } from '@/state/todos/todoHooks';

import { TodoRow } from '../TodoRow';
import { useIdSet } from '../useIdSet';
import { useOpenTodo } from '../useOpenTodo';
import { useTodoActionsSheet } from '../useTodoActionsSheet';
import { DragHandleIcon } from './DragHandle';
import { LiftedRow } from './LiftedRow';
import { ListSectionTitle } from './ListSectionTitle';
import { ReorderCell, RowMoveContext } from './ReorderCell';
import { RowContext } from './rowContext';
import { SwipeableTodoRow } from './SwipeableTodoRow';
import { useRowReorder } from './useRowReorder';

interface TodoListViewProps {
  listId: string;
  date: LocalDate;
  emptyView: ReactElement;
}

/** Otherwise the list would scroll after a moved first row. */
const NO_POSITION_MAINTENANCE = { disabled: true };

function getItemKey(item: TodoListItem): string {
  return item.type === 'todo' ? item.todo.id : `section-${item.section}`;
}

function getItemType(item: TodoListItem): string {
  return item.type === 'todo' ? item.section : item.type;
}

export function TodoListView({ listId, date, emptyView }: TodoListViewProps): ReactNode {
  const todos = useTodos();
  const folders = useFolders();
  const today = useToday();
  const order = useListOrder(listId);
  const [expandedIds, toggleExpanded] = useIdSet();
  const [isCompletedShown, setIsCompletedShown] = useState(false);
  const [swipedTodoId, setSwipedTodoId] = useState<string | null>(null);
  const listRef = useRef<FlashListRef<TodoListItem>>(null);
  const openTodo = useOpenTodo(date);
  const moveTodo = useMoveTodo({ listId, date, today, order });
  const { actionsSheet, showActions } = useTodoActionsSheet(date);
  const { controls, session, dropTarget } = useRowReorder(listRef, moveTodo);

  const list = buildTodoList({ todos, folders }, { listId, date, today, order });
  const items = listItems(list, { tree: getTree(todos), order, expandedIds }, isCompletedShown);

  function changeSwipe(todoId: string, isSwiped: boolean): void {
    if (isSwiped) setSwipedTodoId(todoId);
    else setSwipedTodoId((previousId) => (previousId === todoId ? null : previousId));
  }

  function renderItem({ item }: ListRenderItemInfo<TodoListItem>): ReactElement {
    if (item.type === 'section') {
      return (
        <ListSectionTitle
          item={item}
          listId={listId}
          progress={list.progress}
          isCompletedShown={isCompletedShown}
          onToggleCompleted={() => setIsCompletedShown(!isCompletedShown)}
        />
      );
    }
    return (
      <SwipeableTodoRow
        todo={item.todo}
        listId={listId}
        indentLevel={item.indentLevel}
        isFirst={item.isFirst}
        isLast={item.isLast}
        isExpanded={expandedIds.has(item.todo.id)}
        isSwiped={item.todo.id === swipedTodoId && session === null}
        isReorderable={item.section === 'due'}
        onToggleExpanded={toggleExpanded}
        onLongPress={showActions}
        onSwipeChange={changeSwipe}
      />
    );
  }

  return (
    <View style={styles.container}>
      <RowContext value={{ date, moveTodo, reorderControls: controls }}>
        <RowMoveContext value={dropTarget}>
          <FlashList
            ref={listRef}
            data={items}
            renderItem={renderItem}
            keyExtractor={getItemKey}
            getItemType={getItemType}
            CellRendererComponent={ReorderCell}
            ListEmptyComponent={emptyView}
            maintainVisibleContentPosition={NO_POSITION_MAINTENANCE}
            scrollEnabled={session === null}
            onScrollBeginDrag={() => setSwipedTodoId(null)}
            contentContainerStyle={styles.content}
          />
        </RowMoveContext>
      </RowContext>
      {session && (
        <LiftedRow top={session.viewportTop} translationY={controls.translationY}>
          <TodoRow
            todo={session.item.todo}
            date={date}
            listId={listId}
            onOpen={openTodo}
            onToggleExpanded={toggleExpanded}
            isExpanded={expandedIds.has(session.item.todo.id)}
            indentLevel={session.item.indentLevel}
            trailing={<DragHandleIcon />}
          />
        </LiftedRow>
      )}
      {actionsSheet}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, overflow: 'hidden' },
  content: { paddingBottom: ADD_BUTTON_CLEARANCE },
});
