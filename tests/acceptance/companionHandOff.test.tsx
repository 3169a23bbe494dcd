import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { buildSingleEvent, renderEventDetail } from '../support/eventScreens';
import { press, typeText } from '../support/interactions';

const TRACK = 'Track in companion app';

test('acceptance 10: with the companion missing, Track shows the install sheet', async () => {
  await renderEventDetail(buildSingleEvent({ notes: 'draft' }));

  await press(TRACK);

  expect(screen.getByRole('heading', { name: 'Get the companion app' })).toBeOnTheScreen();
});

test('acceptance 10: with the companion installed, Track opens it with start, end and notes', async () => {
  const { links } = await renderEventDetail(buildSingleEvent({ notes: 'draft' }));
  links.installedSchemes.push('toggl');

  await press(TRACK);

  expect(links.openedUrls).toEqual([
    'toggl://tracker/timeEntry/new?startTime=2027-01-13T18%3A00%3A00.000Z&stopTime=2027-01-13T19%3A00%3A00.000Z&duration=3600&description=draft',
  ]);
});

test('the install sheet opens the store of the platform', async () => {
  const { links } = await renderEventDetail(buildSingleEvent());
  await press(TRACK);

  await press('Get Toggl Track');

  const storeHosts = { ios: 'apps.apple.com', android: 'play.google.com' };
  expect(links.openedUrls).toEqual([expect.stringContaining(storeHosts[Platform.OS])]);
});

test('a rejected availability check shows the install sheet', async () => {
  const { links } = await renderEventDetail(buildSingleEvent());
  jest.spyOn(links, 'canOpenUrl').mockRejectedValue(new Error('scheme is not declared'));

  await press(TRACK);

  expect(screen.getByRole('button', { name: 'Get Toggl Track' })).toBeOnTheScreen();
});

describe('another tracker', () => {
  async function saveTemplate(template) {
    await press(TRACK);
    await press('Use another tracker');
    await press(/^Another app/, 'radio');
    await typeText('Link template', template);
    await press('Save link');
  }

  test('its saved link opens although the app does not declare the scheme', async () => {
    const { links } = await renderEventDetail(buildSingleEvent());
    await saveTemplate('mytracker://new?seconds={duration}&title={title}');
    await press('Back');
    jest.spyOn(links, 'canOpenUrl').mockResolvedValue(false);
    const openUrl = jest.spyOn(links, 'openUrl').mockResolvedValue(undefined);

    await press(TRACK);

    expect(openUrl).toHaveBeenCalledWith('mytracker://new?seconds=3600&title=Write');
  });

  test('an invalid link gets a message at the field', async () => {
    await renderEventDetail(buildSingleEvent());

    await saveTemplate('mytracker://new');

    expect(screen.getByText('Add at least one placeholder, like {start}')).toBeOnTheScreen();
  });

  test('a link that no app opens leads to its setting', async () => {
    await renderEventDetail(buildSingleEvent(), {
      settings: { companionLinkTemplate: 'mytracker://{start}' },
    });

    await press(TRACK);

    expect(screen.getByRole('button', { name: 'Check the link' })).toBeOnTheScreen();
  });
});

describe('Record here', () => {
  test('the first record goes to a new tracked calendar, without reminders', async () => {
    const event = buildSingleEvent({ notes: 'draft', reminderMinutes: [5] });
    const { calendarStore } = await renderEventDetail(event, { settings: { defaultReminderMinutes: 10 } });

    await press('Record here');
    await press('Save');

    const { id } = calendarStore.state.calendars.find(({ title }) => title === 'Tracked time');
    expect(calendarStore.state.events[1]).toMatchObject({
      calendarId: id,
      title: 'Write',
      notes: 'draft',
      timing: event.timing,
      reminderMinutes: [],
    });
  });

  test('a second record reuses the tracked calendar', async () => {
    const { calendarStore } = await renderEventDetail(buildSingleEvent());
    await press('Record here');
    await press('Save');

    await press(TRACK);
    await press('Record here instead');

    expect(calendarStore.state.calendars.map(({ title }) => title)).toEqual([
      'Work',
      'Personal',
      'Tracked time',
    ]);
  });
});
