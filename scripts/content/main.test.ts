import { execFile } from 'node:child_process';
import { readFileSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import {
  editFile,
  makeProject,
  notFound,
  serveSample,
} from '../../testing/contentFixtures';

const TSX = require.resolve('tsx/cli');
const MAIN = join(__dirname, 'main.ts');

jest.setTimeout(180_000);

async function setUp() {
  const project = makeProject((await serveSample(notFound)).address);
  const run = (flags: string[], env = {}) =>
    new Promise<{ code: unknown; stdout: string; stderr: string }>(resolve =>
      execFile(
        process.execPath,
        [TSX, MAIN, ...flags],
        {
          cwd: project.root,
          env: { ...process.env, CI: '', STATUTE_DIR: '', ...env },
        },
        (error, stdout, stderr) =>
          resolve({ code: error?.code ?? 0, stdout, stderr }),
      ),
    );
  const output = (name: string) =>
    JSON.parse(
      readFileSync(join(project.root, 'src/db/generated', name), 'utf8'),
    );
  return { ...project, run, output };
}

test('a sample left by an earlier run passes for neither a release nor CI, and yields to the text', async () => {
  const { run, output, textDir } = await setUp();
  expect(await run(['--allow-sample'])).toMatchObject({ code: 0, stdout: '' });
  expect(output('statutes.json').meta.isSample).toBe(true);

  const refusal = { code: 1, stderr: expect.stringContaining('STATUTE_DIR=') };
  expect(await run([])).toMatchObject(refusal);
  expect(await run(['--allow-sample'], { CI: 'true' })).toMatchObject(refusal);

  await run(['--allow-sample'], { STATUTE_DIR: textDir });
  expect(output('statutes.json').meta).toMatchObject({
    isSample: false,
    ...output('version.json'),
  });
});

test('overlapping runs agree, the next does nothing, and a change in content/ is built', async () => {
  const { run, output, textDir, contentDir } = await setUp();
  const build = () => run([], { STATUTE_DIR: textDir });
  expect(await Promise.all([build(), build()])).toMatchObject([
    { code: 0 },
    { code: 0 },
  ]);
  expect(await build()).toEqual({ code: 0, stdout: '', stderr: '' });

  editFile(join(contentDir, 'everyday-words.txt'), () => '风筝 | 纸鸢\n');
  expect((await build()).stderr).not.toContain('fonts');
  expect(JSON.stringify(output('search-index.json'))).toContain('风筝');
});

test("today's laws build to the same bytes without the earlier text, but not in CI", async () => {
  const { run, output, textDir } = await setUp();
  await run([], { STATUTE_DIR: textDir });
  const whole = output('statutes.json');
  expect(output('earlier-texts.json')['sample-candle-1995']).toHaveLength(5);

  rmSync(join(textDir, 'candle.md'));
  const stderr = expect.stringContaining('earlier laws is not available');
  expect(await run([], { STATUTE_DIR: textDir })).toMatchObject({
    code: 0,
    stderr,
  });
  expect(output('statutes.json')).toEqual(whole);
  expect(output('earlier-texts.json')).toEqual({});
  expect(await run([], { STATUTE_DIR: textDir, CI: 'true' })).toMatchObject({
    code: 1,
    stderr,
  });
});
