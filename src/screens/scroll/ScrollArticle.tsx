import { memo } from 'react';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ArticleView } from '../../components/article/ArticleView';
import { ArticleFrame, Tick } from '../../components/scroll/ScrollRows';
import { useMeasure } from '../../components/theme/textSize';
import { useTheme } from '../../components/theme/Theme';
import type { Field, Match } from '../../store/findState';
import { spoken } from '../../utils/text/format';
import { spansInText } from '../../utils/text/highlight';
import type { Article } from '../../utils/statute/entities';
import { citedMarks, linksOf } from '../../utils/statute/marks';
import type { Link, Mark } from '../../utils/statute/marks';
import { scrollWords } from '../../utils/wording/screens/scroll';
import type { Open } from '../navigation/useOpen';
import { FavoriteStar } from '../reader/FavoriteStar';

interface ScrollArticleProps {
  article: Article;
  /** The paragraphs and items that are cited or picked. */
  parts?: readonly number[];
  /** Absent unless the user is selecting. */
  isChosen?: boolean;
  /** What 查找 found here, and the one that it is at. */
  matches?: readonly Match[];
  current?: Match;
  onOpen: Open['reader'];
  onLink(link: Link): void;
  onToggle(article: Article, part?: number): void;
}

function foundMarks(text: string, matches: Match[], current?: Match): Mark[] {
  if (matches.length === 0) return [];
  const spans = spansInText(text, matches);
  const marks = spans.map((span): Mark => ({ ...span, kind: 'match' }));
  const span = current && spans[matches.indexOf(current)];
  return span ? [...marks, { ...span, kind: 'currentMatch' }] : marks;
}

export const ScrollArticle = memo(function ScrollArticle({
  article,
  parts = [],
  isChosen,
  matches = [],
  current,
  onOpen,
  onLink,
  onToggle,
}: ScrollArticleProps): ReactElement {
  const { id, label, caption, text } = article;
  // Stars keep to the pane's edge at any measure, where no toast's button lands.
  const slack = (useTheme().columnWidth - useMeasure().width) / 2;
  const isSelecting = isChosen !== undefined;
  const toggle = (): void => onToggle(article);
  const foundIn = (field: Field): Mark[] =>
    foundMarks(
      article[field],
      matches.filter(match => match.field === field),
      current,
    );
  const words = {
    label,
    labelMarks: foundIn('label'),
    caption,
    captionMarks: foundIn('caption'),
    text,
    marks: [
      ...linksOf(article),
      ...citedMarks(text, parts),
      ...foundIn('text'),
    ],
  };
  return (
    <ArticleFrame onPress={isSelecting ? toggle : undefined}>
      {isSelecting ? (
        <ArticleView
          {...words}
          onPick={part => onToggle(article, part)}
          leading={
            <Tick
              label={spoken(scrollWords.select.title, label)}
              isChosen={isChosen}
              onToggle={toggle}
            />
          }
        />
      ) : (
        <ArticleView
          {...words}
          accessory={
            <View style={{ marginRight: -12 - slack }}>
              <FavoriteStar article={article} named />
            </View>
          }
          onLabel={() => onOpen({ articleId: id })}
          onLink={onLink}
        />
      )}
    </ArticleFrame>
  );
});
