import { readdirSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import {
  deliver,
  notFound,
  sampleFiles,
  sampleLaws,
  serveSample,
  tempDir,
  type Responder,
} from '../../testing/contentFixtures';
import { downloadMissing } from './download';
import { readSources, TextUnavailableError } from './pinnedText';

const cutOff: Responder = (response, body) => {
  response.writeHead(200, { 'content-length': body.length });
  response.write(body.subarray(0, 50), () => response.destroy());
};
const stalled: Responder = (response, body) =>
  response.write(body.subarray(0, 50));
const silent: Responder = () => {};

async function setUp(responders: Responder[], timeLimitMs = 4000) {
  const servers = await Promise.all(responders.map(serveSample));
  const addresses = servers.map(server => server.address);
  const cacheDir = tempDir();
  const logged: string[] = [];
  const log = (message: string) => logged.push(message);
  const download = (files = sampleFiles) =>
    downloadMissing(files, { addresses, cacheDir, timeLimitMs, log });
  return { servers, cacheDir, logged, download };
}

test('downloads every file into the cache, with progress', async () => {
  const { cacheDir, logged, download } = await setUp([deliver]);
  await download();
  expect(readSources(sampleLaws, cacheDir)).toHaveLength(2);
  expect(logged).toEqual([
    'Downloading 1/3: lantern-code.md',
    'Downloading 2/3: lantern-code-supplementary.md',
    'Downloading 3/3: kite.md',
  ]);
});

test('asks only for what the cache lacks', async () => {
  const { servers, cacheDir, download } = await setUp([deliver]);
  await download();
  rmSync(join(cacheDir, 'kite.md'));
  await download();
  expect(servers[0]!.requests.slice(3)).toEqual(['/kite.md']);
});

test('goes on to the next address, and stays with the one that works', async () => {
  const { servers, cacheDir, download } = await setUp([notFound, deliver]);
  await download();
  expect(servers.map(server => server.requests.length)).toEqual([1, 3]);
  expect(readdirSync(cacheDir)).toHaveLength(3);
});

test.each([
  ['a 404', notFound, 4000, 'HTTP 404'],
  ['a cut-off body', cutOff, 4000, 'other side closed'],
  ['a body that stalls', stalled, 100, 'timed out after 0.1 s'],
  ['no answer', silent, 100, 'timed out after 0.1 s'],
])(
  '%s leaves the text unavailable and caches nothing',
  async (_, respond, limit, reason) => {
    const { cacheDir, logged, download } = await setUp([respond], limit);
    const attempt = download();
    await expect(attempt).rejects.toThrow(TextUnavailableError);
    await expect(attempt).rejects.toThrow('lantern-code.md');
    expect(logged.at(-1)).toContain(reason);
    expect(readdirSync(cacheDir)).toEqual([]);
  },
);

test('wrong bytes are an error that names the file, whatever another address holds', async () => {
  const { cacheDir, download } = await setUp([
    response => response.end('other text'),
    deliver,
  ]);
  const attempt = download();
  await expect(attempt).rejects.toThrow(
    '/lantern-code.md is not the pinned text',
  );
  await expect(attempt).rejects.not.toThrow(TextUnavailableError);
  expect(readdirSync(cacheDir)).toEqual([]);
});

test('escapes Chinese in an address, and not in the cache', async () => {
  const { servers, cacheDir, download } = await setUp([deliver]);
  await download([{ ...sampleFiles.at(-1)!, path: '法/kite.md' }]);
  expect(servers[0]!.requests).toEqual(['/%E6%B3%95/kite.md']);
  expect(readdirSync(cacheDir)).toEqual(['法']);
});
