import type { Assets } from '../db/assets';
import type { StatuteBundle } from '../db/loadStatutes';
import type { KeyValueStorage, ReadableStorage } from '../db/storage';
import type { Platform } from '../services/platform/types';
import type { Observable } from '../utils/observable';

/** Whether the whole app is on the device, as it always is on a phone. */
export type OfflineCopy = 'complete' | 'saving' | 'retrying' | 'unavailable';

/** Everything outside the app's own code. Tests pass stand-ins. */
export interface Environment {
  storage: KeyValueStorage;
  legacyStorage: ReadableStorage;
  bundle: StatuteBundle;
  assets: Assets;
  platform: Platform;
  offlineCopy: Observable<OfflineCopy>;
  now: () => Date;
}
