import { buildTodoLink } from '@/domain/appLink';
import { planReminders, type Reminder } from '@/domain/reminderPlan';
import type { Todo } from '@/domain/todos/todo';
import type { LocalNotification } from '@/services/notifications';
import type { Services } from '@/services/services';

function toNotification({ todo, dueDate, fireAtMs }: Reminder): LocalNotification {
  return {
    id: `${todo.id}/${dueDate}`,
    title: todo.title,
    body: 'Due today',
    fireAtMs,
    url: buildTodoLink(todo.id),
  };
}

/** Replaces the pending notifications with the soonest reminders of `todos`. It never prompts for permission. */
export async function scheduleReminders(
  { notifications, clock }: Services,
  todos: readonly Todo[],
): Promise<void> {
  const isPermitted = (await notifications.getPermission()) === 'granted';
  const reminders = isPermitted ? planReminders(todos, clock.getNowMs()) : [];
  await notifications.replaceScheduled(reminders.map(toNotification));
}
