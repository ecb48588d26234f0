import { build } from 'esbuild';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { sha256, writeAtomically, type FileData } from './files';

/** File contents by path within the output folder. */
export type Outputs = Record<string, FileData>;

/** Changes when the module does, or any file of ours that it imports. */
export async function codeDigest(entryPath: string): Promise<string> {
  const { outputFiles } = await build({
    entryPoints: [entryPath],
    bundle: true,
    packages: 'external',
    platform: 'node',
    write: false,
    logLevel: 'silent',
  });
  return sha256(outputFiles.map(file => file.text).join());
}

export function fileDigest(path: string): string {
  return existsSync(path) ? sha256(readFileSync(path)) : 'missing';
}

export function folderDigest(dir: string): string {
  const files = readdirSync(dir, { recursive: true, withFileTypes: true })
    .filter(entry => entry.isFile())
    .map(entry => join(entry.parentPath, entry.name))
    .sort();
  return sha256(files.map(path => `${path} ${fileDigest(path)}`).join());
}

/**
 * Runs `make` unless these inputs made the files that are there now. The stamp holds the
 * outputs' digests too, so files that were edited, or left by an overlapping run, never pass.
 */
export async function makeIfStale(
  { dir, name, inputs }: { dir: string; name: string; inputs: unknown },
  make: () => Promise<Outputs>,
): Promise<void> {
  const stampPath = join(dir, `${name}.stamp`);
  const inputDigest = sha256(JSON.stringify(inputs));
  const stampOf = (paths: string[], digest: (path: string) => string): string =>
    [sha256(inputDigest + paths.map(digest).join()), ...paths].join('\n');

  const stamp = existsSync(stampPath) ? readFileSync(stampPath, 'utf8') : '';
  const stampedPaths = stamp.split('\n').slice(1);
  if (stamp === stampOf(stampedPaths, path => fileDigest(join(dir, path)))) {
    return;
  }

  const digests = new Map<string, string>();
  for (const [path, data] of Object.entries(await make())) {
    digests.set(path, sha256(data));
    writeAtomically(join(dir, path), data);
  }
  writeAtomically(
    stampPath,
    stampOf([...digests.keys()], path => digests.get(path) ?? ''),
  );
}
