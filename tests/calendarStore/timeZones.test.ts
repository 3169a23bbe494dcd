import { ALL_BACKENDS } from './support/backends';
import {
  buildAllDayTiming,
  buildInput,
  buildReference,
  buildRule,
  buildTiming,
  listEvents,
  listStarts,
} from './support/calendarFixtures';

/** Each zone with the day before, the day of and the day after a clock change, where it has one. */
const ZONES = [
  ['America/Denver', '03-13', '03-14', '03-15'],
  ['America/St_Johns', '11-06', '11-07', '11-08'],
  ['Australia/Lord_Howe', '10-02', '10-03', '10-04'],
  ['America/Santiago', '09-04', '09-05', '09-06'],
  ['America/Santiago', '04-02', '04-03', '04-04'],
  ['America/Havana', '11-06', '11-07', '11-08'],
  ['Asia/Beirut', '03-27', '03-28', '03-29'],
  ['Asia/Kolkata', '05-09', '05-10', '05-11'],
  ['Pacific/Kiritimati', '05-09', '05-10', '05-11'],
  ['Pacific/Pago_Pago', '05-09', '05-10', '05-11'],
].map(([timeZone, ...days]) => ({ timeZone, days, changeDay: days[1] }));

describe.each(ALL_BACKENDS)('%s', (_name, createBackend) => {
  describe.each(ZONES)('in $timeZone around $changeDay', ({ timeZone, days }) => {
    const [previousDate, changeDate, nextDate] = days.map((day) => `2027-${day}`);
    let store;

    beforeEach(() => {
      setTimeZone(timeZone);
      ({ store } = createBackend());
    });

    test.each([previousDate, changeDate])(
      'an all-day event on %s is listed on that date only',
      async (date) => {
        await store.createEvent(buildInput({ timing: buildAllDayTiming(date) }));

        expect(await listEvents(store, { firstDate: date, lastDate: date })).toMatchObject([
          { firstDate: date, lastDate: date },
        ]);
      },
    );

    test('an all-day series includes its last date', async () => {
      await store.createEvent(
        buildInput({ timing: buildAllDayTiming(previousDate), repeatRule: buildRule('daily', nextDate) }),
      );

      expect(await listStarts(store)).toEqual(days);
    });

    test.each(['01:15', '22:45'])('a series at %s ends on its last date', async (time) => {
      const timing = buildTiming(`${previousDate} ${time}`);

      await store.createEvent(buildInput({ timing, repeatRule: buildRule('daily', changeDate) }));

      expect(await listStarts(store)).toEqual([`${days[0]} ${time}`, `${days[1]} ${time}`]);
    });

    test('moving future events keeps their wall-clock time', async () => {
      const timing = buildTiming(`${previousDate} 09:00`);
      const { eventId } = await store.createEvent(
        buildInput({ timing, repeatRule: buildRule('daily', nextDate) }),
      );
      const changes = { timing: buildTiming(`${changeDate} 22:30`) };

      await store.updateEvent(buildReference(eventId, `${changeDate} 09:00`), changes, 'futureEvents');

      expect(await listStarts(store)).toEqual([`${days[0]} 09:00`, `${days[1]} 22:30`, `${days[2]} 22:30`]);
    });
  });
});
