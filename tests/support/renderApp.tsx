import { act, render } from '@testing-library/react-native';
import { useEffect, useState } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { App } from '@/app/App';

import { createTestStandIns } from './createTestStandIns';

/** Mounts a new `App` over the same stand-ins on every restart, as a new runtime would. */
function RestartableApp({ standIns }) {
  const [launchCount, setLaunchCount] = useState(0);
  useEffect(
    () => standIns.lifecycle.restarts.subscribe(() => setLaunchCount((count) => count + 1)),
    [standIns],
  );
  return (
    <SafeAreaProvider>
      <App key={launchCount} services={standIns} />
    </SafeAreaProvider>
  );
}

/** Runs `durationMs` of timers, with the promises and renders that follow from them. */
export async function advanceTime(durationMs = 50) {
  // Effects run only when `act` ends, and each read of the calendar starts from an effect.
  const stepCount = 5;
  for (let step = 0; step < stepCount; step++) {
    await act(() => jest.advanceTimersByTimeAsync(durationMs / stepCount));
  }
}

/** Renders the real `App` under fake timers and returns its stand-ins; see `createTestStandIns` for `options`. */
export async function renderApp(options = {}) {
  jest.useRealTimers();
  const standIns = await createTestStandIns(options);
  jest.useFakeTimers();
  render(<RestartableApp standIns={standIns} />);
  await advanceTime();
  return standIns;
}

export async function restartApp(standIns) {
  act(() => standIns.lifecycle.restart());
  await advanceTime();
}

export async function returnToForeground(standIns) {
  act(() => standIns.lifecycle.foreground.emit(true));
  await advanceTime();
}
