import legacyStorage from '@react-native-async-storage/async-storage';
import { bundledAssets } from '../db/assets';
import { bundledStatutes } from '../db/bundledStatutes';
import { deviceStorage } from '../db/deviceStorage';
import { devicePlatform } from '../services/platform/devicePlatform';
import { Observable } from '../utils/observable';
import type { Environment, OfflineCopy } from './environment';

export const deviceEnvironment: Environment = {
  storage: deviceStorage,
  legacyStorage,
  bundle: bundledStatutes,
  assets: bundledAssets,
  platform: devicePlatform,
  offlineCopy: new Observable<OfflineCopy>('complete'),
  now: () => new Date(),
};
