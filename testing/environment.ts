import { bundledAssets } from '../src/db/assets';
import type { StatuteBundle } from '../src/db/loadStatutes';
import type { Environment } from '../src/store';
import { Observable } from '../src/utils/observable';
import type { Statutes } from '../src/utils/statute/entities';
import { FakePlatform } from './fakePlatform';
import { MemoryStorage } from './memoryStorage';
import { statutes } from './statutes';

export interface TestEnvironment extends Environment {
  storage: MemoryStorage;
  legacyStorage: MemoryStorage;
  platform: FakePlatform;
}

export function bundleOf(content: Statutes): StatuteBundle {
  return {
    contentVersion: content.meta.contentVersion,
    load: async () => content,
  };
}

/** A fresh install whose clock moves on one second each time it is read. */
export function createTestEnvironment(
  overrides: Partial<TestEnvironment> = {},
): TestEnvironment {
  let time = Date.parse('2025-03-02T04:00:00Z');
  return {
    storage: new MemoryStorage(),
    legacyStorage: new MemoryStorage(),
    bundle: bundleOf(statutes),
    assets: bundledAssets,
    platform: new FakePlatform(),
    offlineCopy: new Observable('complete'),
    now: () => new Date((time += 1000)),
    ...overrides,
  };
}
