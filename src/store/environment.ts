import type { Assets } from '../db/assets';
import type { StatuteBundle } from '../db/statuteCopy';
import type { KeyValueStorage, LegacyStorage } from '../db/storage';
import type { Platform } from '../services/platform/types';

/** Everything outside the app's own code. Tests pass stand-ins. */
export interface Environment {
  storage: KeyValueStorage;
  legacyStorage: LegacyStorage;
  bundle: StatuteBundle;
  assets: Assets;
  platform: Platform;
  now: () => Date;
}
