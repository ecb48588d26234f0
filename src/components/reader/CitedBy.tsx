import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spoken } from '../../utils/format';
import type { Article } from '../../utils/statute/entities';
import { ui } from '../../utils/wording/ui';
import { AppText } from '../AppText';
import { Chip } from '../Chip';

interface CitedByProps {
  articles: readonly Article[];
  onPress(article: Article): void;
}

export function CitedBy({ articles, onPress }: CitedByProps): ReactElement | null {
  if (articles.length === 0) return null;
  return (
    <>
      <AppText variant="caption" tone="muted" headingLevel={2} style={styles.heading}>
        {ui.reader.citedBy}
      </AppText>
      <View style={styles.chips}>
        {articles.map(article => (
          <Chip
            key={article.id}
            title={`${article.label} ${article.caption}`}
            label={spoken(article.label, article.caption, ui.reader.citesThis)}
            onPress={() => onPress(article)}
          />
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  heading: { paddingTop: 20 },
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 8 },
});
