import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { ArticleText } from '../../components/article/ArticleText';
import { EarlierFrame } from '../../components/earlier/EarlierFrame';
import { Legend } from '../../components/earlier/Legend';
import { BackHeader, SectionHeader } from '../../components/Headers';
import { Notice } from '../../components/Notice';
import { useKeptPlace } from '../../components/reader/useKeptPlace';
import { Spinner } from '../../components/Spinner';
import { GUTTER } from '../../components/theme/tokens';
import { useLibrary, useTextSize } from '../../store';
import { useComparison } from '../../store/earlierLaws';
import { earlierArticleOf } from '../../utils/statute/earlierLaws';
import type { EarlierArticle } from '../../utils/statute/earlierLaws';
import { earlierWords } from '../../utils/wording/screens/earlier';
import { ui } from '../../utils/wording/ui';
import type { ScreenProps } from '../navigation/routes';
import { useOpen } from '../navigation/useOpen';
import { NotFoundScreen } from '../NotFoundScreen';
import { Successor } from './Successor';
import { useSuccessionWords } from './useSuccessionWords';

export function ComparisonScreen({
  route: { params },
}: ScreenProps<'Comparison'>): ReactElement {
  const { earlierLaws } = useLibrary().meta;
  const earlier = earlierArticleOf(earlierLaws, params.earlierId);
  if (!earlier) return <NotFoundScreen />;
  return <ComparisonPage earlier={earlier} firstId={params.articleId} />;
}

interface ComparisonPageProps {
  earlier: EarlierArticle;
  firstId?: string;
}

function ComparisonPage({
  earlier,
  firstId,
}: ComparisonPageProps): ReactElement {
  const open = useOpen();
  const textSize = useTextSize();
  const { scrollProps } = useKeptPlace(textSize);
  const words = useSuccessionWords(earlier.law);
  const { status, retry, successors, comparison } = useComparison(
    earlier,
    firstId,
  );
  const texts = comparison ? [comparison.earlier, ...comparison.today] : [];
  return (
    <>
      <BackHeader title={earlierWords.title} onBack={open.back} />
      <ScrollView testID="comparison" tabIndex={0} {...scrollProps}>
        <EarlierFrame
          title={words.article(earlier.number)}
          status={words.status}
          replacement={words.replacement}
        >
          {comparison ? (
            <ArticleText {...comparison.earlier} textSize={textSize} />
          ) : status === 'ready' ? (
            <Notice message={earlierWords.notBundled} />
          ) : status === 'failed' ? (
            <Notice
              message={earlierWords.failed}
              action={{ title: ui.retry, onPress: retry }}
            />
          ) : (
            <Spinner label={earlierWords.loading} />
          )}
        </EarlierFrame>
        <SectionHeader title={words.inForce}>
          {texts.some(({ marks }) => marks.length > 0) && <Legend />}
        </SectionHeader>
        {successors.map((article, index) => (
          <Successor
            key={article.id}
            article={article}
            compared={comparison?.today[index]}
          />
        ))}
        {successors.length === 0 && (
          <AppText style={styles.remark}>{words.noCounterpart}</AppText>
        )}
        <AppText variant="caption" tone="muted" style={styles.remark}>
          {earlierWords.caveat}
        </AppText>
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  remark: { paddingHorizontal: GUTTER, paddingBottom: 24 },
});
