import { registerTaskAsync } from 'expo-background-task';
import { File } from 'expo-file-system';
import { getCalendars } from 'expo-localization';
import { shareAsync } from 'expo-sharing';
import { defineTask } from 'expo-task-manager';

import { registerBackgroundTask } from '@/services/device/backgroundTask';
import { deviceClock } from '@/services/device/clock';
import { deviceFileSharing } from '@/services/device/fileSharing';
import { deviceLinks } from '@/services/device/links';
import { getDeviceLocale } from '@/services/device/locale';

const mockFileContents = new Map();
let mockLinkingUrl = null;

jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 'success', Failed: 'failed' },
  registerTaskAsync: jest.fn(async () => {}),
}));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-localization', () => ({
  Weekday: { SUNDAY: 1, SATURDAY: 7 },
  getLocales: () => [{ languageTag: 'de-DE' }],
  getCalendars: jest.fn(() => [{ timeZone: 'Europe/Berlin' }]),
}));
jest.mock('expo-linking', () => ({
  getLinkingURL: () => mockLinkingUrl,
  clearInitialURL: () => (mockLinkingUrl = null),
}));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'file:///cache' },
  File: Object.assign(
    jest.fn((directory, fileName) => ({
      uri: `${directory}/${fileName}`,
      create: () => mockFileContents.set(`${directory}/${fileName}`, ''),
      write: (text) => Promise.resolve().then(() => mockFileContents.set(`${directory}/${fileName}`, text)),
    })),
    { pickFileAsync: jest.fn() },
  ),
}));

function setDeviceCalendar(overrides) {
  jest
    .mocked(getCalendars)
    .mockReturnValue([{ timeZone: 'Europe/Berlin', uses24hourClock: true, firstWeekday: 2, ...overrides }]);
}

beforeEach(() => {
  jest.clearAllMocks();
  setDeviceCalendar({});
});

describe('clock', () => {
  beforeEach(() => jest.useFakeTimers({ now: Date.parse('2027-05-10T12:00:45Z') }));
  afterEach(() => jest.useRealTimers());

  test('it ticks at the start of every minute', () => {
    const tickTimes = [];
    deviceClock.subscribeToMinutes(() => tickTimes.push(new Date().toISOString()));

    jest.advanceTimersByTime(120_000);

    expect(tickTimes).toEqual(['2027-05-10T12:01:00.000Z', '2027-05-10T12:02:00.000Z']);
  });

  test('a listener can unsubscribe during its tick', () => {
    const listener = jest.fn(() => unsubscribe());
    const unsubscribe = deviceClock.subscribeToMinutes(listener);

    jest.advanceTimersByTime(180_000);

    expect(listener).toHaveBeenCalledTimes(1);
  });
});

test.each([
  [1, 'sun'],
  [2, 'mon'],
  [7, 'sat'],
  [6, 'mon'],
  [null, 'mon'],
])('the system first weekday %p becomes %s', (firstWeekday, expectedWeekday) => {
  setDeviceCalendar({ firstWeekday });

  expect(getDeviceLocale().firstWeekday).toBe(expectedWeekday);
});

test('the link that launched the app is delivered once', () => {
  mockLinkingUrl = 'hourworth://todo/stretch';

  expect([deviceLinks.getLaunchUrl(), deviceLinks.getLaunchUrl()]).toEqual([
    'hourworth://todo/stretch',
    null,
  ]);
});

test('a link outlasts the runtime that a zone change is about to restart', () => {
  mockLinkingUrl = 'hourworth://todo/stretch';
  setDeviceCalendar({ timeZone: 'America/Toronto' });

  deviceLinks.getLaunchUrl();

  expect(mockLinkingUrl).toBe('hourworth://todo/stretch');
});

describe('file sharing', () => {
  test('the file is complete when the share sheet opens', async () => {
    const sharedTexts = [];
    jest
      .mocked(shareAsync)
      .mockImplementation(async (uri) => void sharedTexts.push(mockFileContents.get(uri)));

    await deviceFileSharing.shareJsonFile('backup.json', '{"version":1}');

    expect(sharedTexts).toEqual(['{"version":1}']);
  });

  test('a cancelled picker gives no file', async () => {
    jest.mocked(File.pickFileAsync).mockResolvedValue({ canceled: true, result: null });

    expect(await deviceFileSharing.pickFile()).toBeNull();
  });
});

describe('background task', () => {
  function registerTask(runRefresh) {
    registerBackgroundTask(runRefresh);
    return jest.mocked(defineTask).mock.calls[0][1];
  }

  test('the defined task is the one that is registered', () => {
    registerTask(jest.fn());

    expect(defineTask).toHaveBeenCalledWith('hourworth-refresh', expect.any(Function));
    expect(registerTaskAsync).toHaveBeenCalledWith('hourworth-refresh', { minimumInterval: 30 });
  });

  test('a failed refresh is reported to the system', async () => {
    jest.spyOn(console, 'error').mockImplementationOnce(() => {});
    const executeTask = registerTask(() => Promise.reject(new Error('disk full')));

    expect(await executeTask()).toBe('failed');
  });

  test.each([
    ['Europe/Berlin', 1],
    ['America/Toronto', 0],
  ])(
    'a runtime that started in Berlin and is now in %s refreshes %i times',
    async (timeZone, expectedCount) => {
      const runRefresh = jest.fn();
      const executeTask = registerTask(runRefresh);
      setDeviceCalendar({ timeZone });

      await executeTask();

      expect(runRefresh).toHaveBeenCalledTimes(expectedCount);
    },
  );
});
