import { memo } from 'react';
import type { ReactElement } from 'react';
import { EntryRow } from '../../components/rows/EntryRow';
import { LawRow } from '../../components/rows/LawRow';
import { useLibrary } from '../../store';
import { splitParts } from '../../utils/statute/articleParts';
import { articleRange, excerpt } from '../../utils/format';
import { findHighlights, makeSnippet, toSegments } from '../../utils/highlight';
import { ui } from '../../utils/wording/ui';
import type { StackRoute } from '../navigation/addresses';
import type { ResultRow } from './resultRows';

interface ResultEntryProps {
  row: Extract<ResultRow, { kind: 'direct' | 'law' | 'heading' | 'article' }>;
  onOpen(route: StackRoute): void;
}

/** A result that can be opened. Snippets are cut here, so only for rows on screen. */
export const ResultEntry = memo(function ResultEntry({
  row,
  onOpen,
}: ResultEntryProps): ReactElement | null {
  const library = useLibrary();
  switch (row.kind) {
    case 'law':
      return (
        <LawRow
          law={row.law}
          onPress={() =>
            onOpen({ name: 'Contents', params: { lawId: row.law.id } })
          }
        />
      );
    case 'heading': {
      const { node, terms } = row;
      const above = library.pathTo(node.parentId).map(({ title }) => title);
      return (
        <EntryRow
          title={toSegments(node.title, findHighlights(node.title, terms))}
          context={articleRange(node)}
          footnote={[library.lawOf(node).shortTitle, ...above].join(' › ')}
          onPress={() =>
            onOpen({
              name: 'Contents',
              params: { lawId: node.lawId, nodeId: node.id },
            })
          }
        />
      );
    }
    case 'direct': {
      const article = library.article(row.hit.articleId);
      if (!article) return null;
      const law = library.lawOf(article);
      const cited = splitParts(article.text)[row.hit.parts[0] ?? 0];
      return (
        <EntryRow
          title={article.label}
          context={`${law.shortTitle} · ${law.versionLabel}`}
          snippet={excerpt(article.text.slice(cited?.start))}
          onPress={() => onOpen({ name: 'Reader', params: row.hit })}
        />
      );
    }
    case 'article': {
      const { article, terms, via } = row;
      const chapter = library
        .pathTo(article.tocNodeId)
        .filter(node => node.level !== 'section')
        .slice(-1);
      return (
        <EntryRow
          title={article.label}
          context={[
            library.lawOf(article).shortTitle,
            ...chapter.map(node => node.name),
          ].join(' · ')}
          snippet={makeSnippet(article.text, terms)}
          footnote={via && ui.search.via(via)}
          onPress={() =>
            onOpen({ name: 'Reader', params: { articleId: article.id, terms } })
          }
        />
      );
    }
  }
});
