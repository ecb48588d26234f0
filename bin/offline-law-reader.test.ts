import { spawnSync } from 'node:child_process';

const run = (...args) =>
  spawnSync(process.execPath, ['bin/offline-law-reader.mjs', ...args], {
    encoding: 'utf8',
    timeout: 20_000,
  });

it('prints its help', () => {
  expect(run('--help')).toMatchObject({
    status: 0,
    stdout: expect.stringContaining('--port'),
  });
});

it.each(['', 'http', '80.5', '-1', '65536', '0x50', '1e3'])(
  'names the bad port %p',
  port => {
    expect(run(`--port=${port}`)).toMatchObject({
      status: 1,
      stderr: expect.stringContaining(`"${port}" is not a port`),
    });
  },
);

it.each(['--port', '--prot', '8080'])('answers %s with its usage', argument => {
  const { status, stderr } = run(argument);
  expect(status).toBe(1);
  expect(stderr).toContain(argument);
  expect(stderr).toContain('Usage:');
});
