import type { ReactElement } from 'react';
import { AppText } from '../../components/AppText';
import { ArticleRow } from '../../components/rows/ArticleRow';
import { EntryRow } from '../../components/rows/EntryRow';
import { LawRow } from '../../components/rows/LawRow';
import { themedStyles } from '../../components/theme/Theme';
import { GUTTER } from '../../components/theme/tokens';
import { useLibrary } from '../../store';
import { articleRange } from '../../utils/text/format';
import { findHighlights } from '../../utils/text/highlight';
import { ui } from '../../utils/wording/ui';
import { EarlierCard } from '../comparison/EarlierCard';
import type { Open } from '../navigation/useOpen';
import type { Entry } from './resultRows';

/** Ends the search, and gives the ways on. */
export type Leave = () => Open;

interface ResultEntryProps {
  row: Entry;
  leave: Leave;
}

/** Snippets are cut here, so only for rows on screen. */
export function ResultEntry({
  row,
  leave,
}: ResultEntryProps): ReactElement | null {
  const styles = useStyles();
  const library = useLibrary();
  switch (row.kind) {
    case 'law':
      return (
        <LawRow
          law={row.law}
          onPress={() => leave().contents({ lawId: row.law.id })}
        />
      );
    case 'heading': {
      const { node, terms } = row;
      const above = library.pathTo(node.parentId).map(({ title }) => title);
      return (
        <EntryRow
          title={{ text: node.title, marks: findHighlights(node.title, terms) }}
          context={articleRange(node)}
          footnote={[library.lawOf(node).shortTitle, ...above].join(' › ')}
          onPress={() =>
            leave().contents({ lawId: node.lawId, nodeId: node.id })
          }
        />
      );
    }
    case 'direct': {
      const article = library.article(row.hit.articleId);
      if (!article) return null;
      const law = library.lawOf(article);
      return (
        <ArticleRow
          article={article}
          parts={row.hit.parts}
          footnote={row.warning}
          context={`${law.shortTitle} · ${law.versionLabel}`}
          onPress={() => leave().reader(row.hit)}
        />
      );
    }
    case 'earlier':
      return (
        <EarlierCard
          hit={row.hit}
          onOpen={({ id }) => leave().reader({ articleId: id })}
          onCompare={pair => leave().comparison(pair)}
        />
      );
    case 'shownAbove': {
      const { article } = row;
      return (
        <AppText variant="caption" tone="muted" style={styles.shownAbove}>
          {ui.search.shownAbove(library.nameOf(article))}
        </AppText>
      );
    }
    case 'article': {
      const { article, terms } = row;
      return (
        <ArticleRow
          article={article}
          terms={terms}
          context={library.lawOf(article).shortTitle}
          onPress={() => leave().reader({ articleId: article.id, terms })}
        />
      );
    }
  }
}

const useStyles = themedStyles(colors => ({
  shownAbove: {
    paddingHorizontal: GUTTER,
    paddingVertical: 6,
    borderTopWidth: 1,
    borderColor: colors.line,
  },
}));
