import { createHash, randomUUID } from 'node:crypto';
import { mkdirSync, renameSync, writeFileSync } from 'node:fs';
import { dirname } from 'node:path';

export type FileData = string | Uint8Array;

export function sha256(data: FileData): string {
  return createHash('sha256').update(data).digest('hex');
}

/** Drops a byte-order mark and folds line ends, which Git and editors on Windows add. */
export function decodeText(bytes: Uint8Array): string {
  return new TextDecoder().decode(bytes).replace(/\r\n?/g, '\n');
}

/** Whoever reads the file meanwhile sees the old one or the new one, never a part. */
export function writeAtomically(path: string, data: FileData): void {
  const draft = `${path}.${randomUUID()}.tmp`;
  mkdirSync(dirname(path), { recursive: true });
  writeFileSync(draft, data);
  renameSync(draft, path);
}
