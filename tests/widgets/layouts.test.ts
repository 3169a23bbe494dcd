import { Platform } from 'react-native';

import { getPalette } from '@/constants/palettes';
import { createDeviceWidgetPublisher } from '@/services/device/widgets/createDeviceWidgetPublisher';
import widgetDefinitions from '@/widgets/widgetDefinitions.json';

import { buildStoredAllDayEvent, buildStoredEvent } from '../support/buildEvents';
import { publishSnapshot } from '../support/widgetSnapshots';
import {
  listChildren,
  listModifiers,
  listNodes,
  listTexts,
  listUrls,
  loadWidgetRuntime,
} from './support/widgetRuntime';

/** Stores what native code would: each widget's layout and its timeline entries. */
jest.mock('expo-widgets', () => {
  const storedWidgets = {};
  return {
    storedWidgets,
    createWidget(name, layout) {
      const widget = (storedWidgets[name] = { layout, entries: [] });
      return {
        updateTimeline: (entries) => (widget.entries = entries),
        updateSnapshot: (props) => (widget.entries = [{ date: new Date(0), props }]),
      };
    },
  };
});

const { storedWidgets } = jest.requireMock('expo-widgets');

const NOW = '2027-01-13T11:20';
const WIDGET_NAMES = ['UpcomingWidget', 'TwoWeekWidget', 'MonthWidget'];
const GRID_NAMES = ['TwoWeekWidget', 'MonthWidget'];
const EVENTS = [
  buildStoredEvent({ title: 'Lunch', start: '2027-01-13T12:00', end: '2027-01-13T13:00' }),
  buildStoredAllDayEvent({ title: 'Conference', firstDate: '2027-01-14', lastDate: '2027-01-15' }),
];

/** What the native renderers of expo-widgets draw. They drop anything else without an error. */
const NATIVE_VIEW_PATTERN = {
  ios: /^(Text|HStack|VStack|ZStack|Rectangle|UnevenRoundedRectangle|Capsule|Circle|Spacer|Link)View$/,
  android: /^(Text|Box|Row|Column|Spacer)View$/,
}[Platform.OS];
const ANDROID_MODIFIER_PATTERN = /^(padding|size|width|height|fillMax\w+|background|cornerRadius|openURL)$/;

let renderLayout;

beforeAll(() => {
  renderLayout = loadWidgetRuntime(Platform.OS);
});

async function publish(options = {}) {
  await createDeviceWidgetPublisher().publish(await publishSnapshot({ events: EVENTS, ...options }));
}

function renderWidget(name, { time = NOW, colorScheme = 'light' } = {}) {
  const { layout, entries } = storedWidgets[name];
  const nowMs = Date.parse(time);
  const { props } = entries.findLast((entry) => entry.date.getTime() <= nowMs);
  return renderLayout(layout, props, { nowMs, colorScheme });
}

test('the registered widgets are those of the native configuration', () => {
  expect(Object.keys(storedWidgets)).toEqual(widgetDefinitions.map(({ name }) => name));
});

describe.each(WIDGET_NAMES)('%s', (name) => {
  test.each([undefined, {}])('before the first launch, props %j ask to open the app', (props) => {
    const tree = renderLayout(storedWidgets[name].layout, props, { nowMs: 0, colorScheme: 'dark' });

    expect(listTexts(tree)).toContain('Open Hourworth to start');
  });

  test('before onboarding it asks to open the app', async () => {
    await publish({ scenario: 'first-launch' });

    expect(listTexts(renderWidget(name))).toContain('Open Hourworth to start');
  });

  test('it shows timed and all-day events', async () => {
    await publish();

    expect(listTexts(renderWidget(name))).toEqual(expect.arrayContaining(['Lunch', 'Conference']));
  });

  test('without events it says so', async () => {
    await publish({ events: [] });

    expect(listTexts(renderWidget(name))).toContainEqual(expect.stringMatching(/^No (upcoming )?events$/));
  });

  test('denied access replaces the events with a message that opens the app', async () => {
    await publish();
    await publish({ calendar: { permission: 'denied' } });

    const tree = renderWidget(name);

    expect(listTexts(tree)).toEqual(['Hourworth', 'Calendar access is off', 'Open Hourworth to turn it on.']);
    expect(listUrls(tree)).toEqual(['hourworth://']);
  });

  test('an expired snapshot shows no stale date', async () => {
    await publish();

    const tree = renderWidget(name, { time: '2027-01-21T00:00' });

    expect(listTexts(tree)).toEqual([
      'Hourworth',
      'Open Hourworth to refresh',
      'This widget is out of date.',
    ]);
  });

  test('after midnight a tap on the background opens the new day', async () => {
    await publish();

    expect(listUrls(renderWidget(name, { time: '2027-01-14T00:00' }))[0]).toBe('hourworth://date/2027-01-14');
  });

  test.each(['light', 'dark'])('the background is the %s surface', async (colorScheme) => {
    await publish();

    const { modifiers } = renderWidget(name, { colorScheme }).props;

    expect(JSON.stringify(modifiers)).toContain(getPalette(colorScheme, 'graphite').surface);
  });

  test('it uses only views that native code draws', async () => {
    await publish();

    const types = listNodes(renderWidget(name)).map((node) => node.type);

    expect(types.filter((type) => !NATIVE_VIEW_PATTERN.test(type))).toEqual([]);
  });
});

test('an upcoming row shows its time and cost, and links to its event', async () => {
  await publish();

  const tree = renderWidget('UpcomingWidget');

  expect(listTexts(tree)).toEqual(['Up next', '12:00 PM', 'Lunch', '$40.00', 'Thu', 'Conference']);
  expect(listUrls(tree).slice(1)).toEqual([
    'hourworth://event/Lunch/1799859600000',
    'hourworth://event/Conference/2027-01-14',
  ]);
});

test('an ended event leaves the upcoming widget', async () => {
  await publish();

  expect(listTexts(renderWidget('UpcomingWidget', { time: '2027-01-13T13:00' }))).not.toContain('Lunch');
});

test.each([
  ['TwoWeekWidget', { count: 14, first: 'hourworth://date/2027-01-11', last: 'hourworth://date/2027-01-24' }],
  ['MonthWidget', { count: 35, first: 'hourworth://date/2026-12-28', last: 'hourworth://date/2027-01-31' }],
])('%s links each of its days', async (name, expectedUrls) => {
  await publish();

  const dayUrls = listUrls(renderWidget(name)).slice(1);

  expect({ count: dayUrls.length, first: dayUrls[0], last: dayUrls.at(-1) }).toEqual(expectedUrls);
});

test.each(GRID_NAMES)('%s marks the new day after midnight', async (name) => {
  await publish({ events: [] });
  const { onAccent } = getPalette('light', 'graphite');

  const nodes = listNodes(renderWidget(name, { time: '2027-01-14T00:00' }));

  const markedNodes = nodes.filter(({ props }) => props.text && JSON.stringify(props).includes(onAccent));
  expect(markedNodes.map(({ props }) => props.text)).toEqual(['14']);
});

if (Platform.OS === 'android') {
  describe.each(WIDGET_NAMES)('%s in a full six-week month', (name) => {
    const time = '2027-05-10T07:00';
    beforeAll(() => publish({ scenario: 'large', now: time, events: undefined }));

    test('no container has more than the ten children that Android draws', () => {
      const childCounts = listNodes(renderWidget(name, { time })).map((node) => listChildren(node).length);

      expect(Math.max(...childCounts)).toBeLessThanOrEqual(10);
    });

    test('it stays below the 500 views that Android draws, of which a link takes two more', () => {
      const tree = renderWidget(name, { time });

      expect(listNodes(tree).length + 2 * listUrls(tree).length).toBeLessThan(500);
    });

    test('every length is a whole number, as the native modifiers declare', () => {
      const values = listModifiers(renderWidget(name, { time })).flatMap(Object.values);

      expect(values.filter((value) => typeof value === 'number' && !Number.isInteger(value))).toEqual([]);
    });

    test('it uses only modifiers that Android applies', () => {
      const types = listModifiers(renderWidget(name, { time })).map((modifier) => modifier.$type);

      expect(types.filter((type) => !ANDROID_MODIFIER_PATTERN.test(type))).toEqual([]);
    });
  });
}
