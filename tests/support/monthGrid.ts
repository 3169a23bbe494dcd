import { act, screen } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { State } from 'react-native-gesture-handler';

import { advanceTime } from './renderApp';

const DAY_CELL_NAME = /^\w+day, \w{3} \d+/;

/** Returns the dates of the month grid's page in view, as `Jan 13`. */
export function listGridDates() {
  return screen
    .getAllByRole('button', { name: DAY_CELL_NAME })
    .map((cell) => cell.props.accessibilityLabel.split(', ')[1]);
}

export async function dragDivider(translationY, finalState = State.END) {
  act(() =>
    fireGestureHandler(getByGestureTestId('month-divider'), [
      { state: State.BEGAN, translationY: 0 },
      { state: State.ACTIVE, translationY: 0 },
      { state: State.ACTIVE, translationY },
      { state: finalState, translationY },
    ]),
  );
  await advanceTime(300);
}
