import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { ArticleText } from '../../components/article/ArticleText';
import { EarlierFrame } from '../../components/earlier/EarlierFrame';
import { Legend } from '../../components/earlier/Legend';
import { SectionHeader } from '../../components/Headers';
import { Notice } from '../../components/Notice';
import { PlacedFrom } from '../../components/place/PlacedFrom';
import { Spinner } from '../../components/Spinner';
import { GUTTER } from '../../components/theme/tokens';
import type { ComparisonState } from '../../store/earlierLaws';
import type { EarlierArticle } from '../../utils/statute/earlierLaws';
import { earlierWords } from '../../utils/wording/screens/earlier';
import { ui } from '../../utils/wording/ui';
import { startOf } from './places';
import { SuccessorHeading } from './SuccessorHeading';
import { useSuccessionWords } from './useSuccessionWords';

/** The old wording, and below it today's articles with both kinds of change marked in them. */
export function Stacked({
  earlier,
  status,
  retry,
  successors,
  comparison,
}: ComparisonState & { earlier: EarlierArticle }): ReactElement {
  const words = useSuccessionWords(earlier.law);
  const texts = comparison ? [comparison.earlier, ...comparison.today] : [];
  return (
    <>
      <EarlierFrame
        title={words.article(earlier.number)}
        status={words.status}
        replacement={words.replacement}
      >
        {comparison ? (
          <ArticleText {...comparison.earlier} />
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
      {successors.map((article, index) => {
        const compared = comparison?.today[index];
        const { text } = compared ?? article;
        return (
          <View key={article.id} testID="successor" style={styles.block}>
            <SuccessorHeading article={article} compared={compared} />
            <PlacedFrom start={startOf(comparison, index)}>
              <ArticleText
                text={text}
                marks={compared?.marks}
                // A copy would lose the strokes, and pass repealed words off as today's.
                selectable={text === article.text}
              />
            </PlacedFrom>
          </View>
        );
      })}
      {successors.length === 0 && (
        <AppText style={styles.block}>{words.noCounterpart}</AppText>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  block: { paddingHorizontal: GUTTER, paddingBottom: 20 },
});
