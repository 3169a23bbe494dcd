import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { PressTarget } from '@/components/ui/PressTarget';
import { useColors } from '@/components/ui/theme';
import { PRIORITY_COLORS } from '@/constants/priorityColors';
import { spacing } from '@/constants/tokens';
import type { LocalDate } from '@/domain/localDate';
import type { Progress, Todo } from '@/domain/todos/todo';
import { PRIORITY_LABELS } from '@/domain/todos/todoLabels';
import { useDensityTokens } from '@/state/display';
import { useTodoActions } from '@/state/todos/todoHooks';

import { DisclosureButton } from './DisclosureButton';
import { TodoCheckbox } from './TodoCheckbox';
import { useTodoSummary, type TodoSummary } from './useTodoSummary';

export interface RowAction {
  label: string;
  onPress: () => void;
}

export interface TodoRowProps {
  todo: Todo;
  /** The date to which the check applies. */
  date: LocalDate;
  onOpen: (todoId: string) => void;
  onLongPress?: (todoId: string) => void;
  /** The list that shows the row, whose own folder the row does not name. */
  listId?: string;
  indentLevel?: number;
  isExpanded?: boolean;
  /** Without it, a todo with children shows their progress but no chevron. */
  onToggleExpanded?: (todoId: string) => void;
  /** The screen reader's equivalents of the gestures around the row. */
  accessibilityActions?: RowAction[];
  trailing?: ReactNode;
}

/** Later levels indent less, so that the deepest row still has room for its title on a narrow phone. */
export function getIndentWidth(indentLevel: number): number {
  return indentLevel === 0 ? 0 : spacing.lg + indentLevel * spacing.md;
}

function formatChildProgress(progress: Progress | null): string | undefined {
  return progress?.totalCount ? `${progress.doneCount}/${progress.totalCount}` : undefined;
}

function describeTodo(todo: Todo, { schedule, folderNames, streak, childProgress }: TodoSummary): string {
  return [
    todo.title,
    schedule,
    folderNames,
    todo.priority > 0 && `${PRIORITY_LABELS[todo.priority]} priority`,
    streak > 0 && `streak of ${streak}`,
    childProgress?.totalCount && `${childProgress.doneCount} of ${childProgress.totalCount} sub-todos done`,
  ]
    .filter(Boolean)
    .join(', ');
}

function TodoTitles({ title, summary }: { title: string; summary: TodoSummary }): ReactNode {
  const { rowText } = useDensityTokens();
  const { status, schedule, folderNames, isOverdue } = summary;
  return (
    <View style={styles.titles}>
      <AppText
        variant={rowText}
        weight="regular"
        tone={status === 'unchecked' ? 'text' : 'mutedText'}
        numberOfLines={2}
      >
        {title}
      </AppText>
      {schedule || folderNames ? (
        <AppText variant="label" weight="regular" tone="mutedText" numberOfLines={2}>
          <AppText
            variant="label"
            weight={isOverdue ? 'medium' : 'regular'}
            tone={isOverdue ? 'danger' : 'mutedText'}
          >
            {schedule}
          </AppText>
          {schedule && folderNames ? ` · ${folderNames}` : folderNames}
        </AppText>
      ) : null}
    </View>
  );
}

function StreakBadge({ streak }: { streak: number }): ReactNode {
  return (
    <View style={styles.streak}>
      <Icon name="flame" size="xs" tone="streak" />
      <AppText variant="label" weight="semibold" tone="streak" isTabular isScaleCapped>
        {streak}
      </AppText>
    </View>
  );
}

/** A checkable todo. It uses no navigation context, so it also works inside a sheet. */
export function TodoRow({
  todo,
  date,
  onOpen,
  onLongPress,
  listId,
  indentLevel = 0,
  isExpanded = false,
  onToggleExpanded,
  accessibilityActions = [],
  trailing,
}: TodoRowProps): ReactNode {
  const { rowMinHeight, rowPadding } = useDensityTokens();
  const { scheme } = useColors();
  const { setStatus } = useTodoActions();
  const summary = useTodoSummary(todo, date, listId);
  const progressText = formatChildProgress(summary.childProgress);
  const isExpandable = summary.childProgress !== null && onToggleExpanded !== undefined;

  return (
    <View
      style={[
        styles.row,
        !trailing && styles.endPadding,
        { minHeight: rowMinHeight, paddingLeft: getIndentWidth(indentLevel) },
      ]}
    >
      <TodoCheckbox
        label={todo.title}
        status={summary.status}
        onChange={(status) => setStatus(todo.id, date, status)}
      />
      <PressTarget
        label={describeTodo(todo, summary)}
        onPress={() => onOpen(todo.id)}
        onLongPress={onLongPress && (() => onLongPress(todo.id))}
        accessibilityActions={accessibilityActions.map(({ label }) => ({ name: label, label }))}
        onAccessibilityAction={({ nativeEvent }) =>
          accessibilityActions.find(({ label }) => label === nativeEvent.actionName)?.onPress()
        }
        style={[styles.content, { paddingVertical: rowPadding }]}
      >
        <TodoTitles title={todo.title} summary={summary} />
        {summary.streak > 0 && <StreakBadge streak={summary.streak} />}
        {todo.priority !== 0 && (
          <Icon
            name={todo.priority === 1 ? 'flag-outline' : 'flag'}
            size="sm"
            color={PRIORITY_COLORS[scheme][todo.priority]}
          />
        )}
        {!isExpandable && progressText !== undefined && (
          <AppText variant="label" tone="mutedText" isTabular isScaleCapped>
            {progressText}
          </AppText>
        )}
      </PressTarget>
      {isExpandable && (
        <DisclosureButton
          name={todo.title}
          text={progressText}
          isExpanded={isExpanded}
          onPress={() => onToggleExpanded(todo.id)}
        />
      )}
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  endPadding: { paddingRight: spacing.md },
  content: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingRight: spacing.xs },
  titles: { flex: 1 },
  streak: { flexDirection: 'row', alignItems: 'center', gap: spacing.xxs },
});
