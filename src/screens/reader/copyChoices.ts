import { pinpointLabel, splitParts } from '../../utils/statute/articleParts';
import type { Article, Law } from '../../utils/statute/entities';
import { citationOf } from '../../utils/statute/citation';
import { ui } from '../../utils/wording/ui';

export interface CopyChoice {
  title: string;
  preview: string;
  text: string;
}

/** The whole article, its citation, then each paragraph (with its items) and each item. */
export function copyChoices(law: Law, article: Article): CopyChoice[] {
  const citation = citationOf(law, article);
  const parts = splitParts(article.text);
  const partChoices = parts.flatMap(part => {
    const pinpoint = pinpointLabel(part, parts);
    // An article's only paragraph is the whole article.
    if (pinpoint === '') return [];
    const body = (
      part.item === null
        ? parts.filter(other => other.paragraph === part.paragraph)
        : [part]
    )
      .map(({ start, end }) => article.text.slice(start, end))
      .join('\n');
    return {
      title: ui.reader.copyPart(pinpoint),
      preview: body,
      text: `${citation}${pinpoint}\n${body}`,
    };
  });
  return [
    {
      title: ui.reader.copyArticle,
      preview: article.text,
      text: `${citation}\n${article.text}`,
    },
    { title: ui.reader.copyCitation, preview: citation, text: citation },
    ...partChoices,
  ];
}
