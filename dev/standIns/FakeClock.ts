import type { Clock, Unsubscribe } from '@/services/services';

import { Emitter } from './Emitter';

/** Stands still until `setNow` is called. */
export class FakeClock implements Clock {
  private nowMs: number;
  private readonly minutes = new Emitter();

  constructor(nowMs: number) {
    this.nowMs = nowMs;
  }

  getNowMs(): number {
    return this.nowMs;
  }

  subscribeToMinutes(listener: () => void): Unsubscribe {
    return this.minutes.subscribe(listener);
  }

  setNow(nowMs: number): void {
    this.nowMs = nowMs;
    this.minutes.emit();
  }
}
