import { rmSync } from 'node:fs';
import { join } from 'node:path';
import {
  deliver,
  editFile,
  makeProject,
  notFound,
  serveSample,
  type Responder,
} from '../../testing/contentFixtures';
import { chooseSource, type SourceOptions } from './chooseSource';

const HOW_TO_SUPPLY = 'set STATUTE_DIR to the clone';

async function setUp(respond = deliver) {
  const { address, requests } = await serveSample(respond);
  const { root, contentDir, textDir } = makeProject(address);
  const absentDir = join(root, 'absent');
  const cacheDir = join(root, 'cache');
  const logged: string[] = [];
  const choose = (options: Partial<SourceOptions> = {}) =>
    chooseSource({
      contentDir,
      statuteDir: undefined,
      defaultStatuteDir: absentDir,
      cacheDir,
      allowSample: false,
      requireEarlierText: false,
      log: message => logged.push(message),
      ...options,
    });
  return { choose, textDir, absentDir, requests, logged };
}

test.each(['statuteDir', 'defaultStatuteDir'])(
  'reads %s and downloads nothing',
  async option => {
    const { choose, textDir, requests } = await setUp();
    const { isSample, sources } = await choose({ [option]: textDir });
    expect(isSample).toBe(false);
    expect(sources[1]!.files[0]!.path).toBe(join(textDir, 'kite.md'));
    expect(requests).toEqual([]);
  },
);

test('downloads once when the default folder does not exist', async () => {
  const { choose, requests } = await setUp();
  const first = await choose({ allowSample: true });
  expect(first.isSample).toBe(false);
  expect(await choose()).toEqual(first);
  expect(requests).toHaveLength(4);
});

test('never downloads in place of a folder that the user named', async () => {
  const { choose, absentDir, requests } = await setUp();
  await expect(choose({ statuteDir: absentDir })).rejects.toThrow(
    `Missing: ${join(absentDir, 'lantern-code.md')}, and 2 more.`,
  );
  expect(requests).toEqual([]);
});

test('without the text it stops, or says the same and takes the sample', async () => {
  const { choose, logged } = await setUp(notFound);
  await expect(choose()).rejects.toThrow(HOW_TO_SUPPLY);
  expect((await choose({ allowSample: true })).isSample).toBe(true);
  expect(logged.at(-1)).toContain(HOW_TO_SUPPLY);
  expect(logged.at(-1)).toContain('no real law');
});

test('a checkout with CRLF and a byte-order mark gives the same text', async () => {
  const { choose, textDir } = await setUp();
  const clean = await choose({ statuteDir: textDir });
  editFile(
    join(textDir, 'kite.md'),
    text => `\uFEFF${text.replace(/\r?\n/g, '\r\n')}`,
  );
  expect(await choose({ statuteDir: textDir })).toEqual(clean);
});

test('a changed character is an error even where the sample is allowed and another file is missing', async () => {
  const { choose, textDir } = await setUp();
  rmSync(join(textDir, 'lantern-code.md'));
  editFile(join(textDir, 'kite.md'), text => text.replace('三阵风', '两阵风'));
  await expect(
    choose({ statuteDir: textDir, allowSample: true }),
  ).rejects.toThrow('kite.md is not the pinned text');
});

test('the cache is verified too', async () => {
  const { choose } = await setUp();
  const { path } = (await choose()).sources[0]!.files[0]!;
  editFile(path, text => text.slice(0, 100));
  await expect(choose()).rejects.toThrow(`${path} is not the pinned text`);
});

describe("a folder without the earlier laws' files", () => {
  async function setUpWithout(respond: Responder) {
    const { choose, textDir, ...rest } = await setUp(respond);
    rmSync(join(textDir, 'candle.md'));
    const chooseFolder = (requireEarlierText = false) =>
      choose({ statuteDir: textDir, requireEarlierText });
    return { ...rest, chooseFolder };
  }

  test('is completed by download', async () => {
    const { chooseFolder, requests } = await setUpWithout(deliver);
    expect((await chooseFolder()).earlierSources).toHaveLength(1);
    expect(requests).toEqual(['/candle.md']);
  });

  test.each<[string, Responder]>([
    ['No address delivered candle.md', notFound],
    ['candle.md is not the pinned text', response => response.end('登录页')],
  ])('builds unless they are required: %s', async (reason, respond) => {
    const { chooseFolder, logged } = await setUpWithout(respond);
    expect(await chooseFolder()).toMatchObject({
      isSample: false,
      earlierLaws: [{ id: 'sample-candle-1995' }],
      earlierSources: [],
    });
    expect(logged.at(-1)).toContain(reason);
    expect(logged.at(-1)).toContain('not the old wording');
    await expect(chooseFolder(true)).rejects.toThrow(reason);
  });
});

test("a changed character in the folder's earlier law is an error", async () => {
  const { choose, textDir } = await setUp();
  editFile(join(textDir, 'candle.md'), text => text.replace('火柴', '火石'));
  await expect(choose({ statuteDir: textDir })).rejects.toThrow(
    'candle.md is not the pinned text',
  );
});
