import { screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { buildStoredEvent } from '../support/buildEvents';
import { press } from '../support/interactions';
import { renderApp } from '../support/renderApp';

test.each([
  { width: 390, fontScale: 1, expectedFontSize: 16 },
  { width: 320, fontScale: 1, expectedFontSize: 13 },
  { width: 390, fontScale: 2, expectedFontSize: 13 },
])(
  'at width $width and font scale $fontScale, a value has font size $expectedFontSize',
  async ({ width, fontScale, expectedFontSize }) => {
    Dimensions.set({ window: { width, height: 844, scale: 3, fontScale } });
    await renderApp();

    await press('Settings', 'tab');

    expect(screen.getByText('2 of 2 shown')).toHaveStyle({ fontSize: expectedFontSize });
  },
);

test('a disabled row does not fade the subtitle that gives the reason', async () => {
  const repeatRule = { frequency: 'weekly', interval: 1, end: { type: 'never' } };
  await renderApp({
    events: [
      buildStoredEvent({ title: 'Course', start: '2027-01-13T12:00', end: '2027-01-13T13:00', repeatRule }),
    ],
  });

  await press(/^Course/);
  await press('Edit');

  expect(screen.getByRole('switch', { name: /^All day/, disabled: true })).toHaveStyle({ opacity: 1 });
});
