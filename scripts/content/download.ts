import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { writeAtomically } from './files';
import type { PinnedFile } from './lock';
import { TextUnavailableError, verifiedText } from './pinnedText';

export interface DownloadOptions {
  addresses: string[];
  cacheDir: string;
  /** For one file from one address, body included. */
  timeLimitMs: number;
  log: (message: string) => void;
}

async function fetchBytes(
  url: string,
  timeLimitMs: number,
): Promise<Uint8Array | { failure: string }> {
  const signal = AbortSignal.timeout(timeLimitMs);
  try {
    const response = await fetch(url, { signal });
    const bytes = new Uint8Array(await response.arrayBuffer());
    return response.ok ? bytes : { failure: `HTTP ${response.status}` };
  } catch (error) {
    if (signal.aborted) {
      return { failure: `timed out after ${timeLimitMs / 1000} s` };
    }
    return { failure: String((error as Error).cause ?? error) };
  }
}

/** Caches the file, and returns the address that had it. */
async function downloadFile(
  file: PinnedFile,
  { addresses, cacheDir, timeLimitMs, log }: DownloadOptions,
): Promise<string> {
  for (const address of addresses) {
    const url = address + file.path;
    const result = await fetchBytes(url, timeLimitMs);
    if ('failure' in result) {
      log(`  ${url}: ${result.failure}`);
    } else {
      const text = verifiedText(file, result, url);
      writeAtomically(join(cacheDir, file.path), text);
      return address;
    }
  }
  throw new TextUnavailableError(`No address delivered ${file.path}.`);
}

export async function downloadMissing(
  files: PinnedFile[],
  options: DownloadOptions,
): Promise<void> {
  const missing = files.filter(
    file => !existsSync(join(options.cacheDir, file.path)),
  );
  let { addresses } = options;
  for (const [index, file] of missing.entries()) {
    options.log(`Downloading ${index + 1}/${missing.length}: ${file.path}`);
    const working = await downloadFile(file, { ...options, addresses });
    // A blocked address should cost its time limit once, not once a file.
    addresses = [...new Set([working, ...addresses])];
  }
}
