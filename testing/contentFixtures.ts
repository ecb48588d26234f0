import {
  cpSync,
  mkdirSync,
  mkdtempSync,
  readdirSync,
  readFileSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import { createServer, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import { basename, join } from 'node:path';
import { writeAtomically } from '../scripts/content/files';
import { readSampleEarlierLaws, readSampleLaws } from '../scripts/content/lock';

export const CONTENT_DIR = join(__dirname, '../content');
const SAMPLE_DIR = join(CONTENT_DIR, 'sample');
export const sampleLaws = readSampleLaws(join(SAMPLE_DIR, 'laws.lock.json'));
export const sampleFiles = sampleLaws.flatMap(law => law.files);

const cleanUps: (() => void)[] = [];
afterEach(() => cleanUps.splice(0).forEach(cleanUp => cleanUp()));

export function tempDir() {
  const dir = mkdtempSync(join(tmpdir(), 'law-content-'));
  cleanUps.push(() => rmSync(dir, { recursive: true }));
  return dir;
}

export function editFile(path: string, edit: (text: string) => string) {
  writeFileSync(path, edit(readFileSync(path, 'utf8')));
}

export type Responder = (response: ServerResponse, body: Buffer) => void;
export const deliver: Responder = (response, body) => response.end(body);
export const notFound: Responder = response => response.writeHead(404).end();

/** A loopback stand-in for a download address, which holds the sample's files. */
export async function serveSample(respond: Responder) {
  const requests: string[] = [];
  const server = createServer((request, response) => {
    requests.push(request.url!);
    respond(response, readFileSync(join(SAMPLE_DIR, basename(request.url!))));
  });
  await new Promise<void>(resolve => server.listen(0, '127.0.0.1', resolve));
  cleanUps.push(() => server.close().closeAllConnections());
  const { port } = server.address() as AddressInfo;
  return { address: `http://127.0.0.1:${port}/`, requests };
}

/** A project whose lock files pin the sample's files as its real text, at `address`. */
export function makeProject(address: string) {
  const root = join(tempDir(), 'project');
  const contentDir = join(root, 'content');
  const textDir = join(root, 'text');
  // Every table of the real laws is there, and empty unless the sample has its own.
  for (const entry of readdirSync(CONTENT_DIR, { withFileTypes: true })) {
    const path = join(contentDir, entry.name);
    if (entry.isDirectory()) mkdirSync(path, { recursive: true });
    else writeAtomically(path, '');
  }
  cpSync(SAMPLE_DIR, join(contentDir, 'sample'), { recursive: true });
  cpSync(SAMPLE_DIR, textDir, { recursive: true });
  cpSync(SAMPLE_DIR, contentDir, { recursive: true });
  const pin = (name: string, readLaws: (path: string) => unknown) => {
    const lock = {
      repository: 'https://example.com/laws',
      commit: 'a'.repeat(40),
      downloadFrom: [address],
      laws: readLaws(join(SAMPLE_DIR, name)),
    };
    writeFileSync(join(contentDir, name), JSON.stringify(lock));
  };
  pin('laws.lock.json', readSampleLaws);
  pin('earlier-laws.lock.json', readSampleEarlierLaws);
  return { root, contentDir, textDir };
}
