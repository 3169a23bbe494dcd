import type { DeviceLocale } from '@/domain/deviceLocale';
import type { HapticEffect, Services } from '@/services/services';

import type { InMemoryCalendarStore } from './calendar/InMemoryCalendarStore';
import { FakeClock } from './FakeClock';
import { FakeDateTimePicker } from './FakeDateTimePicker';
import { FakeFileSharing } from './FakeFileSharing';
import { FakeLifecycle } from './FakeLifecycle';
import { FakeLinks } from './FakeLinks';
import { FakeNotifications } from './FakeNotifications';
import { FakeWidgetPublisher } from './FakeWidgetPublisher';
import type { InMemoryDatabase } from './inMemoryDatabase';

interface StandInOptions {
  calendarStore: InMemoryCalendarStore;
  inMemoryDatabase: InMemoryDatabase;
  nowMs: number;
  locale: DeviceLocale;
}

/** The services, with the members through which a test or the preview plays the part of the phone. */
export interface StandIns extends Services, Omit<StandInOptions, 'nowMs'> {
  calendarStore: InMemoryCalendarStore;
  clock: FakeClock;
  lifecycle: FakeLifecycle;
  links: FakeLinks;
  notifications: FakeNotifications;
  widgetPublisher: FakeWidgetPublisher;
  fileSharing: FakeFileSharing;
  playedHaptics: HapticEffect[];
}

export function createStandIns({ nowMs, ...options }: StandInOptions): StandIns {
  const standIns: StandIns = {
    ...options,
    openDatabase: () => options.inMemoryDatabase.asClient(),
    clock: new FakeClock(nowMs),
    getLocale: () => standIns.locale,
    lifecycle: new FakeLifecycle(options.locale.timeZone),
    generateId: () => crypto.randomUUID(),
    links: new FakeLinks(),
    playedHaptics: [],
    playHaptic: (effect) => standIns.playedHaptics.push(effect),
    // Neither a browser nor Jest has a splash screen or native views.
    systemUi: { setAppearance: () => {}, setBackgroundColor: () => {}, hideSplashScreen: () => {} },
    notifications: new FakeNotifications(),
    widgetPublisher: new FakeWidgetPublisher(),
    fileSharing: new FakeFileSharing(),
    dateTimeInput: { presentation: 'inline', Picker: FakeDateTimePicker },
  };
  standIns.lifecycle.restarts.subscribe(
    () => (standIns.lifecycle.runtimeTimeZone = standIns.locale.timeZone),
  );
  return standIns;
}
