import {
  mkdirSync,
  readdirSync,
  readFileSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import { join } from 'node:path';
import { tempDir } from '../../testing/contentFixtures';
import { codeDigest, folderDigest, makeIfStale } from './upToDate';

async function builtOnce() {
  const dir = tempDir();
  const make = jest.fn(async () => ({ 'out.txt': 'built' }));
  const run = (inputs = 'first') =>
    makeIfStale({ dir, name: 'step', inputs }, make);
  await run();
  return { dir, make, run, output: join(dir, 'out.txt') };
}

test('builds again only for other inputs, and leaves no drafts', async () => {
  const { dir, make, run } = await builtOnce();
  await run();
  expect(make).toHaveBeenCalledTimes(1);
  await run('second');
  expect(make).toHaveBeenCalledTimes(2);
  expect(readdirSync(dir)).toEqual(['out.txt', 'step.stamp']);
});

test.each([
  ['deleted', (path: string) => rmSync(path)],
  ['overwritten', (path: string) => writeFileSync(path, 'from another run')],
])('an output that was %s is built again', async (_, damage) => {
  const { run, output } = await builtOnce();
  damage(output);
  await run();
  expect(readFileSync(output, 'utf8')).toBe('built');
});

test('a failed build keeps the old output and is tried again', async () => {
  const { make, run, output } = await builtOnce();
  make.mockRejectedValueOnce(new Error('broken'));
  await expect(run('second')).rejects.toThrow('broken');
  expect(readFileSync(output, 'utf8')).toBe('built');
  await run('second');
  expect(make).toHaveBeenCalledTimes(3);
});

test("the code's digest follows imports, and only those", async () => {
  const dir = tempDir();
  const write = (name: string, code: string) =>
    writeFileSync(join(dir, name), code);
  const digest = () => codeDigest(join(dir, 'entry.ts'));
  write('entry.ts', "export { value } from './imported';");
  write('imported.ts', 'export const value = 1;');
  const before = await digest();
  write('unrelated.ts', 'export const other = 1;');
  expect(await digest()).toBe(before);
  write('imported.ts', 'export const value = 2;');
  expect(await digest()).not.toBe(before);
});

test("a folder's digest follows nested files", () => {
  const dir = tempDir();
  mkdirSync(join(dir, 'nested'));
  const digests = ['a', 'b', 'a'].map(text => {
    writeFileSync(join(dir, 'nested/file.txt'), text);
    return folderDigest(dir);
  });
  expect(digests[1]).not.toBe(digests[0]);
  expect(digests[2]).toBe(digests[0]);
});
