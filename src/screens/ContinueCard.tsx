import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ArticleRow } from '../components/rows/ArticleRow';
import { Card } from '../components/Card';
import { CARD_INSET } from '../components/theme/tokens';
import { useLibrary } from '../store';
import { useResumptions } from './useResumptions';

/** The ways to read on, in one law or in any. */
export function ContinueCard({
  lawId,
}: {
  lawId?: string;
}): ReactElement | null {
  const library = useLibrary();
  const resumptions = useResumptions(lawId);
  if (resumptions.length === 0) return null;
  return (
    <Card>
      <View style={styles.rows}>
        {resumptions.map(({ title, article, resume }) => (
          <ArticleRow
            key={title}
            article={article}
            overline={title}
            label={`${library.lawOf(article).shortTitle} · ${article.label}`}
            inset={CARD_INSET}
            onPress={resume}
          />
        ))}
      </View>
    </Card>
  );
}

// The card's border stands in for the first row's.
const styles = StyleSheet.create({ rows: { marginTop: -1 } });
