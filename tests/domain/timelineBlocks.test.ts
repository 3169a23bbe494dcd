import { listPlannedDetails, listRecordDetails, planBlockContent } from '@/domain/timeline/blockContent';
import { layoutDays } from '@/domain/timeline/dayLayout';

import { buildTiming } from '../support/buildEvents';

const CAPTION = { fontSize: 11, lineHeight: 14 };

function planBlock(overrides) {
  return planBlockContent({
    title: 'Deep work',
    detailOptions: listPlannedDetails('9:30 – 11:30', ['$80.00', '$80']),
    titleMetrics: CAPTION,
    detailMetrics: CAPTION,
    height: 100,
    ...overrides,
  });
}

function layoutTwoDays(daySize) {
  const events = [
    { key: 'plan', role: 'planned', ...buildTiming('2027-01-13T09:00', '2027-01-13T10:00') },
    { key: 'record', role: 'tracked', ...buildTiming('2027-01-13T09:00', '2027-01-13T10:00') },
    { key: 'next', role: 'planned', ...buildTiming('2027-01-14T09:00', '2027-01-14T10:00') },
  ];
  return layoutDays(events, ['2027-01-13', '2027-01-14'], () => ({ start: 0, size: daySize }));
}

test.each([
  [100, { timeText: '9:30 – 11:30', chipText: '$80.00' }],
  [60, { timeText: null, chipText: '$80.00' }],
  [40, { timeText: null, chipText: '$80' }],
  [20, { timeText: null, chipText: null, titleLineCount: 1 }],
  [5, { titleLineCount: 0 }],
])('a block %d points wide shows %j', (width, expectedContent) => {
  expect(planBlock({ width })).toMatchObject(expectedContent);
});

test('a narrow record shows its duration and its cost on two lines', () => {
  const detailOptions = listRecordDetails('1 h 15', ['$50.00', '$50']);

  expect(planBlock({ width: 55, detailOptions })).toMatchObject({ timeText: '1 h 15', chipText: '$50.00' });
});

test('a title with a word wider than the block stays on one line', () => {
  expect(planBlock({ width: 40, title: 'Quarterly planning' }).titleLineCount).toBe(1);
});

test('a record stands in its own lane beside the plan', () => {
  expect(layoutTwoDays(300)[0].blocks).toMatchObject([
    { crossStart: 0, crossSize: expect.closeTo(198) },
    { crossStart: expect.closeTo(198), crossSize: expect.closeTo(102) },
  ]);
});

test('a day without records has no tracked lane', () => {
  expect(layoutTwoDays(300)[1]).toMatchObject({ trackedLaneStart: null, blocks: [{ crossSize: 300 }] });
});

test('the tracked lane of a narrow day is a slim strip', () => {
  expect(layoutTwoDays(50)[0].trackedLaneStart).toBe(39);
});
