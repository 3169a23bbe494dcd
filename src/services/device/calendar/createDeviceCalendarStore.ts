import {
  createCalendar,
  ExpoCalendarEvent,
  getCalendarPermissions,
  getCalendars,
  getSourcesSync,
  requestCalendarPermissions,
} from 'expo-calendar';
import { createCalendarAsync, createEventAsync, deleteEventAsync, getEventAsync } from 'expo-calendar/legacy';
import { Platform } from 'react-native';

import type { CalendarStore } from '@/services/calendarStore';

import { createAndroidCalendarStore } from './androidCalendarStore';
import { createIosCalendarStore } from './iosCalendarStore';

export function createDeviceCalendarStore(): CalendarStore {
  const sharedFunctions = {
    getCalendarPermissions,
    requestCalendarPermissions,
    getCalendars,
    deleteEventAsync,
  };
  return Platform.OS === 'ios'
    ? createIosCalendarStore({ ...sharedFunctions, getSourcesSync, createCalendar })
    : createAndroidCalendarStore({
        ...sharedFunctions,
        ExpoCalendarEvent,
        getEventAsync,
        createEventAsync,
        createCalendarAsync,
      });
}
