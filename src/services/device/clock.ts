import { MS_PER_MINUTE } from '@/domain/time';
import type { Clock } from '@/services/services';

export const deviceClock: Clock = {
  getNowMs: () => Date.now(),

  subscribeToMinutes(listener) {
    let timer: ReturnType<typeof setTimeout>;

    // An interval would drift, and would stay off the minute after the app was suspended.
    function scheduleTick(): void {
      const delayMs = MS_PER_MINUTE - (Date.now() % MS_PER_MINUTE);
      timer = setTimeout(() => {
        scheduleTick();
        listener();
      }, delayMs);
    }

    scheduleTick();
    return () => clearTimeout(timer);
  },
};
