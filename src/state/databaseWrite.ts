import type { AppContextValue } from './appContext';
import { getToastStore } from './toast';

/** Runs `write` and returns whether it succeeded. A failure shows a toast, and the caller keeps its state. */
export function runDatabaseWrite(
  context: AppContextValue,
  write: () => void,
  failureMessage = 'Couldn’t save that. Nothing was changed.',
): boolean {
  try {
    write();
    return true;
  } catch {
    getToastStore(context).getState().showToast(failureMessage);
    return false;
  }
}
