import { fireEvent, screen } from '@testing-library/react-native';

import { DEMO_CALENDARS } from '../../dev/sampleData/demoCalendar';
import { buildTiming } from '../support/buildEvents';
import {
  buildSingleEvent,
  pickOption,
  pickTime,
  renderEventDetail,
  renderEventEditor,
  renderNewEventEditor,
} from '../support/eventScreens';
import { confirmPicker, press, typeText } from '../support/interactions';
import { returnToForeground } from '../support/renderApp';

const HTML_NOTES = 'Plan &amp; budget<br>\r\n<a href="https://example.com/d?a=1&amp;b=2">Doc</a> ';

async function saveWithTitle(title) {
  await typeText('Title', title);
  await press('Save');
}

describe('a new event', () => {
  test('it is saved for the next hour with the default reminder', async () => {
    const { calendarStore } = await renderNewEventEditor({ settings: { defaultReminderMinutes: 10 } });

    await saveWithTitle(' Write ');

    expect(calendarStore.state.events).toMatchObject([
      {
        title: 'Write',
        calendarId: 'work',
        timing: buildTiming('2027-01-13T12:00', '2027-01-13T13:00'),
        reminderMinutes: [10],
      },
    ]);
  });

  test('its cost follows the end time', async () => {
    await renderNewEventEditor();

    await pickTime('End', '13:30');

    expect(screen.getByText('$60.00')).toBeOnTheScreen();
  });

  test('an empty title gets a message at the field', async () => {
    await renderNewEventEditor();

    await press('Save');

    expect(screen.getByText('Enter a title')).toBeOnTheScreen();
  });

  test('an end before the start gets a message at the field', async () => {
    await renderNewEventEditor();

    await pickTime('End', '11:00');

    expect(screen.getByText('The end must be after the start')).toBeOnTheScreen();
  });

  test('a failed save shows a toast and keeps the input', async () => {
    await renderNewEventEditor({ calendar: { shouldFailWrites: true } });

    await saveWithTitle('Write');

    expect(screen.getByText('Couldn’t save the event. Your changes are still here.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Write');
  });

  test('a double tap on Save writes once', async () => {
    const { calendarStore } = await renderNewEventEditor();
    await typeText('Title', 'Write');

    fireEvent.press(screen.getByRole('button', { name: 'Save' }));
    await press('Save');

    expect(calendarStore.state.events).toHaveLength(1);
  });

  test('Cancel asks before it drops typed text', async () => {
    await renderNewEventEditor();
    await typeText('Title', 'Write');

    await press('Cancel');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  test('the calendar turns to its date', async () => {
    await renderNewEventEditor();
    await press(/^Start date/);
    await confirmPicker('Date', '2027-03-02');

    await saveWithTitle('Dentist');

    expect(screen.getByRole('button', { name: /^Dentist, / })).toBeOnTheScreen();
  });

  test('the next one starts in the calendar that was used last', async () => {
    await renderNewEventEditor();
    await pickOption('Calendar', /^Personal/);
    await saveWithTitle('Dentist');

    await press('New event');

    expect(screen.getByRole('button', { name: 'Calendar, Personal' })).toBeOnTheScreen();
  });

  test('a save to a hidden calendar says so', async () => {
    await renderNewEventEditor({ settings: { hiddenCalendarIds: ['personal'] } });
    await pickOption('Calendar', /^Personal/);

    await saveWithTitle('Dentist');

    expect(screen.getByText('Saved to “Personal”, which is hidden')).toBeOnTheScreen();
  });

  test('without a writable calendar, it is saved to one that the editor creates', async () => {
    const calendars = [{ ...DEMO_CALENDARS[0], isWritable: false }];
    const { calendarStore } = await renderNewEventEditor({ calendar: { calendars } });

    await press('Create calendar');
    await saveWithTitle('Write');

    expect(calendarStore.state.events[0].calendarId).toBe(calendarStore.state.calendars[1].id);
  });

  test('a time zone change keeps the input', async () => {
    const standIns = await renderNewEventEditor();
    await typeText('Title', 'Write');

    standIns.locale = { ...standIns.locale, timeZone: 'Europe/Lisbon' };
    await returnToForeground(standIns);

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Write');
  });
});

describe('reminders', () => {
  test('a preset and a custom offset are saved on the event', async () => {
    const { calendarStore } = await renderEventEditor(buildSingleEvent());
    await press(/^Reminders/);

    await press('1 hour before', 'checkbox');
    await typeText('Custom minutes before', '45');
    await press('Done');
    await press('Save');

    expect(calendarStore.state.events[0].reminderMinutes).toEqual([45, 60]);
  });

  test('the row names each offset', async () => {
    await renderEventEditor(buildSingleEvent({ reminderMinutes: [60, 10] }));

    expect(screen.getByRole('button', { name: 'Reminders, 10 min and 1 hour before' })).toBeOnTheScreen();
  });

  test('a sixth is refused', async () => {
    await renderEventEditor(buildSingleEvent({ reminderMinutes: [1, 2, 3, 4, 5] }));
    await press(/^Reminders/);

    await press('1 hour before', 'checkbox');

    expect(screen.getByText('An event can have 5 reminders. Turn one off first.')).toBeOnTheScreen();
  });

  test('notification permission is asked once', async () => {
    const { notifications } = await renderNewEventEditor();
    await press(/^Reminders/);

    await press('5 min before', 'checkbox');
    await press('1 day before', 'checkbox');

    expect(notifications.requestCount).toBe(1);
  });

  test('after a denial, a banner shows and the reminder is still saved', async () => {
    const { notifications, calendarStore } = await renderEventEditor(buildSingleEvent());
    notifications.permissionResponse = 'denied';
    await press(/^Reminders/);
    await press('5 min before', 'checkbox');
    await press('Done');
    expect(screen.getByText('Notifications are off')).toBeOnTheScreen();

    await press('Save');

    expect(calendarStore.state.events[0].reminderMinutes).toEqual([5]);
  });
});

describe('a stored event', () => {
  test('only its changed field is written', async () => {
    const event = buildSingleEvent({ notes: HTML_NOTES, location: ' Studio ', reminderMinutes: [60, 10] });
    const { calendarStore } = await renderEventEditor(event);
    const updateEvent = jest.spyOn(calendarStore, 'updateEvent');

    await saveWithTitle('Edit');

    expect(updateEvent.mock.calls[0][1]).toStrictEqual({ title: 'Edit' });
  });

  test('a location on several lines is edited on several lines', async () => {
    await renderEventEditor(buildSingleEvent({ location: 'Studio\n12 Mill Lane' }));

    expect(screen.getByLabelText('Location')).toHaveProp('multiline', true);
  });

  test('a duplicate has its HTML notes byte for byte', async () => {
    const { calendarStore } = await renderEventDetail(buildSingleEvent({ notes: HTML_NOTES }));

    await press('Duplicate');
    await press('Save');

    expect(calendarStore.state.events.map(({ notes }) => notes)).toEqual([HTML_NOTES, HTML_NOTES]);
  });

  test('a saved duplicate is confirmed on the detail of the original', async () => {
    await renderEventDetail(buildSingleEvent());
    await press('Duplicate');

    await press('Save');

    expect(screen.getByText('Saved to “Work”')).toBeOnTheScreen();
  });

  test('its detail follows it to a new time', async () => {
    await renderEventEditor(buildSingleEvent());
    await pickTime('Start', '15:00');

    await press('Save');

    expect(screen.getByText('3:00 – 4:00 PM')).toBeOnTheScreen();
  });

  test('with guests, it is not moved to another calendar', async () => {
    await renderEventEditor(buildSingleEvent({ hasAttendees: true }));

    await press('Calendar, Work');

    expect(
      screen.getByRole('button', { name: /^Open in system calendar, This event has guests/ }),
    ).toBeOnTheScreen();
  });

  test('a change from another app survives a save of another field', async () => {
    const standIns = await renderEventEditor(buildSingleEvent());
    standIns.calendarStore.state.events[0].location = 'Library';
    await returnToForeground(standIns);

    await saveWithTitle('Edit');

    expect(standIns.calendarStore.state.events[0]).toMatchObject({ title: 'Edit', location: 'Library' });
  });

  test('once deleted elsewhere, its input can be saved as a new event', async () => {
    const { calendarStore } = await renderEventEditor(buildSingleEvent());
    calendarStore.state.events = [];
    await saveWithTitle('Edit');
    expect(screen.getByText('This event was deleted or moved in another app')).toBeOnTheScreen();

    await press('Save');

    expect(screen.getByRole('heading', { name: 'Edit' })).toBeOnTheScreen();
  });
});
