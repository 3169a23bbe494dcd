import { expect, test } from './support/fixtures';
import { openPreview, readStoredEvents, restartPreview } from './support/preview';
import { getHourSize, getSlotPoint } from './support/timeline';
import { createTouchscreen, dragTouch, getCenter, HOLD_MS } from './support/touch';

const STANDUP = { title: 'Standup', start: '2027-01-13T09:00', end: '2027-01-13T10:00' };

async function expectStoredTimes(page, start, end) {
  await expect.poll(() => readStoredEvents(page)).toMatchObject([{ start, end }]);
}

async function holdBlock(page, title) {
  const touchscreen = await createTouchscreen(page);
  const block = page.getByRole('button', { name: new RegExp(`^${title}`) });
  await block.waitFor();
  await touchscreen.press(await getCenter(block));
  await page.getByTestId('drag-preview').waitFor();
  return touchscreen;
}

test('acceptance 1: a new two-hour event shows $40.00 on its block and its detail', async ({ page }) => {
  await openPreview(page, { settings: { hourlyValueHundredths: 2000 } });
  await page.getByRole('button', { name: 'New event' }).tap();
  await page.getByLabel('Title').fill('Workshop');
  await page.getByRole('button', { name: /^End time/ }).tap();
  await page.getByLabel('Time', { exact: true }).fill('14:00');
  await page.getByRole('button', { name: 'Done' }).tap();
  await page.getByRole('button', { name: 'Save' }).tap();

  const block = page.getByRole('button', { name: /^Workshop/ });
  await expect(block).toContainText('$40.00');
  await block.tap();
  await expect(page.getByLabel('Cost, $40.00')).toBeVisible();
});

test('acceptance 5: two overlapping events each take half of a week column', async ({ page }) => {
  const times = { start: '2027-01-13T10:00', end: '2027-01-13T11:00' };
  const events = [
    { title: 'Alpha', ...times },
    { title: 'Beta', ...times },
  ];
  await openPreview(page, { settings: { lastView: 'week' }, events });

  const alpha = await page.getByRole('button', { name: /^Alpha/ }).boundingBox();
  const beta = await page.getByRole('button', { name: /^Beta/ }).boundingBox();
  const day = await page.getByTestId('timeline-day-2027-01-13').boundingBox();

  expect(alpha.width).toBeCloseTo(day.width / 2, 0);
  expect(beta.width).toBeCloseTo(day.width / 2, 0);
  expect(beta.x).toBeCloseTo(alpha.x + alpha.width, 0);
});

for (const orientation of ['vertical', 'horizontal']) {
  const isVertical = orientation === 'vertical';
  const openTimeline = (page, options = {}) =>
    openPreview(page, {
      now: '2027-01-13T10:30',
      ...options,
      settings: { orientation, hourHeight: 40, ...options.settings },
    });
  const getPoint = (page, hour, date = undefined) => getSlotPoint(page, { date, hour, isVertical });

  test.describe(orientation, () => {
    test('acceptance 3: a drag from 09:00 to 10:30 creates that event', async ({ page }) => {
      await openTimeline(page);

      await dragTouch(page, {
        from: await getPoint(page, 9),
        to: await getPoint(page, 10.5),
        holdMs: HOLD_MS,
      });
      await page.getByLabel('Title').fill('Planning');
      await page.getByRole('button', { name: 'Save' }).tap();

      await expectStoredTimes(page, '2027-01-13 09:00', '2027-01-13 10:30');
    });

    test('acceptance 4: a drag moves an event to 14:00 and keeps its duration', async ({ page }) => {
      await openTimeline(page, { events: [STANDUP] });

      const touchscreen = await holdBlock(page, 'Standup');
      await touchscreen.moveTo(await getPoint(page, 14.5));
      await touchscreen.release();

      await expectStoredTimes(page, '2027-01-13 14:00', '2027-01-13 15:00');
    });

    test('the end handle of a held event resizes it', async ({ page }) => {
      await openTimeline(page, { events: [STANDUP] });
      await (await holdBlock(page, 'Standup')).release();

      const from = await getCenter(page.getByTestId('handle-resizeEnd'));
      await dragTouch(page, {
        from,
        to: isVertical ? { ...from, y: from.y + 85 } : { ...from, x: from.x + 85 },
      });

      await expectStoredTimes(page, '2027-01-13 09:00', '2027-01-13 12:00');
    });

    test('a pinch zooms around the fingers and survives a restart', async ({ page }) => {
      await openTimeline(page);
      const focalPoint = await getPoint(page, 11);
      const getFingers = (distance) =>
        [-distance, distance].map((offset) =>
          isVertical
            ? { ...focalPoint, y: focalPoint.y + offset }
            : { ...focalPoint, x: focalPoint.x + offset },
        );

      const touchscreen = await createTouchscreen(page);
      await touchscreen.press(...getFingers(30));
      await touchscreen.moveTo(...getFingers(120));
      await touchscreen.release();

      await expect.poll(() => getHourSize(page, isVertical)).toBeGreaterThan(80);
      const zoomedPoint = await getPoint(page, 11);
      expect(Math.hypot(zoomedPoint.x - focalPoint.x, zoomedPoint.y - focalPoint.y)).toBeLessThan(30);
      const hourSize = await getHourSize(page, isVertical);
      await restartPreview(page);
      await expect.poll(() => getHourSize(page, isVertical)).toBe(hourSize);
    });

    test('a swipe turns to the next day', async ({ page }) => {
      await openTimeline(page);

      const from = { x: 280, y: 640 };
      await dragTouch(page, { from, to: isVertical ? { ...from, x: 80 } : { ...from, y: 380 } });

      await expect(page.getByRole('button', { name: 'Thu, Jan 14, go to date' })).toBeVisible();
    });
  });
}

test('a tap places a one-hour draft, and a tap on the draft opens the editor', async ({ page }) => {
  await openPreview(page);
  const { x, y } = await getSlotPoint(page, { hour: 13.2 });

  await page.touchscreen.tap(x, y);
  await page.getByTestId('drag-preview').tap();

  await expect(page.getByRole('button', { name: 'Start time, 1:00 PM' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'End time, 2:00 PM' })).toBeVisible();
});

test('holding an event does not open it', async ({ page }) => {
  await openPreview(page, { events: [STANDUP] });

  await (await holdBlock(page, 'Standup')).release();
  await page.waitForTimeout(HOLD_MS);

  await expect(page.getByTestId('handle-resizeEnd')).toBeVisible();
});

test('an event held at the bottom edge scrolls the timeline', async ({ page }) => {
  await openPreview(page, { events: [STANDUP] });
  const viewport = await page.getByTestId('timeline-scroll').boundingBox();

  const touchscreen = await holdBlock(page, 'Standup');
  await touchscreen.moveTo({ x: 200, y: viewport.y + viewport.height - 5 });
  await page.getByText(/^11:45 PM/).waitFor();
  await touchscreen.release();

  await expectStoredTimes(page, '2027-01-13 23:45', '2027-01-14 00:45');
});

test('an event held at the side moves to the next page', async ({ page }) => {
  await openPreview(page, { events: [STANDUP] });
  const { y } = await getSlotPoint(page, { hour: 9.5 });

  const touchscreen = await holdBlock(page, 'Standup');
  await touchscreen.moveTo({ x: 384, y });
  await page.waitForFunction(() => document.querySelector('[aria-label="Thu, Jan 14, go to date"]'));
  await touchscreen.release();

  await expectStoredTimes(page, '2027-01-14 09:00', '2027-01-14 10:00');
});

test('a plain drag scrolls the timeline and moves no event', async ({ page }) => {
  await openPreview(page, { events: [STANDUP] });
  await page.getByRole('button', { name: /^Standup/ }).waitFor();
  const from = await getSlotPoint(page, { hour: 9.5 });

  await dragTouch(page, { from, to: { x: from.x, y: from.y + 200 } });

  expect((await getSlotPoint(page, { hour: 9.5 })).y).toBeGreaterThan(from.y + 100);
  await expectStoredTimes(page, '2027-01-13 09:00', '2027-01-13 10:00');
});

test('the title of a long event stays in view when its start is not', async ({ page }) => {
  await openPreview(page, {
    events: [{ title: 'Retreat', start: '2027-01-12T18:00', end: '2027-01-14T15:00' }],
  });

  await expect(page.getByTestId('timeline-day-2027-01-13').getByText('Retreat')).toBeInViewport();
});

test('the timeline scrolls to an event that is saved out of view', async ({ page }) => {
  await openPreview(page);
  await page.getByRole('button', { name: 'New event' }).tap();
  await page.getByLabel('Title').fill('Concert');
  await page.getByRole('button', { name: /^Start time/ }).tap();
  await page.getByLabel('Time', { exact: true }).fill('21:00');
  await page.getByRole('button', { name: 'Done' }).tap();

  await page.getByRole('button', { name: 'Save' }).tap();

  await expect(page.getByRole('button', { name: /^Concert/ })).toBeInViewport();
});

test('the next morning opens at the current time', async ({ page }) => {
  await openPreview(page, { now: '2027-01-13T22:30' });

  await page.evaluate(() => window.standIns.clock.setNow(Date.parse('2027-01-14T07:00')));

  await expect(page.getByText('7 AM', { exact: true })).toBeInViewport();
});
