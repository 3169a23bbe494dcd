import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { ListItem } from '@/components/ui/ListItem';
import { PressTarget } from '@/components/ui/PressTarget';
import { ListGroup } from '@/components/ui/Surface';
import { spacing } from '@/constants/tokens';
import type { Progress } from '@/domain/todos/todo';
import { buildTodoList, TODAY_LIST_ID } from '@/domain/todos/todoList';
import { listTodoRows } from '@/domain/todos/todoRows';
import { isProgressComplete } from '@/domain/todos/todoStatus';
import { getTree } from '@/domain/todos/tree';
import { useToday } from '@/state/clock';
import { useFormatters } from '@/state/display';
import { useListOrder } from '@/state/todos/listOrder';
import { useFolders, useTodos } from '@/state/todos/todoHooks';

import { TodoRow } from '../TodoRow';
import { useIdSet } from '../useIdSet';
import { useOpenTodo } from '../useOpenTodo';
import { useTodoActionsSheet } from '../useTodoActionsSheet';
import { ProgressRing } from './ProgressRing';

/** The card is not virtualized, and the folders must stay within reach below it. */
const MAX_TOP_ROW_COUNT = 8;

const MemoizedTodoRow = memo(TodoRow);

function TodayHeader({ progress, onPress }: { progress: Progress; onPress: () => void }): ReactNode {
  const dateText = useFormatters().formatLongWeekdayDate(useToday());
  return (
    <PressTarget
      label={`Today, ${progress.doneCount} of ${progress.totalCount} done`}
      onPress={onPress}
      style={styles.header}
    >
      <ProgressRing {...progress} />
      <View style={styles.titles}>
        <AppText variant="heading">Today</AppText>
        <AppText variant="label" weight="regular" tone="mutedText">
          {isProgressComplete(progress) ? `${dateText} · All done` : dateText}
        </AppText>
      </View>
      <Icon name="chevron-forward" size="sm" tone="mutedText" />
    </PressTarget>
  );
}

export function TodayCard({ onOpenList }: { onOpenList: () => void }): ReactNode {
  const navigation = useNavigation();
  const today = useToday();
  const todos = useTodos();
  const folders = useFolders();
  const order = useListOrder(TODAY_LIST_ID);
  const [expandedIds, toggleExpanded] = useIdSet();
  const openTodo = useOpenTodo(today);
  const { actionsSheet, showActions } = useTodoActionsSheet(today);

  const { sections, progress } = buildTodoList(
    { todos, folders },
    { listId: TODAY_LIST_ID, date: today, today, order },
  );
  const rows = listTodoRows(sections.due.slice(0, MAX_TOP_ROW_COUNT), {
    tree: getTree(todos),
    order,
    expandedIds,
  });
  const hiddenCount = sections.due.length - MAX_TOP_ROW_COUNT;

  return (
    <>
      <ListGroup>
        <TodayHeader progress={progress} onPress={onOpenList} />
        {rows.map(({ todo, indentLevel }) => (
          <MemoizedTodoRow
            key={todo.id}
            todo={todo}
            date={today}
            indentLevel={indentLevel}
            isExpanded={expandedIds.has(todo.id)}
            onToggleExpanded={toggleExpanded}
            onOpen={openTodo}
            onLongPress={showActions}
          />
        ))}
        {hiddenCount > 0 && <ListItem title={`${hiddenCount} more today`} onPress={onOpenList} />}
        {rows.length === 0 && (
          <ListItem
            icon="add"
            title="Add a todo for today"
            subtitle="Habits and todos that are due show here"
            trailing={null}
            onPress={() => navigation.navigate('TodoEditor', { dueDate: today })}
          />
        )}
      </ListGroup>
      {actionsSheet}
    </>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  titles: { flex: 1 },
});
