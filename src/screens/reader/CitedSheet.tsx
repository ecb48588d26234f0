import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { ArticleText } from '../../components/article/ArticleText';
import { citedMarks } from '../../utils/statute/marks';
import { Sheet } from '../../components/Sheet';
import { GUTTER } from '../../components/theme/tokens';
import { useSought } from '../../components/reader/useSought';
import { useLibrary } from '../../store';
import type { ArticleTarget } from '../../utils/statute/entities';
import { ui } from '../../utils/wording/ui';

interface CitedSheetProps {
  targets: ArticleTarget[];
  onOpen(target: ArticleTarget): void;
  onClose(): void;
}

/** The text of the articles that a link cites, shown without leaving the page. */
export function CitedSheet({
  targets,
  onOpen,
  onClose,
}: CitedSheetProps): ReactElement {
  const library = useLibrary();
  const { scrollProps, onSoughtLayout } = useSought(targets);
  return (
    <Sheet
      title={ui.reader.citedText}
      onClose={onClose}
      scrollProps={scrollProps}
    >
      {targets.map((target, index) => {
        const article = library.article(target.articleId);
        return (
          article && (
            <View key={article.id} style={styles.article}>
              <View style={styles.heading}>
                <AppText variant="strong" style={styles.label}>
                  {article.label}
                </AppText>
                <Button
                  look="soft"
                  variant="small"
                  title={ui.reader.open}
                  label={ui.reader.open + article.label}
                  onPress={() => onOpen(target)}
                />
              </View>
              <ArticleText
                text={article.text}
                marks={citedMarks(article.text, target.parts)}
                onSoughtLayout={index === 0 ? onSoughtLayout : undefined}
              />
            </View>
          )
        );
      })}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  article: { paddingHorizontal: GUTTER, paddingBottom: 12 },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingBottom: 4,
  },
  label: { flexShrink: 1 },
});
