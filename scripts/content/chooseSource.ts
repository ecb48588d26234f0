import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { downloadMissing } from './download';
import { readLock, readSampleLaws, type Lock } from './lock';
import {
  readSources,
  TextUnavailableError,
  type LawSource,
} from './pinnedText';

export interface LibrarySource {
  sources: LawSource[];
  isSample: boolean;
}

export interface SourceOptions {
  contentDir: string;
  /** The folder that the user named. Nothing is downloaded in its place. */
  statuteDir: string | undefined;
  defaultStatuteDir: string;
  cacheDir: string;
  allowSample: boolean;
  log: (message: string) => void;
}

const LOCK_FILE = 'laws.lock.json';
const DOWNLOAD_TIME_LIMIT_MS = 20_000;

async function readRealText(
  lock: Lock,
  { statuteDir, defaultStatuteDir, cacheDir, log }: SourceOptions,
): Promise<LawSource[]> {
  if (statuteDir) return readSources(lock.laws, statuteDir);
  if (existsSync(defaultStatuteDir)) {
    return readSources(lock.laws, defaultStatuteDir);
  }
  const commitDir = join(cacheDir, lock.commit);
  await downloadMissing(
    lock.laws.flatMap(law => law.files),
    {
      addresses: lock.downloadFrom,
      cacheDir: commitDir,
      timeLimitMs: DOWNLOAD_TIME_LIMIT_MS,
      log,
    },
  );
  return readSources(lock.laws, commitDir);
}

function howToSupply({ repository, commit }: Lock, reason: string): string {
  return [
    `The statute text is not available. ${reason}`,
    'To supply it, clone the pinned commit and set STATUTE_DIR to the clone:',
    `  git clone ${repository} ../just-laws`,
    `  git -C ../just-laws checkout ${commit}`,
    '  export STATUTE_DIR=../just-laws',
  ].join('\n');
}

export function readSample(contentDir: string): LibrarySource {
  const dir = join(contentDir, 'sample');
  const laws = readSampleLaws(join(dir, LOCK_FILE));
  return { sources: readSources(laws, dir), isSample: true };
}

/** The real text from a folder or by download; failing that, the sample where it is allowed. */
export async function chooseSource(
  options: SourceOptions,
): Promise<LibrarySource> {
  const lock = readLock(join(options.contentDir, LOCK_FILE));
  try {
    return { sources: await readRealText(lock, options), isSample: false };
  } catch (cause) {
    if (!(cause instanceof TextUnavailableError)) throw cause;
    const message = howToSupply(lock, cause.message);
    if (!options.allowSample) throw new Error(message, { cause });
    options.log(`${message}\nGoing on with the sample: it is no real law.`);
    return readSample(options.contentDir);
  }
}
