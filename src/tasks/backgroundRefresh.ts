import { openAppDatabase } from '@/database/database';
import { readTodoSnapshot } from '@/database/todoQueries';
import type { Services } from '@/services/services';

import { publishWidgets } from './publishWidgets';
import { scheduleReminders } from './scheduleReminders';
import type { TaskContext } from './taskContext';

async function scheduleStoredReminders({ services, database }: TaskContext): Promise<void> {
  await scheduleReminders(services, readTodoSnapshot(database).todos);
}

/** Refreshes the widgets and the reminders. Both run to their end before a failure of either rejects. */
export async function runBackgroundRefresh(services: Services): Promise<void> {
  const context = { services, database: await openAppDatabase(services.openDatabase()) };
  const results = await Promise.allSettled([publishWidgets(context), scheduleStoredReminders(context)]);
  const failure = results.find((result) => result.status === 'rejected');
  if (failure) throw failure.reason;
}
