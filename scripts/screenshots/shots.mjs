import {
  changeDevice,
  dragOnTimeline,
  fill,
  holdOnTimeline,
  openTab,
  pickBackupFile,
  scrollToEnd,
  tap,
} from './steps.mjs';

const LONG_TITLE = 'Quarterly planning with the design, research and support teams '.repeat(4).slice(0, 200);
const LONG_EVENT = { title: LONG_TITLE, start: '2027-01-13T09:00', end: '2027-01-13T12:00' };
const EXTREMES = { scenario: 'empty', events: [LONG_EVENT], settings: { hourlyValueHundredths: 10_000_000 } };
const CROWDED_EVENTS = Array.from({ length: 100 }, (_, index) => ({
  ...LONG_EVENT,
  title: `Meeting ${index + 1}`,
}));

const EMPTY = { scenario: 'empty' };
const DENIED = { scenario: 'denied' };
const FIRST_LAUNCH = { scenario: 'first-launch' };
const LARGE_TEXT = { fontScale: 2 };

const inView = (lastView, settings = {}) => ({ settings: { lastView, ...settings } });
const onThursday = (hour) => ({ date: '2027-01-14', hour });
const onFriday = (hour) => ({ date: '2027-01-15', hour });

const stallReads = changeDevice(
  ({ calendarStore }) => (calendarStore.listEvents = () => new Promise(() => {})),
);
const failReads = changeDevice(({ calendarStore }) => (calendarStore.state.failingCalendarIds = ['work']));
const deleteEvents = changeDevice(({ calendarStore }) => (calendarStore.state.events = []));
const denyNotifications = changeDevice(({ notifications }) => (notifications.permissionResponse = 'denied'));

const eventDetail = [tap('Design review')];
const eventEditor = [tap('New event')];
const todos = [openTab('Todos')];
const todoList = [...todos, tap('Health')];
const habitEditor = [...todos, tap('Write 500 words')];
const settings = [openTab('Settings')];
const backup = [...settings, tap('Backup and restore')];
const insights = [tap('Insights')];
const search = (text) => [tap('Search'), fill('Search', text)];

/** By file name: the options of `openPreview`, then the steps that lead to the state. The default is `demo`. */
export const SHOTS = {
  'onboarding-welcome': [FIRST_LAUNCH],
  'onboarding-value': [FIRST_LAUNCH, tap('Get started'), fill('Hourly value', '40')],
  'onboarding-value-error': [FIRST_LAUNCH, tap('Get started'), fill('Hourly value', '250000')],
  'onboarding-access': [FIRST_LAUNCH, tap('Get started'), tap('Skip for now')],
  'onboarding-large-text': [{ ...FIRST_LAUNCH, ...LARGE_TEXT }, tap('Get started')],
  'database-error': [{ scenario: 'broken-database' }],

  'calendar-day': [{}],
  'calendar-two-days': [inView('twoDays')],
  'calendar-week': [inView('week')],
  'calendar-month': [inView('month')],
  'calendar-month-one-week': [inView('month', { monthWeeks: 1 })],
  'calendar-horizontal': [inView('fiveDays', { orientation: 'horizontal' })],
  'calendar-drawing': [inView('threeDays'), holdOnTimeline(onThursday(8), onThursday(9))],
  'calendar-move-scope': [inView('threeDays'), dragOnTimeline(onFriday(10), onFriday(11))],
  'calendar-go-to-date': [{}, tap('Wed, Jan 13')],
  'calendar-todos': [{}, tap('2 of 5 todos')],
  'calendar-empty': [{ ...EMPTY, settings: { hasDismissedGestureHint: false } }],
  'calendar-month-empty': [{ ...EMPTY, ...inView('month') }],
  'calendar-denied': [{ ...DENIED, ...inView('threeDays') }],
  'calendar-error': [{}, failReads],
  'calendar-extremes': [EXTREMES],
  'calendar-crowded': [{ ...EMPTY, events: CROWDED_EVENTS }, tap('Meeting 50,')],
  'calendar-large-data': [{ scenario: 'large', ...inView('month') }],
  'calendar-large-text': [{ ...LARGE_TEXT, ...inView('threeDays') }],
  'calendar-month-large-text': [{ ...LARGE_TEXT, ...inView('month') }],

  'event-detail': [{}, ...eventDetail],
  'event-detail-read-only': [{ scenario: 'read-only' }, ...eventDetail],
  'event-detail-deleted': [{}, ...eventDetail, deleteEvents],
  'event-detail-extremes': [EXTREMES, tap('Quarterly')],
  'event-detail-large-text': [LARGE_TEXT, ...eventDetail],
  'event-delete': [{}, ...eventDetail, tap('Delete')],
  'event-companion-missing': [{}, ...eventDetail, tap('Track in companion app')],
  'event-editor': [{}, ...eventEditor, fill('Title', 'Write draft')],
  'event-editor-error': [{}, ...eventEditor, tap('Save')],
  'event-editor-failed-save': [
    { scenario: 'failing-writes' },
    ...eventEditor,
    fill('Title', 'Call'),
    tap('Save'),
  ],
  'event-editor-denied': [DENIED, ...eventEditor],
  'event-editor-read-only': [{ scenario: 'read-only' }, ...eventEditor],
  'event-editor-repeat': [{}, ...eventEditor, tap('Repeat')],
  'event-editor-reminders': [{}, ...eventEditor, tap('Reminders')],
  'event-editor-discard': [{}, ...eventEditor, fill('Title', 'Call'), tap('Cancel')],
  'event-editor-large-text': [LARGE_TEXT, ...eventEditor],

  'todos-home': [{}, ...todos],
  'todos-empty': [EMPTY, ...todos],
  'todos-large-text': [LARGE_TEXT, ...todos],
  'todo-list': [{}, ...todoList, tap('Expand Evening routine')],
  'todo-list-empty': [EMPTY, ...todos, tap('Inbox')],
  'todo-list-large-text': [LARGE_TEXT, ...todoList],
  'todo-editor': [{}, ...habitEditor],
  'todo-editor-end': [{}, ...habitEditor, scrollToEnd()],
  'todo-editor-error': [EMPTY, ...todos, tap('Add todo'), tap('Save')],
  'todo-editor-long-title': [EMPTY, ...todos, tap('Add todo'), fill('Title', LONG_TITLE)],
  'todo-editor-notifications-off': [
    {},
    denyNotifications,
    ...habitEditor,
    tap('Reminder'),
    tap('Done'),
    scrollToEnd(),
  ],
  'todo-editor-large-text': [LARGE_TEXT, ...habitEditor],
  'folder-editor': [{}, ...todos, tap('New folder')],
  'folder-options': [{}, ...todoList, tap('Folder options')],
  themes: [{}, ...settings, tap('Themes')],
  'themes-empty': [EMPTY, ...settings, tap('Themes')],

  'insights-week': [{}, ...insights],
  'insights-year': [{}, ...insights, tap('Year', 'radio')],
  'insights-end': [{}, ...insights, scrollToEnd()],
  'insights-hours': [{ settings: { showCost: false } }, ...insights],
  'insights-loading': [{}, ...insights, stallReads, tap('Year', 'radio')],
  'insights-empty': [EMPTY, ...insights],
  'insights-denied': [DENIED, ...insights],
  'insights-error': [{}, failReads, ...insights],
  'insights-extremes': [EXTREMES, ...insights],
  'insights-large-text': [LARGE_TEXT, ...insights],
  'search-start': [{}, tap('Search')],
  'search-results': [{}, ...search('wri')],
  'search-loading': [{}, stallReads, ...search('lunch')],
  'search-empty': [{}, ...search('100%')],

  settings: [{}, ...settings],
  'settings-currency': [{}, ...settings, tap('Currency')],
  'settings-large-text': [LARGE_TEXT, ...settings],
  'settings-calendars': [{}, ...settings, tap('Calendars')],
  'settings-calendar-roles': [{}, ...settings, tap('Calendars'), tap('Roles', 'radio')],
  'settings-calendars-denied': [DENIED, ...settings, tap('Calendars')],
  'settings-time-tracking': [{}, ...settings, tap('Time tracking')],
  'settings-date-time': [{}, ...settings, tap('Date and time')],
  'settings-appearance': [{}, ...settings, tap('Appearance')],
  'settings-widgets': [{}, ...settings, tap('Widgets')],
  'settings-privacy': [{}, ...settings, tap('Privacy')],
  backup: [{}, ...backup],
  'backup-confirm': [{}, ...backup, pickBackupFile('tests/fixtures/backup-v1.json')],
  'backup-error': [{}, ...backup, pickBackupFile('package.json')],
};
