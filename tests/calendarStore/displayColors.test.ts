import { QueryClient } from '@tanstack/react-query';

import { openAppDatabase } from '@/database/database';
import { loadEventColors } from '@/database/overlayRepository';
import { getOverlayColor } from '@/domain/visibleEvent';
import { deleteEvent, recolorEvent, updateEvent } from '@/state/events/eventWrites';

import { InMemoryDatabase } from '../../dev/standIns/inMemoryDatabase';
import { ALL_BACKENDS } from './support/backends';
import { buildMondaySeries, buildTiming, listEvents } from './support/calendarFixtures';

describe.each(ALL_BACKENDS)('%s', (_name, createBackend) => {
  let store, addEvent, context;

  beforeEach(async () => {
    ({ store, addEvent } = createBackend());
    const database = await openAppDatabase((await InMemoryDatabase.create()).asClient());
    const services = { calendarStore: store, clock: { getNowMs: () => 0 } };
    context = { services, database, queryClient: new QueryClient() };
  });

  function setColor(event, scope, color) {
    recolorEvent(context, event, { scope, choice: { color, calendarColor: 'gray' } });
  }

  /** Adds four red Mondays, of which the last is blue, and returns them. */
  async function addColoredSeries() {
    addEvent(buildMondaySeries());
    const events = await listEvents(store);
    setColor(events[0], 'allEvents', 'red');
    setColor(events[3], 'thisEvent', 'blue');
    return events;
  }

  async function listColors() {
    const eventColors = loadEventColors(context.database);
    return (await listEvents(store)).map((event) => getOverlayColor(event, eventColors));
  }

  test.each([
    ['thisEvent', 0, '2027-05-04 14:00'],
    ['thisEvent', 1, '2027-05-11 14:00'],
    ['thisEvent', 2, '2027-05-18 14:00'],
    ['thisEvent', 3, '2027-05-25 14:00'],
    ['futureEvents', 0, '2027-05-03 11:00'],
    ['futureEvents', 1, '2027-05-10 11:00'],
    ['futureEvents', 3, '2027-05-24 11:00'],
  ])('colors survive a move of %s at index %i', async (scope, index, start) => {
    const events = await addColoredSeries();

    await updateEvent(context, events[index], { changes: { timing: buildTiming(start) }, scope });

    expect(await listColors()).toEqual(['red', 'red', 'red', 'blue']);
  });

  test.each([0, 1, 2])(
    'the other colors survive the deletion of the occurrence at index %i',
    async (index) => {
      const events = await addColoredSeries();

      await deleteEvent(context, events[index], 'thisEvent');

      expect(await listColors()).toEqual(['red', 'red', 'blue']);
    },
  );

  test.each(['futureEvents', 'allEvents'])(
    'deleting %s from the first occurrence removes every color',
    async (scope) => {
      const events = await addColoredSeries();

      await deleteEvent(context, events[0], scope);

      expect(loadEventColors(context.database)).toEqual(new Map());
    },
  );

  test('deleting the occurrences one by one removes every color', async () => {
    await addColoredSeries();

    for (let events = await listEvents(store); events.length > 0; events = await listEvents(store)) {
      await deleteEvent(context, events[0], 'thisEvent');
    }

    expect(loadEventColors(context.database)).toEqual(new Map());
  });

  test('the series keeps its color when one occurrence gets a new title and color', async () => {
    const events = await addColoredSeries();
    const choice = { color: 'green', calendarColor: 'gray' };

    await updateEvent(context, events[1], { changes: { title: 'Review' }, scope: 'thisEvent', choice });

    expect(await listColors()).toEqual(['red', 'green', 'red', 'blue']);
  });

  test('a color follows a single event to another calendar', async () => {
    addEvent({ timing: buildTiming('2027-05-03 09:00') });
    const [event] = await listEvents(store);
    setColor(event, 'thisEvent', 'red');

    await updateEvent(context, event, { changes: { calendarId: 'home' }, scope: 'thisEvent' });

    expect(await listColors()).toEqual(['red']);
  });
});
