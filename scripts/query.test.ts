/** @jest-environment node */
import { spawnSync } from 'node:child_process';
import { describeRealText, library } from '../testing/statutes';

function query(lines) {
  const { stdout, stderr, status } = spawnSync(
    process.execPath,
    ['--import', 'tsx', 'scripts/query.ts'],
    { input: lines.join('\r\n'), encoding: 'utf8' },
  );
  const answers = stdout
    .trim()
    .split('\n')
    .map(line => JSON.parse(line));
  return { answers, stderr, status };
}

test('a bad line gets an error in its place, and the others their answers', () => {
  const { answers, stderr, status } = query([
    '试用期',
    '{"query": 5}',
    '',
    '{"query": "甲", "law": "none"}',
    '{"article": "none-1"}',
    '{"query": "1"}',
  ]);
  expect(answers.map(answer => answer.error)).toEqual([
    expect.stringMatching(/^line 1: expected/),
    expect.stringMatching(/^line 2: expected/),
    expect.stringMatching(/^line 4: no law has the id "none"; choose from /),
    'line 5: no article has the id "none-1"',
    undefined,
  ]);
  expect(answers[4].direct).toHaveLength(library.laws.length);
  expect(stderr).toContain('line 5: ');
  expect(status).toBe(1);
});

describeRealText('npm run query', () => {
  test('answers both kinds of request', () => {
    const { answers, status } = query([
      '\ufeff{"query": "消法55", "law": null}',
      '{"article": "labor-contract-39"}',
    ]);
    expect(answers).toMatchObject([
      {
        elsewhere: [],
        direct: ['consumer-rights-55'],
        successors: [],
        best: [],
        laws: [],
        contents: [],
        articles: [],
        related: [],
        more: [],
        nearTopics: [],
        notices: [],
      },
      {
        cites: ['labor-contract-26'],
        citedBy: expect.arrayContaining(['labor-contract-21']),
      },
    ]);
    expect(status).toBe(0);
  });
});
