const MOVE_STEP_COUNT = 10;
const FRAME_MS = 16;

/** Longer than every hold that the app recognizes. */
export const HOLD_MS = 500;

/** Real touch input through the DevTools protocol. Every method takes one point for each finger. */
export async function createTouchscreen(page) {
  const session = await page.context().newCDPSession(page);
  let currentPoints = [];

  async function dispatchTouch(type, points) {
    currentPoints = points;
    const touchPoints = points.map(({ x, y }, id) => ({ x, y, id }));
    await session.send('Input.dispatchTouchEvent', { type, touchPoints });
  }

  async function moveTo(...targetPoints) {
    const startPoints = currentPoints;
    for (let step = 1; step <= MOVE_STEP_COUNT; step++) {
      const progress = step / MOVE_STEP_COUNT;
      const points = startPoints.map((start, index) => ({
        x: start.x + (targetPoints[index].x - start.x) * progress,
        y: start.y + (targetPoints[index].y - start.y) * progress,
      }));
      await dispatchTouch('touchMove', points);
      await page.waitForTimeout(FRAME_MS);
    }
  }

  return {
    press: (...points) => dispatchTouch('touchStart', points),
    moveTo,
    release: () => dispatchTouch('touchEnd', []),
    cancel: () => dispatchTouch('touchCancel', []),
  };
}

export async function dragTouch(page, { from, to, holdMs = 0 }) {
  const touchscreen = await createTouchscreen(page);
  await touchscreen.press(from);
  await page.waitForTimeout(holdMs);
  await touchscreen.moveTo(to);
  await touchscreen.release();
}

export async function getCenter(locator) {
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}
