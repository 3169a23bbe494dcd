import type { Links, Unsubscribe } from '@/services/services';

import { Emitter } from './Emitter';

/** Records what would open, and opens nothing. */
export class FakeLinks implements Links {
  /** The schemes that an installed app handles. */
  installedSchemes = ['https'];
  launchUrl: string | null = null;
  appSettingsOpenCount = 0;
  readonly browserUrls: string[] = [];
  readonly openedUrls: string[] = [];
  readonly incomingUrls = new Emitter<string>();
  /** Emits a description of everything that opens. */
  readonly activity = new Emitter<string>();

  async openInBrowser(url: string): Promise<void> {
    this.browserUrls.push(url);
    this.activity.emit(`Browser: ${url}`);
  }

  async canOpenUrl(url: string): Promise<boolean> {
    return this.installedSchemes.some((scheme) => url.startsWith(`${scheme}:`));
  }

  async openUrl(url: string): Promise<void> {
    if (!(await this.canOpenUrl(url))) throw new Error('No installed app handles the scheme of url');
    this.openedUrls.push(url);
    this.activity.emit(`Another app: ${url}`);
  }

  async openAppSettings(): Promise<void> {
    this.appSettingsOpenCount++;
    this.activity.emit('System settings');
  }

  getLaunchUrl(): string | null {
    return this.launchUrl;
  }

  subscribeToUrls(listener: (url: string) => void): Unsubscribe {
    return this.incomingUrls.subscribe(listener);
  }
}
