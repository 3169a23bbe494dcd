import { getCalendars } from 'expo-localization';
import * as ExpoNotifications from 'expo-notifications';
import { Platform } from 'react-native';

import { createDeviceNotifications } from '@/services/device/notifications';

const mockPendingRequests = new Map();
const mockTapListeners = new Set();
let mockLastResponse = null;

jest.mock('expo-localization', () => ({
  Weekday: {},
  getLocales: () => [{ languageTag: 'en-US' }],
  getCalendars: jest.fn(() => [{ timeZone: 'America/New_York' }]),
}));
jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(async () => ({ status: 'granted' })),
  getAllScheduledNotificationsAsync: jest.fn(async () => [...mockPendingRequests.values()]),
  cancelScheduledNotificationAsync: async (identifier) => mockPendingRequests.delete(identifier),
  scheduleNotificationAsync: async (request) => mockPendingRequests.set(request.identifier, request),
  getLastNotificationResponse: () => mockLastResponse,
  clearLastNotificationResponse: () => (mockLastResponse = null),
  addNotificationResponseReceivedListener: (listener) => {
    mockTapListeners.add(listener);
    return { remove: () => mockTapListeners.delete(listener) };
  },
}));

const NOW_MS = Date.parse('2027-05-10T12:00:00Z');

function buildNotification(id, fireAtMs = NOW_MS + 60_000) {
  return { id, title: 'Stretch', body: 'Due today', fireAtMs, url: 'hourworth://todo/stretch' };
}

function tapNotification(url) {
  mockLastResponse = { notification: { request: { content: { data: { url } } } } };
  mockTapListeners.forEach((listener) => listener(mockLastResponse));
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.spyOn(Date, 'now').mockReturnValue(NOW_MS);
  mockPendingRequests.clear();
  mockTapListeners.clear();
  mockLastResponse = null;
});

test('a notification is scheduled for its instant, with its link', async () => {
  await createDeviceNotifications().replaceScheduled([buildNotification('a')]);

  expect(mockPendingRequests.get('a')).toEqual({
    identifier: 'a',
    content: { title: 'Stretch', body: 'Due today', sound: true, data: { url: 'hourworth://todo/stretch' } },
    trigger: { type: 'date', date: Date.parse('2027-05-10T12:01:00Z'), channelId: 'todo-reminders' },
  });
});

test('of two overlapping replacements only the later list stays pending', async () => {
  const notifications = createDeviceNotifications();

  await Promise.all([
    notifications.replaceScheduled([buildNotification('a'), buildNotification('b')]),
    notifications.replaceScheduled([buildNotification('b'), buildNotification('c')]),
  ]);

  expect([...mockPendingRequests.keys()]).toEqual(['b', 'c']);
});

test('a failed replacement does not block the next one', async () => {
  const notifications = createDeviceNotifications();
  jest.mocked(ExpoNotifications.getAllScheduledNotificationsAsync).mockRejectedValueOnce(new Error('busy'));
  await expect(notifications.replaceScheduled([buildNotification('a')])).rejects.toThrow('busy');

  await notifications.replaceScheduled([buildNotification('b')]);

  expect([...mockPendingRequests.keys()]).toEqual(['b']);
});

test('a notification whose instant has passed is left out', async () => {
  await createDeviceNotifications().replaceScheduled([
    buildNotification('past', NOW_MS),
    buildNotification('next'),
  ]);

  expect([...mockPendingRequests.keys()]).toEqual(['next']);
});

test('a permission request creates the channel on Android only', async () => {
  await createDeviceNotifications().requestPermission();

  expect(ExpoNotifications.setNotificationChannelAsync).toHaveBeenCalledTimes(
    Platform.OS === 'android' ? 1 : 0,
  );
});

test('the tap that launched the app is delivered once', () => {
  tapNotification('hourworth://todo/stretch');
  const notifications = createDeviceNotifications();

  expect([notifications.getLaunchUrl(), notifications.getLaunchUrl()]).toEqual([
    'hourworth://todo/stretch',
    null,
  ]);
});

test('a tap that a listener received is not delivered again after a restart', () => {
  const listener = jest.fn();
  createDeviceNotifications().subscribeToTaps(listener);

  tapNotification('hourworth://todo/stretch');

  expect(listener.mock.calls).toEqual([['hourworth://todo/stretch']]);
  expect(createDeviceNotifications().getLaunchUrl()).toBeNull();
});

test('a tap is delivered again after the restart for a zone change', () => {
  jest.mocked(getCalendars).mockReturnValueOnce([{ timeZone: 'Europe/Lisbon' }]);
  createDeviceNotifications().subscribeToTaps(jest.fn());

  tapNotification('hourworth://todo/stretch');

  expect(createDeviceNotifications().getLaunchUrl()).toBe('hourworth://todo/stretch');
});
