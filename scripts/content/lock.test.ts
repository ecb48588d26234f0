import { join } from 'node:path';
import {
  CONTENT_DIR,
  editFile,
  makeProject,
} from '../../testing/contentFixtures';
import { readLock } from './lock';

function readEdited(edit: (text: string) => string) {
  const { contentDir } = makeProject('http://127.0.0.1/');
  const path = join(contentDir, 'laws.lock.json');
  editFile(path, edit);
  return readLock(path);
}

test("the project's lock file is valid", () => {
  const { laws } = readLock(join(CONTENT_DIR, 'laws.lock.json'));
  expect(laws[0]).toMatchObject({ id: 'civil-code', repealingArticleNo: 1260 });
});

test('a byte-order mark changes nothing', () => {
  expect(readEdited(text => `\uFEFF${text}`)).toEqual(readEdited(text => text));
});

test.each([
  ['"2000-06-01"', '"2000-06-31"', 'laws[0].adoptedOn'],
  ['"aliases"', '"alias"', 'Unrecognized key: "alias"'],
  ['"badge":"灯"', '"badge":"星灯"', 'laws[0].badge'],
  ['"kite.md"', '"../kite.md"', 'laws[1].files[0].path'],
  ['"sha256":"', '"sha256":"0', 'laws[0].files[0].sha256'],
  ['"repealingArticleNo":10', '"repealingArticleNo":11', 'no such article'],
  ['"sample-kite"', '"sample-lantern"', 'Two laws have the id sample-lantern'],
  ['"order":2', '"order":1', 'Two laws have the order 1'],
  ['"Kite Law"', '"LANTERN CODE"', 'Two laws have the name lantern code'],
  ['"order":2', '"order":2,', 'SyntaxError'],
])('%s written as %s is refused', (right, wrong, problem) => {
  const read = () => readEdited(text => text.replace(right, wrong));
  expect(read).toThrow('laws.lock.json is not valid');
  expect(read).toThrow(problem);
});
