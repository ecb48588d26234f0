import type { Font } from 'fontkit';
import { join } from 'node:path';
import { earlierTexts, statutes } from '../../testing/statutes';

// fontkit is an ES module. Node's own require loads it at once; Jest would transpile it first.
const nodeRequire = process
  .getBuiltinModule('module')
  .createRequire(__filename);
const { openSync } = nodeRequire('fontkit');

const { laws, tocNodes, articles } = statutes;
const titles = [
  laws.map(law => [law.title, law.shortTitle, law.badge]),
  tocNodes.map(node => node.title),
  articles.map(article => article.label),
  '法库 搜索 收藏 最近阅读 免责声明 离线法条',
  Array.from({ length: 95 }, (_, index) => String.fromCharCode(32 + index)),
];
const body = [
  Object.values(earlierTexts).join().split('\n'),
  articles.map(article => article.text.split('\n')),
  laws.map(law => [law.summary, law.history]),
  '…“”·–—›',
];

describe.each(['ttf', 'woff2'])('%s', extension => {
  test.each([
    ['NotoSerifSC-Regular', [titles, body]],
    ['NotoSerifSC-Bold', titles],
  ])(
    '%s has that PostScript name and every character set in it',
    (name, texts) => {
      const font = openSync(
        join(__dirname, `../../src/db/generated/fonts/${name}.${extension}`),
      ) as Font;
      const missing = [...new Set(texts.join())].filter(
        char => !font.hasGlyphForCodePoint(char.codePointAt(0)!),
      );
      expect(font.postscriptName).toBe(name);
      expect(missing).toEqual([]);
      expect(font.hasGlyphForCodePoint('龘'.charCodeAt(0))).toBe(false);
    },
  );
});
