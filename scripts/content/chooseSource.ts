import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { downloadMissing } from './download';
import {
  readEarlierLock,
  readLock,
  readSampleEarlierLaws,
  readSampleLaws,
  type Lock,
  type LockedEarlierLaw,
  type LockedLaw,
  type PinnedLaw,
} from './lock';
import {
  readSources,
  TextUnavailableError,
  type LawSource,
} from './pinnedText';

export interface LibrarySource {
  sources: LawSource[];
  earlierLaws: LockedEarlierLaw[];
  /** Empty when the earlier laws' text could not be had. */
  earlierSources: LawSource<LockedEarlierLaw>[];
  /** The folder of the captions and tables that describe these laws. */
  aidsDir: string;
  isSample: boolean;
}

export interface SourceOptions {
  contentDir: string;
  /** The folder that the user named. Today's laws are never downloaded in its place. */
  statuteDir: string | undefined;
  defaultStatuteDir: string;
  cacheDir: string;
  allowSample: boolean;
  requireEarlierText: boolean;
  log: (message: string) => void;
}

const LOCK_FILE = 'laws.lock.json';
const EARLIER_LOCK_FILE = 'earlier-laws.lock.json';
const DOWNLOAD_TIME_LIMIT_MS = 20_000;

function folderOf({
  statuteDir,
  defaultStatuteDir,
}: SourceOptions): string | undefined {
  if (statuteDir) return statuteDir;
  return existsSync(defaultStatuteDir) ? defaultStatuteDir : undefined;
}

async function download<Law extends PinnedLaw>(
  lock: Lock<Law>,
  { cacheDir, log }: SourceOptions,
): Promise<LawSource<Law>[]> {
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

function howToSupply(
  { repository, commit }: Lock<LockedLaw>,
  reason: string,
): string {
  return [
    `The statute text is not available. ${reason}`,
    'To supply it, clone the pinned commit and set STATUTE_DIR to the clone:',
    `  git clone ${repository} ../just-laws`,
    `  git -C ../just-laws checkout ${commit}`,
    '  export STATUTE_DIR=../just-laws',
  ].join('\n');
}

/** A folder may hold today's laws alone, so what it lacks is downloaded. */
async function readEarlierText(
  lock: Lock<LockedEarlierLaw>,
  options: SourceOptions,
): Promise<LawSource<LockedEarlierLaw>[]> {
  const folder = folderOf(options);
  try {
    if (folder) return readSources(lock.laws, folder);
  } catch (cause) {
    if (!(cause instanceof TextUnavailableError)) throw cause;
  }
  // Whatever these addresses answer, it must not cost a build today's laws.
  return download(lock, options).catch((cause: Error) => {
    const message = [
      `The text of the earlier laws is not available. ${cause.message}`,
      `To supply it, copy the folder "content" of ${lock.repository} at ${lock.commit} into ${folder ?? join(options.cacheDir, lock.commit)}.`,
    ].join('\n');
    if (options.requireEarlierText) throw new Error(message, { cause });
    options.log(
      `${message}\nGoing on without it: the app will show the new numbers, but not the old wording.`,
    );
    return [];
  });
}

export function readSample(contentDir: string): LibrarySource {
  const dir = join(contentDir, 'sample');
  const earlierLaws = readSampleEarlierLaws(join(dir, EARLIER_LOCK_FILE));
  return {
    sources: readSources(readSampleLaws(join(dir, LOCK_FILE)), dir),
    earlierLaws,
    earlierSources: readSources(earlierLaws, dir),
    aidsDir: dir,
    isSample: true,
  };
}

/** The real text from a folder or by download; failing that, the sample where it is allowed. */
export async function chooseSource(
  options: SourceOptions,
): Promise<LibrarySource> {
  const { contentDir } = options;
  const lock = readLock(join(contentDir, LOCK_FILE));
  const earlierLock = readEarlierLock(join(contentDir, EARLIER_LOCK_FILE));
  const folder = folderOf(options);
  let sources: LawSource[];
  try {
    sources = folder
      ? readSources(lock.laws, folder)
      : await download(lock, options);
  } catch (cause) {
    if (!(cause instanceof TextUnavailableError)) throw cause;
    const message = howToSupply(lock, cause.message);
    if (!options.allowSample) throw new Error(message, { cause });
    options.log(`${message}\nGoing on with the sample: it is no real law.`);
    return readSample(contentDir);
  }
  return {
    sources,
    earlierLaws: earlierLock.laws,
    earlierSources: await readEarlierText(earlierLock, options),
    aidsDir: contentDir,
    isSample: false,
  };
}
