import { act, screen } from '@testing-library/react-native';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { buildStoredEvent, buildTiming } from '../support/buildEvents';
import { press, runAccessibilityAction } from '../support/interactions';
import { listRenders } from '../support/renderLog';
import { advanceTime, renderApp, restartApp } from '../support/renderApp';
import { createTimelineDriver, getBlock, swipePage } from '../support/timeline';

const STANDUP = { title: 'Standup', start: '2027-01-13T09:00', end: '2027-01-13T10:00' };

async function renderTimeline({
  events = [STANDUP],
  orientation = 'vertical',
  dayCount = 1,
  ...options
} = {}) {
  const lastView = dayCount === 3 ? 'threeDays' : 'day';
  const standIns = await renderApp({
    events: events.map(buildStoredEvent),
    settings: { orientation, lastView },
    ...options,
  });
  return {
    standIns,
    timeline: createTimelineDriver({ orientation, dayCount }),
    getStoredTiming: () => standIns.calendarStore.state.events[0].timing,
  };
}

function expectEditorTimes(startText, endText) {
  expect(screen.getByRole('button', { name: `Start time, ${startText}` })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: `End time, ${endText}` })).toBeOnTheScreen();
}

describe('creating', () => {
  test('a draft shows its time, duration and cost as the finger moves', async () => {
    const { timeline } = await renderTimeline();

    const finger = await timeline.hold({ hour: 11.5 });
    await finger.moveTo({ hour: 13 });

    expect(screen.getByTestId('drag-preview')).toHaveTextContent('11:30 – 1:00$60.001 h 30 min');
  });

  test('a draft too small for its text shows it in a floating label', async () => {
    const { timeline } = await renderTimeline();

    const finger = await timeline.hold({ hour: 13 });
    await finger.moveTo({ hour: 13.25 });

    expect(screen.getByText('1:00 – 1:15 PM · 15 min · $10.00')).toBeOnTheScreen();
  });

  test('a draft can be drawn toward earlier times', async () => {
    const { timeline } = await renderTimeline();

    await timeline.drag({ hour: 15 }, { hour: 13.7 });

    expectEditorTimes('1:45 PM', '3:00 PM');
  });

  test('a tap on a placed draft opens the editor for one hour', async () => {
    const { timeline } = await renderTimeline();

    await timeline.tap({ hour: 13.2 });
    await timeline.tap({ hour: 13.5 });

    expectEditorTimes('1:00 PM', '2:00 PM');
  });

  test('dragging a placed draft opens the editor at its new time', async () => {
    const { timeline } = await renderTimeline();
    await timeline.tap({ hour: 13.2 });

    await timeline.drag({ hour: 0.5 }, { hour: 2.5 }, 'timeline-move');

    expectEditorTimes('3:00 PM', '4:00 PM');
  });

  test('a tap elsewhere dismisses a draft', async () => {
    const { timeline } = await renderTimeline();

    await timeline.tap({ hour: 13 });
    await timeline.tap({ hour: 16 });

    expect(screen.queryByTestId('drag-preview')).toBeNull();
  });

  test('a tap on an event places no draft', async () => {
    const { timeline } = await renderTimeline();

    await timeline.tap({ hour: 9.5 });

    expect(screen.queryByTestId('drag-preview')).toBeNull();
  });
});

describe('moving', () => {
  test('a move across a clock change keeps the wall-clock time', async () => {
    const events = [{ title: 'Run', start: '2027-03-13T09:00', end: '2027-03-13T10:00' }];
    const { timeline, getStoredTiming } = await renderTimeline({
      events,
      dayCount: 3,
      now: '2027-03-13T08:00',
    });

    await timeline.drag({ hour: 9.5 }, { hour: 9.5, dayIndex: 1 });

    expect(getStoredTiming()).toEqual(buildTiming('2027-03-14T13:00Z', '2027-03-14T14:00Z'));
  });

  test('an overnight event moves as a whole when its second part is dragged', async () => {
    const events = [{ title: 'Shift', start: '2027-01-12T22:00', end: '2027-01-13T06:00' }];
    const { timeline, getStoredTiming } = await renderTimeline({ events });

    await timeline.drag({ hour: 3 }, { hour: 4 });

    expect(getStoredTiming()).toEqual(buildTiming('2027-01-12T23:00', '2027-01-13T07:00'));
  });

  test('Undo puts a moved event back', async () => {
    const { timeline, getStoredTiming } = await renderTimeline();
    await timeline.drag({ hour: 9.5 }, { hour: 12.5 });

    await press('Undo');

    expect(getStoredTiming()).toEqual(buildTiming(STANDUP.start, STANDUP.end));
  });

  test('Undo ends after seven seconds, also when the user changes screens meanwhile', async () => {
    const { timeline } = await renderTimeline();
    await timeline.drag({ hour: 9.5 }, { hour: 12.5 });

    await advanceTime(4000);
    await press('Settings', 'tab');
    await advanceTime(4000);

    expect(screen.queryByText('Undo')).toBeNull();
  });

  test('holding an event leaves the hint, so that the grid does not move under the handles', async () => {
    const { timeline } = await renderTimeline({ settings: { hasDismissedGestureHint: false } });

    await (await timeline.hold({ hour: 9.5 })).release();

    expect(screen.getByText('Hold, then drag')).toBeOnTheScreen();
  });

  test('a canceled drag saves nothing', async () => {
    const { timeline, getStoredTiming } = await renderTimeline();

    const finger = await timeline.hold({ hour: 9.5 });
    await finger.moveTo({ hour: 12.5 });
    await finger.cancel();

    expect(getStoredTiming()).toEqual(buildTiming(STANDUP.start, STANDUP.end));
  });

  test('a failed save puts the block back with a toast', async () => {
    const { timeline } = await renderTimeline({ calendar: { shouldFailWrites: true } });

    await timeline.drag({ hour: 9.5 }, { hour: 12.5 });

    expect(getBlock('Standup')).toHaveAccessibleName('Standup, 9:00 – 10:00 AM, $40.00');
    expect(screen.getByText(/^Couldn’t/)).toBeOnTheScreen();
  });

  test('an event of a read-only calendar does not lift', async () => {
    const { timeline } = await renderTimeline({ scenario: 'read-only' });

    await timeline.hold({ hour: 9.5 });

    expect(screen.getByText('This calendar is read-only')).toBeOnTheScreen();
    expect(screen.queryByTestId('drag-preview')).toBeNull();
  });

  test('a tracked record moves like an event', async () => {
    const { timeline, getStoredTiming } = await renderTimeline({
      settings: { calendarRoles: { work: 'tracked' } },
    });

    await timeline.drag({ hour: 9.5, dayIndex: 0.4 }, { hour: 11.5, dayIndex: 0.4 });

    expect(getStoredTiming()).toEqual(buildTiming('2027-01-13T11:00', '2027-01-13T12:00'));
  });
});

describe.each(['vertical', 'horizontal'])('resizing in the %s orientation', (orientation) => {
  test.each([
    ['resizeStart', -1, '2027-01-13T08:00', '2027-01-13T10:00'],
    ['resizeEnd', 0.5, '2027-01-13T09:00', '2027-01-13T10:30'],
  ])('%s by %d hours saves on release', async (...[mode, hourOffset, start, end]) => {
    const { timeline, getStoredTiming } = await renderTimeline({ orientation });
    await (await timeline.hold({ hour: 9.5 })).release();

    await timeline.drag({ hour: 2 }, { hour: 2 + hourOffset }, `timeline-${mode}`);

    expect(getStoredTiming()).toEqual(buildTiming(start, end));
  });
});

describe.each([
  ['vertical', 'height'],
  ['horizontal', 'width'],
])('pinching in the %s orientation', (orientation, dimension) => {
  test.each([
    [2, 112],
    [0.1, 24],
    [10, 240],
  ])('a scale of %d leaves %d points an hour after a restart', async (scale, hourSize) => {
    const { standIns, timeline } = await renderTimeline({ orientation });

    await (await timeline.startPinch(scale)).release();
    await restartApp(standIns);

    expect(screen.getByTestId('timeline-content')).toHaveAnimatedStyle({ [dimension]: 24 * hourSize });
  });
});

test('an Android scroll keeps its touch, against other gestures and outside the viewport', async () => {
  await renderTimeline();

  expect(getByGestureTestId('timeline-scroll').config).toMatchObject({
    disallowInterruption: true,
    shouldCancelWhenOutside: false,
  });
});

describe('paging', () => {
  test.each([
    [-200, 'Thu, Jan 14'],
    [200, 'Tue, Jan 12'],
    [-40, 'Wed, Jan 13'],
  ])('a swipe of %d points shows %s', async (translationX, title) => {
    await renderTimeline();

    await swipePage(translationX);

    expect(screen.getByText(title)).toBeOnTheScreen();
  });

  test('turning the page dismisses a draft', async () => {
    const { timeline } = await renderTimeline();
    await timeline.tap({ hour: 13 });

    await swipePage(-200);

    expect(screen.queryByTestId('drag-preview')).toBeNull();
  });
});

describe('accessibility actions', () => {
  test.each([
    ['moveLater', '2027-01-13T09:15', '2027-01-13T10:15'],
    ['moveToNextDay', '2027-01-14T09:00', '2027-01-14T10:00'],
    ['lengthen', '2027-01-13T09:00', '2027-01-13T10:15'],
  ])('%s reschedules a block', async (actionName, start, end) => {
    const { getStoredTiming } = await renderTimeline();

    await runAccessibilityAction(getBlock('Standup'), actionName);

    expect(getStoredTiming()).toEqual(buildTiming(start, end));
  });

  test('nextPage turns the page', async () => {
    await renderTimeline();

    await runAccessibilityAction(screen.getByLabelText('Timeline'), 'nextPage');

    expect(screen.getByText('Thu, Jan 14')).toBeOnTheScreen();
  });

  test('zoomIn enlarges the hours', async () => {
    await renderTimeline();

    await runAccessibilityAction(screen.getByLabelText('Timeline'), 'zoomIn');

    expect(screen.getByTestId('timeline-content')).toHaveAnimatedStyle({ height: 2016 });
  });
});

describe('render counts', () => {
  const events = [
    STANDUP,
    { title: 'Review', start: '2027-01-14T15:00', end: '2027-01-14T16:00' },
    { title: 'Retro', start: '2027-01-15T15:00', end: '2027-01-15T16:00' },
  ];

  test('no block renders during a drag', async () => {
    const { timeline } = await renderTimeline({ events, dayCount: 3 });

    const blocks = await listRenders('EventBlock', async () => {
      const finger = await timeline.hold({ hour: 9.5 });
      await finger.moveTo({ hour: 12, dayIndex: 1 });
    });

    expect(blocks).toEqual([]);
  });

  test('no block renders during a pinch', async () => {
    const { timeline } = await renderTimeline({ events, dayCount: 3 });

    expect(await listRenders('EventBlock', () => timeline.startPinch(2))).toEqual([]);
  });

  test('a move renders only the two days that it touches', async () => {
    const { timeline } = await renderTimeline({ events, dayCount: 3 });

    const days = await listRenders('TimelineDay', () =>
      timeline.drag({ hour: 9.5 }, { hour: 12, dayIndex: 1 }),
    );

    expect(new Set(days.map(({ date }) => date))).toEqual(new Set(['2027-01-13', '2027-01-14']));
  });

  test('a minute passing renders no day', async () => {
    const { standIns } = await renderTimeline({ events, dayCount: 3 });

    const days = await listRenders('TimelineDay', () =>
      act(() => standIns.clock.setNow(Date.parse('2027-01-13T11:21'))),
    );

    expect(days).toEqual([]);
  });
});
