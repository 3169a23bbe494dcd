import type { AppLifecycle, Unsubscribe } from '@/services/services';

import { Emitter } from './Emitter';

export class FakeLifecycle implements AppLifecycle {
  readonly foreground = new Emitter<boolean>();
  readonly restarts = new Emitter();

  subscribeToForeground(listener: (isForeground: boolean) => void): Unsubscribe {
    return this.foreground.subscribe(listener);
  }

  restart(): void {
    this.restarts.emit();
  }
}
