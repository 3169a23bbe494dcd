import { act } from '@testing-library/react-native';
import { format } from 'date-fns';

import { loadEventColors } from '@/database/overlayRepository';
import { openAppDatabase } from '@/database/database';
import { buildEventLink } from '@/domain/appLink';
import { getOverlayColor } from '@/domain/visibleEvent';

import { buildStoredEvent } from './buildEvents';
import { confirmPicker, press } from './interactions';
import { advanceTime, renderApp } from './renderApp';

const JANUARY = { firstDate: '2027-01-01', lastDate: '2027-01-31' };

/** Builds “Write”, today from 13:00 to 14:00. */
export function buildSingleEvent(fields = {}) {
  return buildStoredEvent({ title: 'Write', start: '2027-01-13T13:00', end: '2027-01-13T14:00', ...fields });
}

/** Builds “Write” on the four Wednesdays of January from 13:00 to 14:00. Today is the second. */
export function buildSeries(fields = {}) {
  const repeatRule = { frequency: 'weekly', interval: 1, end: { type: 'count', occurrenceCount: 4 } };
  return buildSingleEvent({ start: '2027-01-06T13:00', end: '2027-01-06T14:00', repeatRule, ...fields });
}

/** Renders the app on the detail of today's occurrence of `event`. */
export async function renderEventDetail(event, options = {}) {
  const standIns = await renderApp({ events: [event], ...options });
  const link = buildEventLink({ eventId: event.id, start: Date.parse('2027-01-13T13:00') });
  act(() => standIns.links.incomingUrls.emit(link));
  await advanceTime();
  return standIns;
}

export async function renderEventEditor(event, options = {}) {
  const standIns = await renderEventDetail(event, options);
  await press('Edit');
  return standIns;
}

export async function renderNewEventEditor(options = {}) {
  const standIns = await renderApp(options);
  await press('New event');
  return standIns;
}

/** `name` is `Start` or `End`. */
export async function pickTime(name, time) {
  await press(new RegExp(`^${name} time`));
  await confirmPicker('Time', time);
}

export async function pickOption(fieldTitle, optionName) {
  await press(new RegExp(`^${fieldTitle},`));
  await press(optionName, 'radio');
}

async function listJanuaryEvents({ calendarStore }) {
  const { events } = await calendarStore.listEvents(['work', 'personal'], JANUARY);
  return events.sort((left, right) => left.startMs - right.startMs);
}

/** Returns January's occurrences as `13 13:00` for the 13th at 13:00. */
export async function listStarts(standIns) {
  return (await listJanuaryEvents(standIns)).map(({ startMs }) => format(startMs, 'd HH:mm'));
}

export async function loadStoredColors(standIns) {
  return loadEventColors(await openAppDatabase(standIns.openDatabase()));
}

/** Returns the stored display color of each of January's occurrences. */
export async function listColors(standIns) {
  const eventColors = await loadStoredColors(standIns);
  return (await listJanuaryEvents(standIns)).map((event) => getOverlayColor(event, eventColors));
}
