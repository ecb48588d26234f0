import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { ArticleView } from '../../components/article/ArticleView';
import { GUTTER } from '../../components/theme/tokens';
import { useTextSize } from '../../store';
import type { ComparedText } from '../../utils/statute/earlierLaws';
import type { Article } from '../../utils/statute/entities';
import { earlierWords } from '../../utils/wording/screens/earlier';
import { useOpen } from '../navigation/useOpen';
import { FavoriteStar } from '../reader/FavoriteStar';

interface SuccessorProps {
  article: Article;
  /** Missing while there is no old wording to compare it with. */
  compared: ComparedText | undefined;
}

export function Successor({ article, compared }: SuccessorProps): ReactElement {
  const open = useOpen();
  const textSize = useTextSize();
  const { text } = compared ?? article;
  return (
    <View testID="successor" style={styles.article}>
      <ArticleView
        label={article.label}
        caption={article.caption}
        text={text}
        marks={compared?.marks}
        textSize={textSize}
        // A copy would lose the strokes, and pass repealed words off as today's.
        selectable={text === article.text}
        accessory={<FavoriteStar article={article} named />}
        onLabel={() => open.reader({ articleId: article.id })}
      >
        {compared?.marks.length === 0 && (
          <AppText variant="caption" tone="muted" style={styles.note}>
            {compared.isRewritten
              ? earlierWords.rewritten
              : earlierWords.unchanged}
          </AppText>
        )}
      </ArticleView>
    </View>
  );
}

const styles = StyleSheet.create({
  article: { paddingHorizontal: GUTTER, paddingBottom: 20 },
  note: { paddingVertical: 6 },
});
