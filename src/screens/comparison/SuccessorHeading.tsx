import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { ArticleHeading } from '../../components/article/ArticleHeading';
import type { ComparedText } from '../../utils/statute/earlierLaws';
import type { Article } from '../../utils/statute/entities';
import { earlierWords } from '../../utils/wording/screens/earlier';
import { useOpen } from '../navigation/useOpen';
import { FavoriteStar } from '../reader/FavoriteStar';

interface SuccessorHeadingProps {
  article: Article;
  /** Missing while there is no old wording to compare it with. */
  compared: ComparedText | undefined;
}

/** Names one of today's articles, and says why its text has no marks. */
export function SuccessorHeading({
  article,
  compared,
}: SuccessorHeadingProps): ReactElement {
  const open = useOpen();
  return (
    <>
      <ArticleHeading
        label={article.label}
        caption={article.caption}
        accessory={<FavoriteStar article={article} named />}
        onLabel={() => open.reader({ articleId: article.id })}
      />
      {compared?.marks.length === 0 && (
        <AppText variant="caption" tone="muted" style={styles.note}>
          {compared.isRewritten
            ? earlierWords.rewritten
            : earlierWords.unchanged}
        </AppText>
      )}
    </>
  );
}

const styles = StyleSheet.create({ note: { paddingVertical: 6 } });
