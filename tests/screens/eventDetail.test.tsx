import { screen, within } from '@testing-library/react-native';

import { getEventPalette } from '@/constants/eventColors';
import { getPalette } from '@/constants/palettes';

import { DEMO_CALENDARS } from '../../dev/sampleData/demoCalendar';
import {
  buildSeries,
  buildSingleEvent,
  listColors,
  listStarts,
  loadStoredColors,
  pickOption,
  pickTime,
  renderEventDetail,
  renderEventEditor,
  renderNewEventEditor,
} from '../support/eventScreens';
import { press, runAccessibilityAction, typeText } from '../support/interactions';
import { advanceTime, renderApp, returnToForeground } from '../support/renderApp';
import { getBlock } from '../support/timeline';

const RED = '#DC2626';

function createPendingPromise() {
  return new Promise(() => {});
}

function moveBlockLater() {
  return runAccessibilityAction(getBlock('Write'), 'moveLater');
}

describe('Event Detail', () => {
  test('it shows the listed event before its details load', async () => {
    const { calendarStore } = await renderApp({ events: [buildSingleEvent()] });
    jest.spyOn(calendarStore, 'getEventDetails').mockImplementation(createPendingPromise);

    await press(/^Write, /);

    expect(screen.getByLabelText('Cost, $40.00')).toBeOnTheScreen();
  });

  test('a series shows the cost of its remaining occurrences', async () => {
    await renderEventDetail(buildSeries());

    expect(screen.getByLabelText('Next 12 months, $120')).toBeOnTheScreen();
  });

  test('an occurrence that does not name its series shows no forecast', async () => {
    await renderEventDetail(buildSingleEvent({ detachedFrom: { seriesId: 'Write', date: '2027-01-13' } }));

    expect(screen.queryByLabelText(/^Next 12 months/)).not.toBeOnTheScreen();
  });

  test('with costs off, it shows no amount', async () => {
    await renderEventDetail(buildSeries(), { settings: { showCost: false } });

    expect(screen.queryByText(/\$/)).toBeNull();
  });

  test.each(['notes', 'location', 'url'])('a link in %s opens in the browser', async (field) => {
    const { links } = await renderEventDetail(buildSingleEvent({ [field]: 'https://example.com/m/42' }));

    await press('https://example.com/m/42', 'link');

    expect(links.browserUrls).toEqual(['https://example.com/m/42']);
  });

  test('the end of very long notes appears on request', async () => {
    await renderEventDetail(buildSingleEvent({ notes: `${'word '.repeat(700)}The end` }));
    expect(screen.queryByText(/The end/)).toBeNull();

    await press('Show more');

    expect(screen.getByText(/The end/)).toBeOnTheScreen();
  });

  test('a read-only event offers neither Edit nor Delete', async () => {
    await renderEventDetail(buildSingleEvent({ calendarId: 'holidays' }), {
      calendar: { calendars: DEMO_CALENDARS },
    });

    expect(screen.getByText(/Read-only/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^(Edit|Delete)$/ })).toBeNull();
  });

  test('an event that was deleted elsewhere says so', async () => {
    const standIns = await renderEventDetail(buildSingleEvent());

    standIns.calendarStore.state.events = [];
    await returnToForeground(standIns);

    expect(screen.getByText('This event is no longer here')).toBeOnTheScreen();
  });
});

describe('deletion', () => {
  test.each([
    ['Delete event', []],
    ['Cancel', ['13 13:00']],
  ])('of a single event, answered with "%s", leaves %j', async (answer, expectedStarts) => {
    const standIns = await renderEventDetail(buildSingleEvent());

    await press('Delete');
    await press(answer);

    expect(await listStarts(standIns)).toEqual(expectedStarts);
  });

  test.each([
    ['This event', ['6 13:00', '20 13:00', '27 13:00']],
    ['All future events', ['6 13:00']],
    ['All events, past ones too', []],
  ])('of "%s" leaves %j', async (scope, expectedStarts) => {
    const standIns = await renderEventDetail(buildSeries());

    await press('Delete');
    await press(scope);

    expect(await listStarts(standIns)).toEqual(expectedStarts);
  });

  test('a failure shows a toast', async () => {
    await renderEventDetail(buildSingleEvent(), { calendar: { shouldFailWrites: true } });

    await press('Delete');
    await press('Delete event');

    expect(screen.getByText('Couldn’t delete the event')).toBeOnTheScreen();
  });
});

describe('a series', () => {
  test('it is created with the chosen repeat and count', async () => {
    const standIns = await renderNewEventEditor();
    await typeText('Title', 'Write');

    await pickOption('Repeat', 'Every week');
    await pickOption('End repeat', 'After a count');
    await typeText('Number of events', '2');
    await press('Save');

    expect(await listStarts(standIns)).toEqual(['13 12:00', '20 12:00']);
  });

  test('an endless all-day repeat is not offered where it cannot be stored', async () => {
    await renderNewEventEditor({
      configure: ({ calendarStore }) => (calendarStore.supportsEndlessAllDayRepeat = false),
    });
    await press('All day', 'switch');
    await pickOption('Repeat', 'Every year');

    await press('End repeat, On a date');

    expect(screen.queryByRole('radio', { name: 'Never' })).toBeNull();
  });

  test.each([
    ['This event', ['6 13:00', '13 15:00', '20 13:00', '27 13:00']],
    ['All future events', ['6 13:00', '13 15:00', '20 15:00', '27 15:00']],
  ])('a new time for "%s" gives %j', async (scope, expectedStarts) => {
    const standIns = await renderEventEditor(buildSeries());
    await pickTime('Start', '15:00');

    await press('Save');
    await press(scope);

    expect(await listStarts(standIns)).toEqual(expectedStarts);
  });

  test('a new repeat is offered for future events only', async () => {
    await renderEventEditor(buildSeries());
    await pickOption('Repeat', 'Every day');

    await press('Save');

    expect(screen.getAllByRole('button', { name: /^(This event|All future events|Open in system)/ })).toEqual(
      [screen.getByRole('button', { name: 'All future events' })],
    );
  });

  test('ending the repeat says that the later events are deleted', async () => {
    await renderEventEditor(buildSeries());
    await pickOption('Repeat', 'Never');

    await press('Save');

    expect(screen.getByText(/The later ones are deleted/)).toBeOnTheScreen();
  });

  test('an occurrence that was deleted elsewhere is saved without duplicating its series', async () => {
    const standIns = await renderEventEditor(buildSeries());
    standIns.calendarStore.state.events[0].excludedDates = ['2027-01-13'];
    await returnToForeground(standIns);

    await press('Save');

    expect(await listStarts(standIns)).toEqual(['6 13:00', '13 13:00', '20 13:00', '27 13:00']);
  });

  test('a custom repeat leads to the system calendar', async () => {
    const { calendarStore } = await renderEventEditor(buildSeries({ weekdays: [1, 3] }));
    const openInSystemCalendar = jest.spyOn(calendarStore, 'openInSystemCalendar');

    await press('Repeat, Custom');
    await press(/^Open in system calendar/);

    expect(openInSystemCalendar).toHaveBeenCalledWith({
      eventId: 'Write',
      start: Date.parse('2027-01-13T13:00'),
    });
  });

  test('a change in the system calendar shows once that closes', async () => {
    const { calendarStore } = await renderApp({ events: [buildSeries({ hasAttendees: true })] });
    jest.spyOn(calendarStore, 'openInSystemCalendar').mockImplementation(async () => {
      await new Promise((resolve) => setTimeout(resolve, 1000));
      calendarStore.state.events[0].title = 'Review';
    });
    await moveBlockLater();

    await press(/^Open in system calendar/);
    await advanceTime(2000);

    expect(getBlock('Review')).toBeOnTheScreen();
  });
});

describe('a display color', () => {
  async function renderRedEvent(event) {
    const standIns = await renderEventEditor(event);
    await press('Red', 'radio');
    await press('Save');
    if (event.repeatRule) await press('All events, past ones too');
    return standIns;
  }

  test('for one occurrence, it leaves the device calendar untouched', async () => {
    const standIns = await renderEventEditor(buildSeries());
    await press('Red', 'radio');

    await press('Save');
    await press('This event');

    expect(await listColors(standIns)).toEqual([null, RED, null, null]);
    expect(standIns.calendarStore.state.events).toEqual([buildSeries()]);
  });

  test.each(['This event', 'All future events'])('it survives a move of "%s"', async (scope) => {
    const standIns = await renderRedEvent(buildSeries());
    await press('Edit');
    await pickTime('Start', '15:00');

    await press('Save');
    await press(scope);

    expect(await listColors(standIns)).toEqual([RED, RED, RED, RED]);
  });

  test('an occurrence keeps its own while the scope of a move is asked', async () => {
    await renderEventEditor(buildSeries());
    await press('Red', 'radio');
    await press('Save');
    await press('This event');
    await press('Back');

    await moveBlockLater();

    expect(within(getBlock('Write')).getByText('Write')).toHaveStyle({
      color: getEventPalette(RED, getPalette('light', 'graphite')).onTint,
    });
  });

  test('it is removed with its event', async () => {
    const standIns = await renderRedEvent(buildSingleEvent());

    await press('Delete');
    await press('Delete event');

    expect(await loadStoredColors(standIns)).toEqual(new Map());
  });
});

describe('a move on the timeline', () => {
  test('the block is at its new time before the write ends', async () => {
    const { calendarStore } = await renderApp({ events: [buildSingleEvent()] });
    jest.spyOn(calendarStore, 'updateEvent').mockImplementation(createPendingPromise);

    await moveBlockLater();

    expect(screen.getByRole('button', { name: /^Write, 1:15/ })).toBeOnTheScreen();
  });

  test('Undo restores a single event', async () => {
    const standIns = await renderApp({ events: [buildSingleEvent()] });
    await moveBlockLater();
    expect(screen.getByText('Moved “Write” to 1:15 PM')).toBeOnTheScreen();

    await press('Undo');

    expect(await listStarts(standIns)).toEqual(['13 13:00']);
  });

  test('a failed write puts the block back with a toast', async () => {
    await renderApp({ events: [buildSingleEvent()], calendar: { shouldFailWrites: true } });

    await moveBlockLater();

    expect(screen.getByRole('button', { name: /^Write, 1:00/ })).toBeOnTheScreen();
    expect(screen.getByText(/^Couldn’t save the new time/)).toBeOnTheScreen();
  });

  test('cancelling the scope puts the block back', async () => {
    await renderApp({ events: [buildSeries()] });
    await moveBlockLater();

    await press('Cancel');

    expect(screen.getByRole('button', { name: /^Write, 1:00/ })).toBeOnTheScreen();
  });

  test('a series with guests offers only the system calendar', async () => {
    await renderApp({ events: [buildSeries({ hasAttendees: true })] });

    await moveBlockLater();

    expect(screen.getAllByRole('button', { name: /^(This event|All future events|Open in system)/ })).toEqual(
      [screen.getByRole('button', { name: /^Open in system calendar, This event has guests/ })],
    );
  });
});
