import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { decodeText, sha256 } from './files';
import type { LockedLaw, PinnedFile, PinnedLaw } from './lock';

export interface SourceFile {
  path: string;
  text: string;
}

export interface LawSource<Law = LockedLaw> {
  law: Omit<Law, 'files'>;
  files: SourceFile[];
}

/** The text is not at hand. The sample may stand in for that, but never for text that is wrong. */
export class TextUnavailableError extends Error {}

export function verifiedText(
  file: PinnedFile,
  bytes: Uint8Array,
  origin: string,
): string {
  const text = decodeText(bytes);
  const digest = sha256(text);
  if (digest !== file.sha256) {
    throw new Error(
      `${origin} is not the pinned text.\n  Its SHA-256:     ${digest}\n  The lock file's: ${file.sha256}`,
    );
  }
  return text;
}

export function readSources<Law extends PinnedLaw>(
  laws: Law[],
  dir: string,
): LawSource<Law>[] {
  const missing: string[] = [];
  // Every file that is there is verified first, so that a missing one hides no mismatch.
  const sources = laws.map(({ files, ...law }) => ({
    law,
    files: files.flatMap(file => {
      const path = join(dir, file.path);
      if (existsSync(path)) {
        return { path, text: verifiedText(file, readFileSync(path), path) };
      }
      missing.push(path);
      return [];
    }),
  }));
  if (missing.length > 0) {
    const more = missing.length > 1 ? `, and ${missing.length - 1} more` : '';
    throw new TextUnavailableError(`Missing: ${missing[0]}${more}.`);
  }
  return sources;
}
