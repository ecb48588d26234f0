import type { Statutes } from '../../src/utils/statute/entities';

export interface Bundle {
  /** The paths of the modules in it. */
  sources: string[];
  bytecode: Buffer;
}

const MAX_BYTES = 8_000_000;
const WEB_ONLY =
  /(^|\/)node_modules\/(react-native-web|react-dom|idb|workbox-[^/]+)\/|\.web\.[jt]sx?$|^web\//;

/** What keeps a release bundle from shipping; empty when nothing does. */
export function findFaults(
  { sources, bytecode }: Bundle,
  { meta, articles }: Statutes,
): string[] {
  const faults = sources
    .filter(path => WEB_ONLY.test(path))
    .map(path => `It holds web-only code: ${path}`);
  if (meta.isSample) faults.push('It holds the sample, which is no real law.');

  // Hermes stores a string with Chinese in it as UTF-16.
  const missing = articles.filter(
    ({ text }) => !bytecode.includes(Buffer.from(text, 'utf16le')),
  );
  if (missing[0]) {
    faults.push(`It lacks ${missing.length} articles, first ${missing[0].id}.`);
  }
  if (bytecode.length >= MAX_BYTES) {
    faults.push(`It is ${bytecode.length} bytes; the limit is ${MAX_BYTES}.`);
  }
  return faults;
}
