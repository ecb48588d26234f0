import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { CONTENT_DIR } from '../../testing/contentFixtures';
import { statutes } from '../../testing/statutes';
import {
  checkConfirmedTexts,
  confirmationOf,
  CONFIRMED_FILE,
} from './confirmedTexts';

const { articles, meta } = statutes;
const dir = join(CONTENT_DIR, meta.isSample ? 'sample' : '');

test(`every article has its line in ${CONFIRMED_FILE}`, () => {
  const lines = new Set(
    readFileSync(join(dir, CONFIRMED_FILE), 'utf8').split(/\r?\n/),
  );
  const missing = articles.map(confirmationOf).filter(line => !lines.has(line));
  expect(missing.join('\n')).toBe('');
});

test('a changed or renumbered text stops the build, which gives the lines that confirm it', () => {
  const [first, second, third] = articles;
  const changed = [
    { ...first, text: `${first.text}但另有约定的除外。` },
    { ...second, text: third.text },
  ];
  expect(() => checkConfirmedTexts([third, ...changed], dir)).toThrow(
    `with:\n${changed.map(confirmationOf).join('\n')}`,
  );
});

test('a new article does not stop it', () => {
  const added = { id: 'new-law-1', text: '虚构条文。' };
  expect(() => checkConfirmedTexts([...articles, added], dir)).not.toThrow();
});
