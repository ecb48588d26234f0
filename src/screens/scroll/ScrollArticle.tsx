import { memo } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ArticleView } from '../../components/article/ArticleView';
import { ArticleFrame, Tick } from '../../components/scroll/ScrollRows';
import type { Field } from '../../store/findState';
import { spoken } from '../../utils/format';
import { findHighlights, findOccurrences } from '../../utils/highlight';
import type { Article } from '../../utils/statute/entities';
import { linksOf } from '../../utils/statute/marks';
import type { Link, Mark } from '../../utils/statute/marks';
import { scrollWords } from '../../utils/wording/screens/scroll';
import type { Open } from '../navigation/useOpen';
import { FavoriteStar } from '../reader/FavoriteStar';

interface ScrollArticleProps {
  article: Article;
  textSize: number;
  /** Absent unless the user is selecting. */
  isChosen?: boolean;
  /** What 查找 found here, and which occurrence it is at. */
  terms?: readonly string[];
  current?: { field: Field; nth: number; turn: number };
  onOpen: Open['reader'];
  onLink(link: Link): void;
  onToggle(article: Article): void;
  onCurrentLayout(y: number): void;
}

function foundMarks(
  text: string,
  terms: readonly string[],
  nth: number = -1,
): Mark[] {
  const marks = findHighlights(text, terms);
  const current = findOccurrences(text, terms)
    .flat()
    .sort((a, b) => a.start - b.start)[nth];
  return current ? [...marks, { ...current, kind: 'currentMatch' }] : marks;
}

export const ScrollArticle = memo(function ScrollArticle({
  article,
  textSize,
  isChosen,
  terms,
  current,
  onOpen,
  onLink,
  onToggle,
  onCurrentLayout,
}: ScrollArticleProps): ReactElement {
  const { id, label, caption, text } = article;
  const choice =
    isChosen === undefined
      ? undefined
      : { isChosen, onToggle: () => onToggle(article) };
  const words = { label, caption, text, textSize };
  const foundIn = (field: Field): Mark[] =>
    terms
      ? foundMarks(
          article[field],
          terms,
          current?.field === field ? current.nth : undefined,
        )
      : [];
  return (
    <ArticleFrame choice={choice}>
      {choice ? (
        <ArticleView
          {...words}
          selectable={false}
          leading={
            <Tick label={spoken(scrollWords.select.title, label)} {...choice} />
          }
        />
      ) : (
        <ArticleView
          // Only a new view reports its layout.
          key={current?.turn}
          {...words}
          labelMarks={foundIn('label')}
          captionMarks={foundIn('caption')}
          marks={[...linksOf(article), ...foundIn('text')]}
          accessory={
            <View style={styles.star}>
              <FavoriteStar article={article} named />
            </View>
          }
          onLabel={() => onOpen({ articleId: id })}
          onLink={onLink}
          onSoughtLayout={
            current?.field === 'text' ? onCurrentLayout : undefined
          }
        />
      )}
    </ArticleFrame>
  );
});

const styles = StyleSheet.create({ star: { marginRight: -12 } });
