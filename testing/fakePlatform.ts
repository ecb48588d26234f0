import type { Platform } from '../src/services/platform/types';

/** Records what the app hands to the phone. */
export class FakePlatform implements Platform {
  shared: string[] = [];
  copied: string[] = [];
  opened: string[] = [];
  announced: string[] = [];
  /** While true, sharing, copying and opening reject. */
  rejects = false;
  hasShareSheet = true;
  screenReaderOn = false;
  clearsIdleSites = false;
  askForLastingStorage?: () => void;

  async share(text: string) {
    if (!this.hasShareSheet) return 'unavailable' as const;
    this.record(this.shared, text);
    return 'offered' as const;
  }

  async copy(text: string) {
    this.record(this.copied, text);
  }

  async openUrl(url: string) {
    this.record(this.opened, url);
  }

  announce(message: string) {
    this.announced.push(message);
  }

  async isScreenReaderOn() {
    return this.screenReaderOn;
  }

  private record(list: string[], value: string) {
    if (this.rejects) throw new Error('The platform refused');
    list.push(value);
  }
}
