/** Returns the screen point of decimal `hour` on `date`. */
export async function getSlotPoint(page, { date = '2027-01-13', hour, isVertical = true }) {
  const { x, y, width, height } = await page.getByTestId(`timeline-day-${date}`).boundingBox();
  return isVertical
    ? { x: x + width / 2, y: y + (height * hour) / 24 }
    : { x: x + (width * hour) / 24, y: y + height / 2 };
}

export async function getHourSize(page, isVertical = true) {
  const { width, height } = await page.getByTestId('timeline-content').boundingBox();
  return Math.round((isVertical ? height : width) / 24);
}
