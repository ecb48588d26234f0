/** What the app asks of the phone or browser. A promise rejects when the thing was not done. */
export interface Platform {
  /** Cancelling counts as `offered`. On iOS it may never settle. */
  share(text: string): Promise<'offered' | 'unavailable'>;
  copy(text: string): Promise<void>;
  openUrl(url: string): Promise<void>;
  announce(message: string): void;
  isScreenReaderOn(): Promise<boolean>;
  /** Left out where storage lasts anyway. */
  askForLastingStorage?(): void;
  /** Safari may clear a site's data after seven days without a visit, unless it is on the Home Screen. */
  clearsIdleSites: boolean;
}
