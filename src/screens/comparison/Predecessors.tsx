import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Chip } from '../../components/Chip';
import { useLibrary } from '../../store';
import { usePredecessors } from '../../store/earlierLaws';
import { spoken } from '../../utils/format';
import type { Article } from '../../utils/statute/entities';
import {
  earlierWords,
  successionWords,
} from '../../utils/wording/screens/earlier';
import type { StackParams } from '../navigation/routes';

interface PredecessorsProps {
  article: Article;
  onCompare(pair: StackParams['Comparison']): void;
}

/** Under an article: the earlier articles that it came from. */
export function Predecessors({
  article,
  onCompare,
}: PredecessorsProps): ReactElement | null {
  const today = useLibrary().lawOf(article);
  const predecessors = usePredecessors(article);
  if (predecessors.length === 0) return null;
  return (
    <View style={styles.section}>
      <AppText variant="caption" tone="muted" headingLevel={2}>
        {earlierWords.predecessors}
      </AppText>
      <View style={styles.chips}>
        {predecessors.map(({ id, law, number }) => {
          const title = successionWords(law, today).formerly(number);
          return (
            <Chip
              key={id}
              title={title}
              label={spoken(title, earlierWords.compare)}
              onPress={() =>
                onCompare({ earlierId: id, articleId: article.id })
              }
            />
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { paddingTop: 20 },
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 8 },
});
