import type { AppLifecycle, Unsubscribe } from '@/services/services';

import { Emitter } from './Emitter';

export class FakeLifecycle implements AppLifecycle {
  readonly foreground = new Emitter<boolean>();
  readonly restarts = new Emitter();
  runtimeTimeZone: string;

  constructor(runtimeTimeZone: string) {
    this.runtimeTimeZone = runtimeTimeZone;
  }

  subscribeToForeground(listener: (isForeground: boolean) => void): Unsubscribe {
    return this.foreground.subscribe(listener);
  }

  restart(): void {
    this.restarts.emit();
  }
}
