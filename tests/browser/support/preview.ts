/** Opens a scenario on Wednesday 2027-01-13 at 11:20. `events` are added to the calendar stand-in. */
export async function openPreview(
  page,
  {
    scenario = 'empty',
    now = '2027-01-13T11:20',
    settings = {},
    events = [],
    link = undefined,
    fontScale = 1,
  } = {},
) {
  const query = new URLSearchParams({
    scenario,
    now,
    fontScale,
    settings: JSON.stringify(settings),
    ...(link && { link }),
  });
  await page.goto(`/?${query}`);
  await page.locator('.preview-phone').getByRole('button').first().waitFor();
  if (events.length > 0) await addEvents(page, events);
}

/** Each event has `title`, and `start` and `end` as wall-clock times, plus any field of a stored event. */
async function addEvents(page, events) {
  await page.evaluate((newEvents) => {
    for (const { start, end, ...fields } of newEvents) {
      const timing = { isAllDay: false, startMs: Date.parse(start), endMs: Date.parse(end) };
      window.standIns.calendarStore.state.events.push({
        id: fields.title,
        calendarId: 'work',
        timing,
        ...fields,
      });
    }
    window.standIns.lifecycle.foreground.emit(true);
  }, events);
}

/** Returns the calendar stand-in's events, with `start` and `end` as `YYYY-MM-DD HH:mm` for timed ones. */
export function readStoredEvents(page) {
  return page.evaluate(() => {
    const formatInstant = (instantMs) => new Date(instantMs).toLocaleString('sv-SE').slice(0, 16);
    return window.standIns.calendarStore.state.events.map((event) => ({
      ...event,
      start: formatInstant(event.timing.startMs),
      end: formatInstant(event.timing.endMs),
    }));
  });
}

/** Reloads the page once the stand-ins have been saved, which is the preview's app restart. */
export async function restartPreview(page) {
  await page.locator('body:not([data-saving-database]):not([data-saving-calendar])').waitFor();
  await page.reload();
}
