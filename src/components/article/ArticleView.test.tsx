import { fireEvent, render, screen } from '@testing-library/react-native';
import { AccessibilityInfo, View } from 'react-native';
import type { ReactTestInstance } from 'react-test-renderer';
import { library } from '../../../testing/statutes';
import { findHighlights } from '../../utils/text/highlight';
import { linksOf } from '../../utils/statute/marks';
import { Sheet } from '../Sheet';
import { ArticleView } from './ArticleView';

const textOf = (node: ReactTestInstance | string): string =>
  typeof node === 'string' ? node : node.children.map(textOf).join('');

test('every article is drawn whole, and each of its links resolves', () => {
  for (const article of library.articles) {
    const followed = [];
    render(
      <ArticleView
        label={article.label}
        text={article.text}
        marks={[
          ...linksOf(article),
          ...findHighlights(article.text, ['本法第', '的']),
        ]}
        onLink={link => followed.push(link)}
      />,
      { wrapper: View },
    );
    expect(screen.getAllByTestId('part').map(textOf).join('\n')).toBe(
      article.text,
    );

    const expected = linksOf(article).sort((a, b) => a.start - b.start);
    const links = screen.queryAllByRole('link');
    links.forEach(link => fireEvent.press(link));
    expect(followed).toEqual(expected);
    expect(links.map(textOf)).toEqual(
      expected.map(({ start, end }) => article.text.slice(start, end)),
    );
    for (const reference of article.references ?? []) {
      const found =
        'targets' in reference
          ? reference.targets.map(target => library.article(target.articleId))
          : [library.node(reference.nodeId)];
      expect(found).not.toContain(undefined);
    }
    screen.unmount();
  }
});

test('additions and removals show without colour, and are spoken', () => {
  render(
    <ArticleView
      label="第一条"
      text="按照甲乙办理"
      marks={[
        { kind: 'removed', start: 2, end: 3 },
        { kind: 'added', start: 3, end: 4 },
      ]}
    />,
    { wrapper: View },
  );
  expect(screen.getByText('甲')).toHaveStyle({
    textDecorationLine: 'line-through',
  });
  expect(screen.getByText('乙')).toHaveStyle({
    textDecorationLine: 'underline',
  });
  expect(screen.getByTestId('part')).toHaveAccessibleName(
    '按照（删去：甲，删去结束）（新增：乙，新增结束）办理',
  );
});

test("a closed sheet sends the screen reader back to its link's line", () => {
  const page = (isOpen: boolean) => (
    <View>
      <ArticleView
        label="第一条"
        text={'甲。\n见本章。'}
        marks={[{ kind: 'reference', start: 4, end: 6, nodeId: 'n' }]}
        onLink={() => {}}
      />
      {isOpen && <Sheet title="预览">{null}</Sheet>}
    </View>
  );
  render(page(false));
  fireEvent.press(screen.getByRole('link'));
  screen.rerender(page(true));
  screen.rerender(page(false));
  const [line, event] = jest.mocked(AccessibilityInfo.sendAccessibilityEvent)
    .mock.lastCall;
  expect(event).toBe('focus');
  expect(line === screen.getByText('见本章。').parent.instance).toBe(true);
});
