import { library } from '../../../testing/statutes';
import { visibleRows } from './contentsTree';
import { articleRange } from '../../utils/text/format';

describe.each(library.laws.map(law => [law.id, law] as const))(
  '%s',
  (lawId, law) => {
    const nodes = library.tocNodes.filter(node => node.lawId === lawId);
    const rowsUnder = (expanded: typeof nodes) =>
      visibleRows(library, nodes, new Set(expanded.map(node => node.id)));
    const rows = rowsUnder(nodes);

    test('lists every article once, in order, under its breadcrumb', () => {
      const above: string[] = [];
      const numbers: number[] = [];
      for (const row of rows) {
        above.length = row.depth;
        if (row.kind === 'node') {
          above.push(row.node.id);
          continue;
        }
        const { number, tocNodeId } = row.article;
        const path = library.pathTo(tocNodeId);
        expect(path.map(node => node.id)).toEqual(above);
        expect(
          path.every(
            node =>
              node.firstArticleNo <= number && number <= node.lastArticleNo,
          ),
        ).toBe(true);
        numbers.push(number);
      }
      expect(numbers).toEqual(
        Array.from({ length: law.articleCount }, (_, index) => index + 1),
      );
    });

    test('shows a row only when all its ancestors are expanded', () => {
      const roots = rows.filter(row => row.depth === 0);
      expect(rowsUnder(nodes.filter(node => node.parentId))).toEqual(roots);
    });
  },
);

test('a range of one article has no dash', () => {
  const node = library.tocNodes[0];
  expect(articleRange({ ...node, firstArticleNo: 5, lastArticleNo: 5 })).toBe(
    '第5条',
  );
  expect(articleRange({ ...node, firstArticleNo: 1, lastArticleNo: 11 })).toBe(
    '第1–11条',
  );
});
