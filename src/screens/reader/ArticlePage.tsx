import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Chip } from '../../components/Chip';
import { Notice } from '../../components/Notice';
import { ArticleView } from '../../components/article/ArticleView';
import { citedMarks, linksOf } from '../../utils/statute/marks';
import type { Link } from '../../utils/statute/marks';
import { Breadcrumb } from '../../components/reader/Breadcrumb';
import type { Crumb } from '../../components/reader/Breadcrumb';
import { useSought } from '../../components/reader/useSought';
import { useLibrary } from '../../store';
import type { Article, ArticleTarget } from '../../utils/statute/entities';
import { spoken } from '../../utils/format';
import { findHighlights } from '../../utils/highlight';
import { ui } from '../../utils/wording/ui';
import type { StackParams } from '../navigation/routes';

interface ArticlePageProps extends Omit<StackParams['Reader'], 'articleId'> {
  article: Article;
  crumbs: Crumb[];
  onCrumb(nodeId?: string): void;
  onReference(link: Link): void;
  onCiting(targets: ArticleTarget[]): void;
}

export function ArticlePage({
  article,
  crumbs,
  terms,
  parts,
  notice,
  onCrumb,
  onReference,
  onCiting,
}: ArticlePageProps): ReactElement {
  const citing = useLibrary().citedBy(article);
  const marks = [
    ...linksOf(article),
    ...(parts ? citedMarks(article.text, parts) : []),
    ...(terms ? findHighlights(article.text, terms) : []),
  ];
  const { scrollProps, onSoughtLayout } = useSought(article);
  return (
    <ScrollView
      testID="article"
      contentContainerStyle={styles.content}
      {...scrollProps}
    >
      <Breadcrumb crumbs={crumbs} onPress={onCrumb} />
      <ArticleView
        look="page"
        label={article.label}
        caption={article.caption}
        text={article.text}
        marks={marks}
        onLink={onReference}
        onSoughtLayout={onSoughtLayout}
      >
        {notice !== undefined && <Notice message={notice} />}
      </ArticleView>
      {citing.length > 0 && (
        <View style={styles.citedBy}>
          <AppText variant="caption" tone="muted" headingLevel={2}>
            {ui.reader.citedBy}
          </AppText>
          <View style={styles.chips}>
            {citing.map(({ id, label }) => (
              <Chip
                key={id}
                title={label}
                label={spoken(label, ui.reader.citesThis)}
                onPress={() => onCiting([{ articleId: id, parts: [] }])}
              />
            ))}
          </View>
        </View>
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: 20, paddingBottom: 24 },
  label: { paddingBottom: 4 },
  citedBy: { paddingTop: 20 },
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 8 },
});
