import { useState, type ReactNode } from 'react';

import { TodoRow } from '@/components/todos/TodoRow';
import { useOpenTodo } from '@/components/todos/useOpenTodo';
import { ActionButton } from '@/components/ui/ActionButton';
import { ModalSheet } from '@/components/ui/ModalSheet';
import { ListGroup } from '@/components/ui/Surface';
import type { LocalDate } from '@/domain/localDate';
import { useFormatters } from '@/state/display';

import { formatTodoProgress } from './progressLabel';
import { useDayTodoRows } from './useDayTodoRows';

interface DayTodosSheetProps {
  date: LocalDate;
  onClose: () => void;
}

/** A sheet mounts all of its rows at once, so a long list grows on request. */
const ROW_BATCH_SIZE = 15;

export function DayTodosSheet({ date, onClose }: DayTodosSheetProps): ReactNode {
  const { formatLongWeekdayDate } = useFormatters();
  const { rows, progress, expandedIds, toggleExpanded } = useDayTodoRows(date);
  const openTodo = useOpenTodo(date);
  const [rowLimit, setRowLimit] = useState(ROW_BATCH_SIZE);

  function handleOpen(todoId: string): void {
    onClose();
    openTodo(todoId);
  }

  return (
    <ModalSheet title={formatLongWeekdayDate(date)} message={formatTodoProgress(progress)} onClose={onClose}>
      <ListGroup>
        {rows.slice(0, rowLimit).map(({ todo, indentLevel }) => (
          <TodoRow
            key={todo.id}
            todo={todo}
            date={date}
            indentLevel={indentLevel}
            isExpanded={expandedIds.has(todo.id)}
            onToggleExpanded={toggleExpanded}
            onOpen={handleOpen}
          />
        ))}
      </ListGroup>
      {rows.length > rowLimit && (
        <ActionButton
          label={`Show more (${rows.length - rowLimit} left)`}
          variant="secondary"
          onPress={() => setRowLimit(rowLimit + ROW_BATCH_SIZE)}
        />
      )}
    </ModalSheet>
  );
}
