import { screen } from '@testing-library/react-native';

import { seedTodos } from '../../dev/sampleData/todos';
import { press } from './interactions';
import { renderApp } from './renderApp';

/** Starts the app with `todos` and `folders` on the Todos tab; see `renderApp` for `options`. */
export async function renderTodos(todos = [], { folders = [], ...options } = {}) {
  const standIns = await renderApp({
    ...options,
    seedDatabase: (database) => seedTodos(database, todos, folders),
  });
  await press('Todos', 'tab');
  return standIns;
}

/** A row's accessible name is its title, then its details after a comma. */
function getRowName(title) {
  return new RegExp(`^${title}(,|$)`);
}

export function getRow(title) {
  return screen.getByRole('button', { name: getRowName(title) });
}

export function getCheckbox(title) {
  return screen.getByRole('checkbox', { name: title });
}

export function openRow(title) {
  return press(getRowName(title));
}

export function listRowTitles() {
  return screen.queryAllByRole('checkbox').map((checkbox) => checkbox.props.accessibilityLabel);
}
