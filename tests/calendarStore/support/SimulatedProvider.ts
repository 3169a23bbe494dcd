export function formatInstant(instantMs) {
  return new Date(instantMs).toISOString();
}

export function parseInstant(text) {
  if (!/^\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d\.\d{3}Z$/.test(text)) {
    throw new Error(`date could not be parsed: ${text}`);
  }
  return Date.parse(text);
}

/** Like a native shared object, the result has no own fields to spread. */
export function createSharedObject(members) {
  return Object.create(members);
}

/** Permission, calendars and fault injection, as both simulated providers have them. */
export class SimulatedProvider {
  permission = 'granted';
  calendars = [];
  failingCalendarIds = [];
  openedEventIds = [];
  callCount = 0;
  maxConcurrentCallCount = 0;
  concurrentCallCount = 0;
  lastId = 0;
  fault = null;

  /** Makes the native call `callIndex` calls from now reject, `before` or `after` it takes effect. */
  injectFault(callIndex, phase = 'before') {
    this.fault = { callNumber: this.callCount + callIndex + 1, phase };
  }

  async runCall(effect) {
    this.callCount += 1;
    const faultPhase = this.fault?.callNumber === this.callCount ? this.fault.phase : null;
    this.concurrentCallCount += 1;
    this.maxConcurrentCallCount = Math.max(this.maxConcurrentCallCount, this.concurrentCallCount);
    await Promise.resolve();
    this.concurrentCallCount -= 1;
    const result = faultPhase === 'before' ? undefined : effect();
    if (faultPhase) {
      throw new Error('injected fault');
    }
    return result;
  }

  createId() {
    this.lastId += 1;
    return String(this.lastId);
  }

  getCalendarPermissions() {
    return this.runCall(() => ({ status: this.permission }));
  }

  requestCalendarPermissions() {
    return this.runCall(() => {
      this.permission = this.permission === 'undetermined' ? 'granted' : this.permission;
      return { status: this.permission };
    });
  }

  getCalendars() {
    return this.runCall(() => this.calendars.map((calendar) => this.createCalendarObject(calendar)));
  }

  createCalendarObject(calendar) {
    return createSharedObject({
      ...calendar,
      createEvent: (fields) => this.runCall(() => this.createEvent(calendar.id, fields)),
      listEvents: (start, end) =>
        this.runCall(() => {
          if (this.failingCalendarIds.includes(calendar.id)) {
            throw new Error(`the query of calendar ${calendar.id} failed`);
          }
          return this.listEventObjects(calendar.id, start.getTime(), end.getTime());
        }),
    });
  }
}
