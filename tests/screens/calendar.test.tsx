import { act, fireEvent, screen, within } from '@testing-library/react-native';

import { buildStoredAllDayEvent, buildStoredEvent } from '../support/buildEvents';
import { confirmPicker, press, typeText } from '../support/interactions';
import { advanceTime, renderApp, restartApp, returnToForeground } from '../support/renderApp';
import { getBlock, getBlockStyle, swipePage } from '../support/timeline';

const LUNCH = { title: 'Lunch', start: '2027-01-13T12:00', end: '2027-01-13T13:00' };

function renderCalendar({ events = [LUNCH], ...options } = {}) {
  return renderApp({ events: events.map(buildStoredEvent), ...options });
}

async function changeTimeZone(standIns, timeZone) {
  setTimeZone(timeZone);
  standIns.locale = { ...standIns.locale, timeZone };
  await returnToForeground(standIns);
}

describe('pages', () => {
  test.each([
    ['2 days', 'Jan 13 – 14'],
    ['3 days', 'Jan 13 – 15'],
    ['5 days', 'Jan 13 – 17'],
    ['Week', 'Jan 11 – 17'],
  ])('the view “%s” covers %s and totals it', async (viewLabel, rangeText) => {
    await renderCalendar();

    await press(viewLabel, 'radio');

    expect(screen.getByTestId('page-subtitle')).toHaveTextContent(`${rangeText} · 1 h · $40.00`);
  });

  test('the title goes to a chosen date', async () => {
    await renderCalendar();

    await press(/go to date$/);
    await confirmPicker('Date', '2027-03-05');

    expect(screen.getByText('Fri, Mar 5')).toBeOnTheScreen();
  });

  test('Today returns from another page', async () => {
    await renderCalendar();
    await swipePage(-200);

    await press('Today');

    expect(screen.getByText('Wed, Jan 13')).toBeOnTheScreen();
  });

  test('the last view opens after a restart', async () => {
    const standIns = await renderCalendar();
    await press('Week', 'radio');

    await restartApp(standIns);

    expect(screen.getByRole('radio', { name: 'Week' })).toBeChecked();
  });

  test('the title names the month on the page while a neighboring month’s day is selected', async () => {
    await renderCalendar({ settings: { lastView: 'month' } });

    await press(/Dec 28/);

    expect(screen.getByText('January 2027')).toBeOnTheScreen();
  });

  test('another first weekday keeps the selected day in a one-week month', async () => {
    await renderCalendar({ settings: { lastView: 'month', monthWeeks: 1 } });
    await press(/Jan 17/);

    await press('Settings', 'tab');
    await press(/^Date and time/);
    await press('Sunday', 'radio');
    await press('Back');
    await press('Calendar', 'tab');

    expect(screen.getByRole('button', { name: 'Sunday, Jan 17' })).toBeSelected();
  });

  test('the view changes even when the database rejects writes', async () => {
    const { inMemoryDatabase } = await renderCalendar();
    inMemoryDatabase.shouldFailWrites = true;

    await press('Week', 'radio');

    expect(screen.getByRole('radio', { name: 'Week' })).toBeChecked();
  });

  test('the month view selects the day on which a new event is saved', async () => {
    await renderCalendar({ settings: { lastView: 'month' } });
    await press('New event');
    await typeText('Title', 'Dentist');
    await press(/^Start date/);
    await confirmPicker('Date', '2027-01-21');

    await press('Save');

    expect(screen.getByRole('button', { name: /^Thursday, Jan 21, 1 event/ })).toBeSelected();
  });

  test('a month page turned from a neighboring month’s day selects a day that it shows', async () => {
    await renderCalendar({ settings: { lastView: 'month' } });
    await press(/Dec 28/);

    await swipePage(-200);

    expect(screen.getByText('February 2027')).toBeOnTheScreen();
  });
});

describe('blocks', () => {
  const overnightWeek = {
    now: '2027-04-06T10:00',
    events: [{ title: 'Shift', start: '2027-04-04T22:00', end: '2027-04-05T06:00' }],
    settings: { lastView: 'week', hourlyValueHundredths: 2000 },
  };

  test('an event that starts before the page is clipped at midnight and shows its whole cost', async () => {
    await renderCalendar(overnightWeek);

    expect(getBlockStyle('Shift')).toMatchObject({ top: '0%', height: '25%' });
    expect(getBlock('Shift')).toHaveAccessibleName('Shift, 10:00 PM – 6:00 AM, $160.00');
  });

  test('a day’s total counts only its part of an overnight event', async () => {
    await renderCalendar(overnightWeek);

    expect(screen.getByRole('button', { name: 'Monday, Apr 5, $120' })).toBeOnTheScreen();
  });

  test('a block of several days names its dates', async () => {
    await renderCalendar({
      events: [{ title: 'Retreat', start: '2027-01-12T18:00', end: '2027-01-14T15:00' }],
    });

    expect(screen.getByLabelText('Retreat, Jan 12, 6:00 PM – Jan 14, 3:00 PM, $1,800.00')).toBeOnTheScreen();
  });

  test('without calendar access, the day does not claim that nothing is planned', async () => {
    await renderCalendar({ calendar: { permission: 'denied' } });

    expect(screen.getByLabelText('Planned, –')).toBeOnTheScreen();
  });

  test('a 30-minute event shows its full chip in day view', async () => {
    await renderCalendar({ events: [{ ...LUNCH, end: '2027-01-13T12:30' }] });

    expect(within(getBlock('Lunch')).getByText('$20.00')).toBeOnTheScreen();
  });

  test('an event without a title or a length is a visible block', async () => {
    await renderCalendar({ events: [{ id: 'blank', title: '', start: LUNCH.start, end: LUNCH.start }] });

    expect(within(getBlock('\\(No title\\)')).getByText('(No title)')).toBeOnTheScreen();
  });

  test('an event of a calendar that is not counted shows no cost', async () => {
    await renderCalendar({ settings: { calendarRoles: { work: 'notCounted' } } });

    expect(getBlock('Lunch')).toHaveAccessibleName('Lunch, 12:00 – 1:00 PM');
  });

  test('a press on one of 100 overlapping blocks lists them all', async () => {
    const events = Array.from({ length: 100 }, (_, index) => ({ ...LUNCH, title: `Meeting ${index}` }));
    await renderCalendar({ events });

    fireEvent.press(screen.getByLabelText(/^Meeting 42, /));
    await advanceTime();

    expect(within(screen.getByLabelText('Wednesday, Jan 13')).getAllByLabelText(/^Meeting /)).toHaveLength(
      100,
    );
  });

  test('day view totals the plan and the records apart', async () => {
    const record = {
      title: 'Writing',
      calendarId: 'personal',
      start: '2027-01-13T12:00',
      end: '2027-01-13T12:45',
    };

    await renderCalendar({ events: [LUNCH, record], settings: { calendarRoles: { personal: 'tracked' } } });

    expect(screen.getByLabelText('Planned, 1 h')).toBeOnTheScreen();
    expect(screen.getByLabelText('Tracked, 45 min · $30')).toBeOnTheScreen();
  });

  test.each([
    ['vertical', 'week'],
    ['vertical', 'day'],
    ['horizontal', 'week'],
  ])('“+N” in the %s %s view opens the all-day events that have no bar', async (orientation, lastView) => {
    const events = ['A', 'B', 'C', 'D'].map((title) =>
      buildStoredAllDayEvent({ title, firstDate: '2027-01-13' }),
    );
    await renderApp({ events, settings: { orientation, lastView } });

    await press('2 more all day, Wednesday, Jan 13');

    expect(screen.getByRole('button', { name: /^D, All day/ })).toBeOnTheScreen();
  });
});

describe('notices', () => {
  test('one unreadable calendar is named while the others show', async () => {
    await renderCalendar({ calendar: { failingCalendarIds: ['personal'] } });

    expect(screen.getByText('Personal couldn’t be read.')).toBeOnTheScreen();
    expect(getBlock('Lunch')).toBeOnTheScreen();
  });

  test('the dismissed gesture hint stays away after a restart', async () => {
    const standIns = await renderCalendar({ settings: { hasDismissedGestureHint: false } });

    await press('Got it');
    await restartApp(standIns);

    expect(screen.queryByText('Hold, then drag')).toBeNull();
  });
});

describe('changes outside the app', () => {
  test('an event added by another app appears on return to the foreground', async () => {
    const standIns = await renderCalendar({ events: [] });
    standIns.calendarStore.state.events.push(buildStoredEvent(LUNCH));

    await returnToForeground(standIns);

    expect(getBlock('Lunch')).toBeOnTheScreen();
  });

  test.each([
    ['Calendar', 'Thu, Jul 1'],
    ['Todos', 'Thursday, Jul 1'],
  ])('after midnight, today is July 1 on the %s tab', async (tabName, dateText) => {
    const { clock } = await renderCalendar({ now: '2027-06-30T23:59' });
    await press(tabName, 'tab');

    act(() => clock.setNow(Date.parse('2027-07-01T00:01')));
    await advanceTime();

    expect(screen.getByText(dateText)).toBeOnTheScreen();
  });

  test('an event moves to its new date and time after a zone change', async () => {
    setTimeZone('Europe/Lisbon');
    const standIns = await renderCalendar({
      now: '2027-06-10T12:00Z',
      events: [{ title: 'Call', start: '2027-06-10T23:30Z', end: '2027-06-11T00:00Z' }],
      locale: { timeZone: 'Europe/Lisbon' },
      settings: { use24h: true, lastView: 'twoDays' },
    });
    expect(
      within(screen.getByTestId('timeline-day-2027-06-11')).getByLabelText(/^Call, 00:30/),
    ).toBeOnTheScreen();

    await changeTimeZone(standIns, 'America/Toronto');

    expect(
      within(screen.getByTestId('timeline-day-2027-06-10')).getByLabelText(/^Call, 19:30/),
    ).toBeOnTheScreen();
  });

  test('amounts follow a locale change', async () => {
    const standIns = await renderCalendar({ settings: { currency: 'EUR' } });
    standIns.locale = { ...standIns.locale, languageTag: 'de-DE' };

    await returnToForeground(standIns);

    expect(within(getBlock('Lunch')).getByText('40,00\u00A0€')).toBeOnTheScreen();
  });
});
