import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { ArticleText } from '../../components/article/ArticleText';
import { Columns } from '../../components/earlier/Columns';
import { EarlierHeading } from '../../components/earlier/EarlierFrame';
import { Legend } from '../../components/earlier/Legend';
import { PlacedFrom } from '../../components/place/PlacedFrom';
import { GUTTER } from '../../components/theme/tokens';
import type {
  Comparison,
  EarlierArticle,
} from '../../utils/statute/earlierLaws';
import type { Article } from '../../utils/statute/entities';
import type { MarkedText } from '../../utils/statute/marks';
import { startOf } from './places';
import { SuccessorHeading } from './SuccessorHeading';
import { useSuccessionWords } from './useSuccessionWords';

interface SideBySideProps {
  earlier: EarlierArticle;
  successors: Article[];
  comparison: Comparison;
}

/** The old wording beside today's, paragraph against paragraph. */
export function SideBySide({
  earlier: { law, number },
  successors,
  comparison,
}: SideBySideProps): ReactElement {
  const { today } = comparison;
  const words = useSuccessionWords(law);
  const hasMarks = today.some(({ rows }) =>
    rows.some(row => row.earlier.marks.length + row.today.marks.length > 0),
  );
  // The place and a selection run down the page, so they go by today's column alone, which has a start.
  const textOf = (side: MarkedText, start?: number): ReactElement | null =>
    side.text ? (
      <PlacedFrom start={start}>
        <ArticleText {...side} selectable={start !== undefined} />
      </PlacedFrom>
    ) : null;
  const heading = (
    <EarlierHeading
      title={words.article(number)}
      status={words.status}
      replacement={words.replacement}
    />
  );
  return (
    <>
      {successors.map((article, index) => (
        <View key={article.id} testID="successor">
          <Columns
            isRuled={index > 0}
            earlier={index === 0 ? heading : null}
            today={
              <>
                <AppText variant="caption" tone="muted">
                  {words.inForceVersion}
                </AppText>
                <SuccessorHeading article={article} compared={today[index]} />
              </>
            }
          />
          {today[index]?.rows.map((row, at) => (
            <Columns
              key={at}
              isRuled={at > 0}
              earlier={textOf(row.earlier)}
              today={textOf(row.today, startOf(comparison, index, at))}
            />
          ))}
        </View>
      ))}
      <View style={styles.legend}>{hasMarks && <Legend />}</View>
    </>
  );
}

const styles = StyleSheet.create({
  legend: { paddingVertical: GUTTER / 2 },
});
