import { fireEvent, screen } from '@testing-library/react-native';

import { advanceTime } from './renderApp';

/** Presses the control with this role and accessible name, then lets the app settle. */
export async function press(name, role = 'button') {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime();
}

export async function typeText(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTime();
}

/** Fills in the open date or time sheet: `label` is `Date` (`2027-01-13`) or `Time` (`14:30`). */
export async function confirmPicker(label, text) {
  await typeText(label, text);
  await press('Done');
}

export async function runAccessibilityAction(element, actionName) {
  fireEvent(element, 'accessibilityAction', { nativeEvent: { actionName } });
  await advanceTime();
}
