import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Chip } from '../../components/Chip';
import { ChipGroup } from '../../components/reader/ChipGroup';
import { useLibrary } from '../../store';
import { useOrigin } from '../../store/earlierLaws';
import { spoken } from '../../utils/format';
import type { Article } from '../../utils/statute/entities';
import { earlierWords, formerly } from '../../utils/wording/screens/earlier';
import type { StackParams } from '../navigation/routes';

interface PredecessorsProps {
  article: Article;
  onCompare(pair: StackParams['Comparison']): void;
}

/** Under an article: the earlier articles that it came from, or that it is new. */
export function Predecessors({
  article,
  onCompare,
}: PredecessorsProps): ReactElement {
  const today = useLibrary().lawOf(article);
  const { predecessors, isNew } = useOrigin(article);
  if (isNew) {
    return (
      <AppText variant="caption" tone="muted" style={styles.note}>
        {earlierWords.isNew(today)}
      </AppText>
    );
  }
  return (
    <ChipGroup title={earlierWords.predecessors}>
      {predecessors.map((earlier, index) => {
        const title = formerly(earlier, today);
        return (
          <Chip
            // By position, so that a page turn reuses the views.
            key={index}
            title={title}
            label={spoken(title, earlierWords.compare)}
            onPress={() =>
              onCompare({ earlierId: earlier.id, articleId: article.id })
            }
          />
        );
      })}
    </ChipGroup>
  );
}

const styles = StyleSheet.create({ note: { paddingTop: 20 } });
