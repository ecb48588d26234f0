import { BundleError } from '../db/loadStatutes';
import { describeError } from '../utils/errors';

export interface StartupFailure {
  cause: 'slow' | 'bundle' | 'full' | 'blocked' | 'unsupported' | 'other';
  details?: string;
}

// In the words of browsers and SQLite.
const STORAGE_CAUSES: [StartupFailure['cause'], RegExp][] = [
  ['full', /quota|full\b|no.space/i],
  ['blocked', /SecurityError|user denied/i],
  ['unsupported', /NotSupportedError/],
];

export function diagnose(error: unknown): StartupFailure {
  const details = describeError(error);
  if (error instanceof BundleError) return { cause: 'bundle', details };
  const known = STORAGE_CAUSES.find(([, words]) => words.test(details));
  return { cause: known?.[0] ?? 'other', details };
}
