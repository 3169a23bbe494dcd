import { ALL_BACKENDS } from './support/backends';
import {
  buildAllDayTiming,
  buildInput,
  buildMondaySeries,
  buildReference,
  buildRule,
  buildTiming,
  listEvents,
  listStarts,
  MAY,
  toRestrictions,
} from './support/calendarFixtures';

describe.each(ALL_BACKENDS)('%s', (_name, createBackend) => {
  let store, addEvent;

  beforeEach(() => {
    ({ store, addEvent } = createBackend());
  });

  /** Adds a series of Mondays and returns the reference of its occurrence on `date`. */
  function addMondaySeries(date, overrides) {
    return buildReference(addEvent(buildMondaySeries(overrides)), `${date} 09:00`);
  }

  test.each([
    buildRule('daily', 3),
    buildRule('weekly', '2027-06-14', 2),
    buildRule('monthly'),
    buildRule('yearly', 2),
  ])('the created rule %j reads back as simple', async (repeatRule) => {
    const reference = await store.createEvent(buildInput({ repeatRule }));

    const { recurrence } = await store.getEventDetails(reference);

    expect(recurrence).toMatchObject({ rule: repeatRule, isCustom: false });
  });

  test('a Monday, Wednesday and Friday series reads as custom, with its weekdays', async () => {
    const reference = addMondaySeries('2027-05-05', {
      repeatRule: buildRule('weekly', 12),
      weekdays: [1, 3, 5],
    });

    const { recurrence } = await store.getEventDetails(reference);

    expect(recurrence).toMatchObject({ isCustom: true, weekdays: [1, 3, 5] });
  });

  describe('this event', () => {
    test.each([
      ['2027-05-03', ['05-10 09:00', '05-17 09:00', '05-18 14:00', '05-24 09:00']],
      ['2027-05-17', ['05-03 09:00', '05-10 09:00', '05-18 14:00', '05-24 09:00']],
      ['2027-05-24', ['05-03 09:00', '05-10 09:00', '05-17 09:00', '05-18 14:00']],
    ])('moving %s leaves the other occurrences', async (date, expectedStarts) => {
      await store.updateEvent(
        addMondaySeries(date),
        { timing: buildTiming('2027-05-18 14:00') },
        'thisEvent',
      );

      expect(await listStarts(store)).toEqual(expectedStarts);
    });

    test('the edited occurrence keeps its content', async () => {
      const reference = addMondaySeries('2027-05-17', {
        notes: 'Plan',
        reminderMinutes: [10, 60],
        otherAlarmCount: 1,
      });

      const newReference = await store.updateEvent(reference, { title: 'Review' }, 'thisEvent');

      expect(await store.getEventDetails(newReference)).toMatchObject({
        event: { title: 'Review', notes: 'Plan' },
        reminderMinutes: [10, 60],
        otherAlarmCount: 1,
      });
    });

    test('deleting leaves the other occurrences', async () => {
      await store.deleteEvent(addMondaySeries('2027-05-17'), 'thisEvent');

      expect(await listStarts(store)).toEqual(['05-03 09:00', '05-10 09:00', '05-24 09:00']);
    });

    test('deleting a moved occurrence does not restore the original', async () => {
      const changes = { timing: buildTiming('2027-05-18 14:00') };
      const movedReference = await store.updateEvent(addMondaySeries('2027-05-17'), changes, 'thisEvent');

      await store.deleteEvent(movedReference, 'thisEvent');

      expect(await listStarts(store)).toEqual(['05-03 09:00', '05-10 09:00', '05-24 09:00']);
    });

    test('deleting leaves another series that starts at the same instant', async () => {
      addEvent(buildMondaySeries({ title: 'Other' }));

      await store.deleteEvent(addMondaySeries('2027-05-17'), 'thisEvent');

      const events = await listEvents(store, { firstDate: '2027-05-17', lastDate: '2027-05-17' });
      expect(events).toMatchObject([{ title: 'Other' }]);
    });

    test('an update without changes leaves the occurrence in its series', async () => {
      const reference = addMondaySeries('2027-05-17', { hasAttendees: true });

      expect(await store.updateEvent(reference, { calendarId: 'work' }, 'thisEvent')).toEqual(reference);
    });
  });

  describe('future events', () => {
    test.each([
      ['2027-05-03', ['05-03 11:00', '05-10 11:00', '05-17 11:00', '05-24 11:00']],
      ['2027-05-17', ['05-03 09:00', '05-10 09:00', '05-17 11:00', '05-24 11:00']],
    ])('moving from %s keeps the past and the count', async (date, expectedStarts) => {
      await store.updateEvent(
        addMondaySeries(date),
        { timing: buildTiming(`${date} 11:00`) },
        'futureEvents',
      );

      expect(await listStarts(store)).toEqual(expectedStarts);
    });

    test('moving to another weekday moves the later occurrences too', async () => {
      await store.updateEvent(
        addMondaySeries('2027-05-17'),
        { timing: buildTiming('2027-05-19 09:00') },
        'futureEvents',
      );

      expect(await listStarts(store)).toEqual(['05-03 09:00', '05-10 09:00', '05-19 09:00', '05-26 09:00']);
    });

    test('an endless series stays endless', async () => {
      const reference = addMondaySeries('2027-05-17', { repeatRule: buildRule('weekly') });

      await store.updateEvent(reference, { timing: buildTiming('2027-05-17 11:00') }, 'futureEvents');

      expect(await listStarts(store, { firstDate: '2032-01-01', lastDate: '2032-01-07' })).toEqual([
        '01-05 11:00',
      ]);
    });

    test('an earlier deletion still counts toward the end of the series', async () => {
      const reference = addMondaySeries('2027-05-10');
      await store.deleteEvent(reference, 'thisEvent');
      const [, { id }] = await listEvents(store);

      await store.updateEvent(
        buildReference(id, '2027-05-17 09:00'),
        { timing: buildTiming('2027-05-17 11:00') },
        'futureEvents',
      );

      expect(await listStarts(store)).toEqual(['05-03 09:00', '05-17 11:00', '05-24 11:00']);
    });

    test('a title change leaves earlier titles', async () => {
      await store.updateEvent(addMondaySeries('2027-05-17'), { title: 'Review' }, 'futureEvents');

      expect((await listEvents(store)).map(({ title }) => title)).toEqual([
        'Standup',
        'Standup',
        'Review',
        'Review',
      ]);
    });

    test.each([
      ['another frequency', buildRule('daily', 2), ['05-17 09:00', '05-18 09:00']],
      ['an earlier end', buildRule('weekly', '2027-05-20'), ['05-17 09:00']],
      ['no rule', null, ['05-17 09:00']],
    ])('a change to %s applies from the occurrence', async (_change, repeatRule, laterStarts) => {
      await store.updateEvent(addMondaySeries('2027-05-17'), { repeatRule }, 'futureEvents');

      expect(await listStarts(store)).toEqual(['05-03 09:00', '05-10 09:00', ...laterStarts]);
    });

    test.each([
      ['2027-05-03', []],
      ['2027-05-17', ['05-03 09:00', '05-10 09:00']],
    ])('deleting from %s keeps only the past', async (date, expectedStarts) => {
      await store.deleteEvent(addMondaySeries(date), 'futureEvents');

      expect(await listStarts(store)).toEqual(expectedStarts);
    });
  });

  test('deleting all events removes the past ones too, and no other series', async () => {
    addEvent(buildMondaySeries({ title: 'Other' }));

    await store.deleteEvent(addMondaySeries('2027-05-17'), 'allEvents');

    expect((await listEvents(store)).map(({ title }) => title)).toEqual(['Other', 'Other', 'Other', 'Other']);
  });

  describe('restrictions', () => {
    test.each([
      ['an all-day toggle', { timing: buildAllDayTiming('2027-05-17') }, 'allDaySeries', 'allDaySeries'],
      ['a calendar change', { calendarId: 'home' }, 'ruleChange', 'ruleChange'],
      ['a rule change', { repeatRule: buildRule('daily') }, 'ruleChange', null],
    ])('%s lists its restrictions', async (_change, changes, ...restrictions) => {
      const options = await store.getUpdateScopes(addMondaySeries('2027-05-17'), changes);

      expect(options.map(({ restriction }) => restriction)).toEqual(restrictions);
    });

    test('a custom rule is never rewritten', async () => {
      const reference = addMondaySeries('2027-05-17', {
        repeatRule: buildRule('weekly', 12),
        weekdays: [1, 3, 5],
      });

      const update = store.updateEvent(reference, { repeatRule: buildRule('weekly') }, 'futureEvents');

      await expect(update).rejects.toMatchObject({ code: 'restricted' });
    });

    describe.each(['thisEvent', 'futureEvents'])('with the scope %s', (scope) => {
      test.each([
        ['a title change', '2027-05-03', { title: 'Review' }],
        ['a title change', '2027-05-12', { title: 'Review' }],
        ['a reminder change', '2027-05-03', { reminderMinutes: [5] }],
        ['a time change', '2027-05-03', { timing: buildTiming('2027-05-03 11:00') }],
        ['a time change', '2027-05-12', { timing: buildTiming('2027-05-12 11:00') }],
        ['a day change', '2027-05-12', { timing: buildTiming('2027-05-13 09:00') }],
      ])('%s on %s keeps the 12 occurrences of a custom series', async (_change, date, changes) => {
        const reference = addMondaySeries(date, { repeatRule: buildRule('weekly', 12), weekdays: [1, 3, 5] });
        const isOffered = toRestrictions(await store.getUpdateScopes(reference, changes))[scope] === null;

        const [{ status }] = await Promise.allSettled([store.updateEvent(reference, changes, scope)]);

        expect(status).toBe(isOffered ? 'fulfilled' : 'rejected');
        expect(await listEvents(store, MAY)).toHaveLength(12);
      });
    });
  });
});
