import { getSlotPoint } from '../../tests/browser/support/timeline.ts';
import { createTouchscreen, dragTouch, HOLD_MS } from '../../tests/browser/support/touch.ts';

// Each function returns a step, which acts on a Playwright page.

/** Taps the topmost control whose accessible name starts with `name`. */
export function tap(name, role = 'button') {
  return (page) =>
    page
      .getByRole(role, { name: new RegExp(`^${name}`) })
      .last()
      .tap();
}

export function openTab(name) {
  return tap(name, 'tab');
}

export function fill(label, text) {
  return (page) => page.getByRole('textbox', { name: label }).last().fill(text);
}

/** `from` and `to` each hold a `date` and a decimal `hour`. */
export function dragOnTimeline(from, to) {
  return async (page) =>
    dragTouch(page, {
      from: await getSlotPoint(page, from),
      to: await getSlotPoint(page, to),
      holdMs: HOLD_MS,
    });
}

/** Like `dragOnTimeline`, but leaves the finger down. */
export function holdOnTimeline(from, to) {
  return async (page) => {
    const touchscreen = await createTouchscreen(page);
    await touchscreen.press(await getSlotPoint(page, from));
    await page.waitForTimeout(HOLD_MS);
    await touchscreen.moveTo(await getSlotPoint(page, to));
  };
}

/** Runs `change` in the page with the stand-ins, then returns the app to the foreground. */
export function changeDevice(change) {
  return (page) =>
    page.evaluate(`(${change})(window.standIns); window.standIns.lifecycle.foreground.emit(true)`);
}

export function scrollToEnd() {
  return async (page) => {
    await page.mouse.move(160, 400);
    await page.mouse.wheel(0, 5000);
  };
}

export function pickBackupFile(file) {
  return async (page) => {
    const fileChooser = page.waitForEvent('filechooser');
    await tap('Restore from a file')(page);
    await (await fileChooser).setFiles(file);
  };
}
