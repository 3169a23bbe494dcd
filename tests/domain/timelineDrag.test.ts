import fc from 'fast-check';

import { createDraftSpan, getDraggedSpan } from '@/domain/timeline/dragSpan';
import { getDraftTiming, getRescheduledTiming } from '@/domain/timeline/spanTiming';

import { buildTiming } from '../support/buildEvents';

function dragBy(mode, [startMinute, endMinute], minuteOffset) {
  const origin = { mode, span: { dayIndex: 0, startMinute, endMinute }, minute: startMinute };
  const span = getDraggedSpan(origin, { dayIndex: 0, minute: startMinute + minuteOffset });
  return [span.startMinute, span.endMinute];
}

test('a move snaps an event that was off the grid', () => {
  expect(dragBy('move', [547, 577], 20)).toEqual([570, 600]);
});

test('a tremor leaves an event that is off the grid where it is', () => {
  expect(dragBy('move', [547, 577], 5)).toEqual([547, 577]);
});

test('a move stops at the start of the day', () => {
  expect(dragBy('move', [60, 120], -300)).toEqual([0, 60]);
});

test.each([
  ['resizeStart', 300, [585, 600]],
  ['resizeEnd', -300, [540, 555]],
])('%s cannot pass the other edge', (mode, minuteOffset, expectedMinutes) => {
  expect(dragBy(mode, [540, 600], minuteOffset)).toEqual(expectedMinutes);
});

test('a drawn draft is on the grid, inside the day and at least 15 minutes long', () => {
  const minuteArbitrary = fc.double({ min: -200, max: 1700, noNaN: true });

  fc.assert(
    fc.property(minuteArbitrary, minuteArbitrary, (holdMinute, minute) => {
      const span = createDraftSpan({ dayIndex: 0, minute: holdMinute });
      const { startMinute, endMinute } = getDraggedSpan(
        { mode: 'create', span, minute: holdMinute },
        { dayIndex: 0, minute },
      );
      return (
        startMinute % 15 === 0 &&
        endMinute % 15 === 0 &&
        startMinute >= 0 &&
        endMinute <= 1440 &&
        endMinute > startMinute
      );
    }),
    { seed: 11 },
  );
});

test('a draft that starts in the skipped hour still ends after its start', () => {
  expect(getDraftTiming('2027-03-14', { startMinute: 150, endMinute: 180 })).toEqual(
    buildTiming('2027-03-14T03:30', '2027-03-14T03:45'),
  );
});

test('a move onto a clock change keeps the elapsed duration', () => {
  const timing = buildTiming('2027-03-13T01:00', '2027-03-13T04:00');

  expect(getRescheduledTiming(timing, '2027-03-14', { startMinute: 60, endMinute: 240 })).toEqual(
    buildTiming('2027-03-14T01:00', '2027-03-14T05:00'),
  );
});

test('resizing the end keeps a start in the second pass of the repeated hour', () => {
  const timing = buildTiming('2027-11-07T06:30Z', '2027-11-07T08:00Z');

  expect(getRescheduledTiming(timing, '2027-11-07', { startMinute: 90, endMinute: 240 })).toEqual(
    buildTiming('2027-11-07T06:30Z', '2027-11-07T09:00Z'),
  );
});
