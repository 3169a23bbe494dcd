import { screen, within } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { State } from 'react-native-gesture-handler';

import { buildStoredAllDayEvent, buildStoredEvent } from '../support/buildEvents';
import { press, runAccessibilityAction } from '../support/interactions';
import { dragDivider, listGridDates } from '../support/monthGrid';
import { advanceTime, renderApp } from '../support/renderApp';

const THURSDAY = /^Thursday, Jan 14/;
const PLAN = buildStoredEvent({ title: 'Plan Q1', start: '2027-01-14T09:00', end: '2027-01-14T10:30' });
const LUNCH = buildStoredEvent({ title: 'Lunch', start: '2027-01-13T12:00', end: '2027-01-13T13:00' });

function renderMonth({ settings = {}, fontScale = 1, ...options } = {}) {
  Dimensions.set({ window: { width: 390, height: 844, scale: 3, fontScale } });
  return renderApp({
    events: [PLAN, LUNCH],
    settings: { lastView: 'month', monthWeeks: 1, ...settings },
    ...options,
  });
}

function getCell(name) {
  return screen.getByRole('button', { name });
}

/** Every render gives the title a new props object. */
function getTitleProps() {
  return within(getCell(THURSDAY)).getByText('Plan Q1').props;
}

function buildCrowdedThursday() {
  return ['A', 'B', 'C', 'D', 'E'].map((title) => ({ ...PLAN, id: title, title }));
}

describe('the grid', () => {
  test('a cell shows the titles of its events', async () => {
    await renderMonth();

    expect(within(getCell('Thursday, Jan 14, 1 event')).getByText('Plan Q1')).toBeOnTheScreen();
  });

  test.each([
    ['normal', '+2'],
    ['comfortable', '+3'],
  ])('a cell with five events at %s density shows %s', async (density, expectedText) => {
    await renderMonth({ events: buildCrowdedThursday(), settings: { density } });

    expect(within(getCell(THURSDAY)).getByText(expectedText)).toBeOnTheScreen();
  });

  test('a drag of the divider does not render the titles again', async () => {
    await renderMonth();
    const propsBefore = getTitleProps();

    await dragDivider(200, State.CANCELLED);

    expect(getTitleProps()).toBe(propsBefore);
  });

  test('an event over three dates is one bar', async () => {
    await renderMonth({
      events: [
        buildStoredAllDayEvent({ title: 'Ski trip', firstDate: '2027-01-14', lastDate: '2027-01-16' }),
      ],
    });

    expect(screen.getAllByText('Ski trip', { includeHiddenElements: true })).toHaveLength(1);
  });

  test('at font scale 2 a cell keeps its event count and drops its titles', async () => {
    await renderMonth({ fontScale: 2 });

    expect(getCell('Thursday, Jan 14, 1 event')).toHaveTextContent('14');
  });

  test.each([
    ['sun', 'Jan 10'],
    ['sat', 'Jan 9'],
  ])('with first weekday %s the week starts on %s', async (firstWeekday, expectedDate) => {
    await renderMonth({ settings: { firstWeekday } });

    expect(listGridDates()[0]).toBe(expectedDate);
  });

  test('week numbers show when the setting is on', async () => {
    await renderMonth({ settings: { showWeekNumbers: true, monthWeeks: 6 } });

    expect(screen.getByLabelText('Week 53')).toBeOnTheScreen();
  });

  test('the next-page action advances by the number of weeks shown', async () => {
    await renderMonth({ settings: { monthWeeks: 2 } });

    await runAccessibilityAction(screen.getByLabelText('Month grid'), 'nextPage');

    expect(listGridDates()[0]).toBe('Jan 25');
  });
});

describe('selection', () => {
  test('a tap selects a date without waiting for a second tap', async () => {
    await renderMonth();

    await press(THURSDAY);

    expect(getCell(THURSDAY)).toBeSelected();
  });

  test('selecting a date does not render the titles of its cell again', async () => {
    await renderMonth();
    const propsBefore = getTitleProps();

    await press(THURSDAY);

    expect(getTitleProps()).toBe(propsBefore);
  });

  test('a double tap opens the day view', async () => {
    await renderMonth();

    await press(THURSDAY);
    await press(THURSDAY);

    expect(screen.getByRole('radio', { name: 'Day' })).toBeChecked();
  });

  test('two taps a second apart stay in the month view', async () => {
    await renderMonth();

    await press(THURSDAY);
    await advanceTime(1000);
    await press(THURSDAY);

    expect(screen.getByRole('radio', { name: 'Month' })).toBeChecked();
  });

  test('the accessibility action of a cell opens the day view', async () => {
    await renderMonth();

    await runAccessibilityAction(getCell(THURSDAY), 'openDay');

    expect(screen.getByRole('radio', { name: 'Day' })).toBeChecked();
  });
});

describe('the day list', () => {
  test('lists the events of the selected date with their times and cost', async () => {
    await renderMonth();

    await press(THURSDAY);

    expect(screen.getByRole('button', { name: 'Plan Q1, 9:00 AM – 10:30 AM, $60.00' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^Lunch, / })).toBeNull();
  });

  test('totals only the part of an overnight event that falls on the date', async () => {
    const shift = buildStoredEvent({ title: 'Shift', start: '2027-01-12T22:00', end: '2027-01-13T06:00' });

    await renderMonth({ events: [shift] });

    expect(screen.getByText('6 h · $240.00')).toBeOnTheScreen();
  });

  test('shows no amount when cost display is off', async () => {
    await renderMonth({ settings: { showCost: false } });

    expect(screen.queryByText(/\$/)).toBeNull();
  });

  test('groups tracked records apart, with their own total', async () => {
    const record = buildStoredEvent({
      title: 'Run',
      calendarId: 'personal',
      start: '2027-01-13T08:00',
      end: '2027-01-13T08:45',
    });

    await renderMonth({ events: [record, LUNCH], settings: { calendarRoles: { personal: 'tracked' } } });

    expect(screen.getByRole('heading', { name: 'Tracked' })).toBeOnTheScreen();
    expect(screen.getByText('45 min · $30.00')).toBeOnTheScreen();
    expect(screen.getByText('1 h · $40.00')).toBeOnTheScreen();
  });

  test('a row opens its event', async () => {
    await renderMonth();

    await press(/^Lunch, 12:00 PM/);

    expect(screen.getByRole('button', { name: /^Edit/ })).toBeOnTheScreen();
  });

  test('an empty date offers to plan an event', async () => {
    await renderMonth({ events: [] });

    await press('Plan something');

    expect(screen.getByLabelText('Title')).toBeOnTheScreen();
  });

  test('without calendar access it says why no events show', async () => {
    await renderMonth({ calendar: { permission: 'denied' } });

    expect(screen.getByText('Events need calendar access')).toBeOnTheScreen();
  });
});
