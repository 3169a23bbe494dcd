import { runBackgroundRefresh } from '@/tasks/backgroundRefresh';

import { seedTodos } from '../../dev/sampleData/todos';
import { createTestStandIns } from '../support/createTestStandIns';

function createServices(permission = 'granted') {
  return createTestStandIns({
    seedDatabase: (database) =>
      seedTodos(database, [{ id: 'rent', title: 'Pay rent', dueDate: '2027-02-01', reminderMinute: 540 }]),
    configure: ({ notifications }) => (notifications.permission = permission),
  });
}

test('the stored reminders are scheduled without a running app', async () => {
  const services = await createServices();

  await runBackgroundRefresh(services);

  expect(services.notifications.scheduled).toEqual([
    {
      id: 'rent/2027-02-01',
      title: 'Pay rent',
      body: 'Due today',
      fireAtMs: Date.parse('2027-02-01T14:00:00Z'),
      url: 'hourworth://todo/rent',
    },
  ]);
});

test('without permission nothing is scheduled and nothing prompts', async () => {
  const services = await createServices('undetermined');

  await runBackgroundRefresh(services);

  expect(services.notifications).toMatchObject({ scheduled: [], requestCount: 0 });
});

test('a widget failure does not stop the reminders', async () => {
  const services = await createServices();
  services.widgetPublisher.shouldFail = true;

  await expect(runBackgroundRefresh(services)).rejects.toThrow('shouldFail');

  expect(services.notifications.scheduled).toHaveLength(1);
});

test('a reminder failure does not stop the widgets', async () => {
  const services = await createServices();
  jest.spyOn(services.notifications, 'replaceScheduled').mockRejectedValue(new Error('busy'));

  await expect(runBackgroundRefresh(services)).rejects.toThrow('busy');

  expect(services.widgetPublisher.snapshot).not.toBeNull();
});
