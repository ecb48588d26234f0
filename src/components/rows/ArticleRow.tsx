import type { ReactElement } from 'react';
import { excerpt } from '../../utils/text/format';
import { findHighlights } from '../../utils/text/highlight';
import { makeSnippet } from '../../utils/text/snippet';
import { splitParts } from '../../utils/statute/articleParts';
import type { Article } from '../../utils/statute/entities';
import { EntryRow, useLineLength } from './EntryRow';
import type { EntryRowProps } from './EntryRow';

/** Fewer say nothing, so at large sizes a line of the snippet wraps. */
const FEWEST_PER_LINE = 12;

interface ArticleRowProps extends Omit<EntryRowProps, 'title' | 'snippet'> {
  article: Article;
  /** How many lines the snippet fills. */
  lines?: number;
  /** The snippet shows and marks these search terms. */
  terms?: readonly string[];
  /** The snippet starts at the first of these paragraphs and items. */
  parts?: readonly number[];
}

export function ArticleRow({
  article,
  lines = 2,
  terms,
  parts,
  ...row
}: ArticleRowProps): ReactElement {
  const perLine = Math.max(FEWEST_PER_LINE, useLineLength(row));
  // Each line leaves room for an ellipsis, or for a character that punctuation pulls down.
  const length = lines * (perLine - 1);
  const { caption } = article;
  const cited = parts && splitParts(article.text)[parts[0] ?? 0];
  const text = article.text.slice(cited?.start);
  return (
    <EntryRow
      articleId={article.id}
      label={article.label}
      {...row}
      title={
        terms
          ? { text: caption, marks: findHighlights(caption, terms) }
          : caption
      }
      snippet={
        terms ? makeSnippet(text, terms, length - 1) : excerpt(text, length)
      }
    />
  );
}
