import type { KeyValueStorage } from '../db/storage';
import { inTime } from '../utils/deadline';
import { logError } from '../utils/errors';
import type { RecordKey, RecordValues } from '../utils/records';
import type { Edit, OptimisticRecord } from './optimisticRecord';

export type Records = { [K in RecordKey]: OptimisticRecord<RecordValues[K]> };

/** Saves edits in one transaction, and resolves to whether it did in time. If not, they are rolled back. */
export async function saveEdits(
  storage: KeyValueStorage,
  edits: Edit[],
): Promise<boolean> {
  let isGivenUp = false;
  async function write(): Promise<void> {
    await storage.update(
      edits.map(edit => edit.key),
      found => {
        if (isGivenUp) throw new Error('The write was given up');
        return Object.assign({}, ...edits.map(edit => edit.entriesFor(found)));
      },
    );
    edits.forEach(edit => edit.confirm());
  }

  try {
    await inTime(write());
    return true;
  } catch (error) {
    logError('Saving', error);
    isGivenUp = true;
    edits.forEach(edit => edit.rollBack());
    return false;
  }
}

/** Takes up what these keys hold now. Rejects when they cannot be read. */
export async function refreshRecords(
  storage: KeyValueStorage,
  records: Records,
  keys: RecordKey[],
): Promise<void> {
  const found = await storage.getMany(keys);
  keys.forEach(key => records[key].take(found));
}
