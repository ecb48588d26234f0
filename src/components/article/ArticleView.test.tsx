import { fireEvent, render, screen } from '@testing-library/react-native';
import { View } from 'react-native';
import type { ReactTestInstance } from 'react-test-renderer';
import { library } from '../../../testing/statutes';
import { findHighlights } from '../../utils/highlight';
import { linksOf } from '../../utils/statute/marks';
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
      expect(new Set(found.map(target => target?.lawId))).toEqual(
        new Set([article.lawId]),
      );
    }
    screen.unmount();
  }
});
