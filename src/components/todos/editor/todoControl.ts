import type { Control } from 'react-hook-form';

import type { TodoFormValues } from '@/domain/todos/todoForm';

export interface TodoFieldProps {
  control: Control<TodoFormValues>;
}
