import { get, set } from 'idb-keyval';

import { toLocalDate } from '@/domain/localDate';
import { MS_PER_MINUTE } from '@/domain/time';

import { createScenarioData, getScenario, type ScenarioData } from '../scenarios';
import { InMemoryCalendarStore, type CalendarState } from '../standIns/calendar/InMemoryCalendarStore';
import { createStandIns, type StandIns } from '../standIns/createStandIns';
import { InMemoryDatabase } from '../standIns/inMemoryDatabase';
import { readBrowserLocale, type PreviewOptions } from './previewOptions';

const SAVE_DELAY_MS = 400;

async function loadScenarioData(
  { scenarioName, settings }: PreviewOptions,
  nowMs: number,
): Promise<ScenarioData> {
  const calendarState = await get<CalendarState>(`${scenarioName}/calendar`);
  const databaseBytes = await get<Uint8Array>(`${scenarioName}/database`);
  if (calendarState && databaseBytes) {
    return { calendarState, inMemoryDatabase: await InMemoryDatabase.create(databaseBytes) };
  }
  const scenario = getScenario(scenarioName, toLocalDate(nowMs));
  const data = await createScenarioData(
    { ...scenario, settings: { ...scenario.settings, ...settings } },
    readBrowserLocale(),
  );
  await set(`${scenarioName}/calendar`, data.calendarState);
  await set(`${scenarioName}/database`, data.inMemoryDatabase.exportBytes());
  return data;
}

/** Returns a function that saves `readValue()` soon. The page is marked `data-saving-<key>` until it has. */
function createDelayedSave(scenarioName: string, key: string, readValue: () => unknown): () => void {
  let timeoutId: ReturnType<typeof setTimeout> | undefined;
  return () => {
    clearTimeout(timeoutId);
    document.body.setAttribute(`data-saving-${key}`, '');
    timeoutId = setTimeout(async () => {
      await set(`${scenarioName}/${key}`, readValue());
      document.body.removeAttribute(`data-saving-${key}`);
    }, SAVE_DELAY_MS);
  };
}

function connectToBrowser({ clock, lifecycle }: StandIns, fixedNowMs: number | null): void {
  lifecycle.restarts.subscribe(() => location.reload());
  document.addEventListener('visibilitychange', () => lifecycle.foreground.emit(!document.hidden));
  if (fixedNowMs === null) setInterval(() => clock.setNow(Date.now()), MS_PER_MINUTE / 4);
}

/** Creates the stand-ins of one scenario, whose data IndexedDB keeps across reloads. */
export async function createPreviewStandIns(options: PreviewOptions): Promise<StandIns> {
  const { scenarioName, fixedNowMs, launchUrl } = options;
  const nowMs = fixedNowMs ?? Date.now();
  const { calendarState, inMemoryDatabase } = await loadScenarioData(options, nowMs);

  const calendarStore: InMemoryCalendarStore = new InMemoryCalendarStore(
    calendarState,
    createDelayedSave(scenarioName, 'calendar', () => calendarStore.state),
  );
  inMemoryDatabase.onWrite = createDelayedSave(scenarioName, 'database', () =>
    inMemoryDatabase.exportBytes(),
  );
  inMemoryDatabase.shouldFailWrites = scenarioName === 'failing-writes';

  const standIns = createStandIns({ calendarStore, inMemoryDatabase, nowMs, locale: readBrowserLocale() });
  standIns.links.launchUrl = launchUrl;
  if (scenarioName === 'broken-database') {
    standIns.openDatabase = () => {
      throw new Error('unable to open database file');
    };
  }
  connectToBrowser(standIns, fixedNowMs);
  return standIns;
}
