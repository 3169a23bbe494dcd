import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm, useFormState, type FieldErrors } from 'react-hook-form';

import { DeferredMount } from '@/components/ui/DeferredMount';
import { EditorHeader } from '@/components/ui/ScreenHeader';
import { ScreenLayout } from '@/components/ui/ScreenLayout';
import { ListGroup } from '@/components/ui/Surface';
import { useDiscardGuard } from '@/components/ui/useDiscardGuard';
import type { LocalDate } from '@/domain/localDate';
import { getParentError } from '@/domain/todos/parentError';
import type { Todo } from '@/domain/todos/todo';
import { todoFormSchema, type TodoFormValues } from '@/domain/todos/todoForm';
import { useShowToast } from '@/state/toast';
import { useTodoActions, useTodos } from '@/state/todos/todoHooks';

import { ChildTodos } from './ChildTodos';
import { EditorActions } from './EditorActions';
import { FoldersField } from './FoldersField';
import { HabitHistory } from './HabitHistory';
import { ParentField } from './ParentField';
import { PriorityField } from './PriorityField';
import { TextFields } from './TextFields';
import { TimingFields } from './TimingFields';

interface TodoFormProps {
  /** Undefined for a new todo. */
  todo: Todo | undefined;
  defaultValues: TodoFormValues;
  /** The date in view. */
  date: LocalDate;
}

export function TodoForm({ todo, defaultValues, date }: TodoFormProps): ReactNode {
  const todos = useTodos();
  const showToast = useShowToast();
  const { saveTodo, stopRepeating, deleteTodo } = useTodoActions();
  const { control, handleSubmit, setError, getValues } = useForm({
    defaultValues,
    resolver: zodResolver(todoFormSchema),
  });
  const { isDirty } = useFormState({ control });
  const { discardSheet, closeAfter } = useDiscardGuard(isDirty);
  const todoId = todo?.id ?? null;

  function saveValues(values: TodoFormValues): boolean {
    const parentError = getParentError(todos, todoId, values.parentId);
    if (parentError !== null) setError('parentId', { message: parentError });
    return parentError === null && saveTodo(todoId, values);
  }

  /** These messages can be scrolled out of view. The title's cannot, since its field takes the focus. */
  function reportErrors({ notes, weekdays }: FieldErrors<TodoFormValues>): void {
    if (notes) showToast(`The notes are too long. ${notes.message}.`);
    else if (weekdays) showToast(`${weekdays.message} to repeat on.`);
  }

  function submitForm(write: (values: TodoFormValues) => boolean): void {
    void handleSubmit((values) => closeAfter(() => write(values)), reportErrors)();
  }

  const saveForm = (): void => submitForm(saveValues);

  return (
    <ScreenLayout header={<EditorHeader title={todo ? 'Edit todo' : 'New todo'} onSave={saveForm} />}>
      <TextFields control={control} isNew={!todo} onSubmit={saveForm} />
      <DeferredMount>
        {todo && todo.recurrencePeriods.length > 0 && <HabitHistory todo={todo} />}
        <PriorityField control={control} />
        <TimingFields control={control} todo={todo} />
        <ListGroup>
          <FoldersField control={control} />
          <ParentField control={control} todoId={todoId} />
        </ListGroup>
        {todo && <ChildTodos todoId={todo.id} date={date} />}
        {todo && (
          <EditorActions
            todo={todo}
            date={date}
            getText={getValues}
            onStopRepeating={() => submitForm((values) => saveValues(values) && stopRepeating(todo.id))}
            onDelete={() => closeAfter(() => deleteTodo(todo.id))}
          />
        )}
      </DeferredMount>
      {discardSheet}
    </ScreenLayout>
  );
}
