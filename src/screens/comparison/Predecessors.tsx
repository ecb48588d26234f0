import { useState } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { QuietRow } from '../../components/reader/QuietRow';
import { Sheet } from '../../components/Sheet';
import { SheetRow } from '../../components/SheetControls';
import { useLibrary } from '../../store';
import { useOrigin } from '../../store/earlierLaws';
import { spoken } from '../../utils/text/format';
import type { EarlierArticle } from '../../utils/statute/earlierLaws';
import type { Article } from '../../utils/statute/entities';
import { earlierWords, formerly } from '../../utils/wording/screens/earlier';
import type { StackParams } from '../navigation/routes';

interface PredecessorsProps {
  article: Article;
  onCompare(pair: StackParams['Comparison']): void;
}

/** One line under an article: the earlier articles that it came from, or that it is new. */
export function Predecessors({
  article,
  onCompare,
}: PredecessorsProps): ReactElement | null {
  const today = useLibrary().lawOf(article);
  const { predecessors, isNew } = useOrigin(article);
  const [isChoosing, setChoosing] = useState(false);
  const [first] = predecessors;
  if (isNew) {
    return (
      <AppText variant="caption" tone="muted" style={styles.note}>
        {earlierWords.isNew(today)}
      </AppText>
    );
  }
  if (!first) return null;

  const compare = ({ id }: EarlierArticle): void =>
    onCompare({ earlierId: id, articleId: article.id });
  const hasSeveral = predecessors.length > 1;
  const title = hasSeveral
    ? earlierWords.andOthers(formerly(first, today), predecessors.length)
    : formerly(first, today);
  return (
    <>
      <QuietRow
        title={title}
        note={earlierWords.compareBriefly}
        label={spoken(title, earlierWords.compare)}
        onPress={() => (hasSeveral ? setChoosing(true) : compare(first))}
      />
      {isChoosing && (
        <Sheet
          title={earlierWords.predecessors}
          onClose={() => setChoosing(false)}
        >
          {predecessors.map(earlier => (
            <SheetRow
              key={earlier.id}
              title={formerly(earlier, today)}
              spokenNote={earlierWords.compare}
              onPress={() => compare(earlier)}
            />
          ))}
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({ note: { paddingVertical: 14 } });
