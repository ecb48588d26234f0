import type { ReactElement } from 'react';
import { AppText } from '../../components/AppText';
import { EarlierFrame } from '../../components/earlier/EarlierFrame';
import { SectionHeader } from '../../components/Headers';
import { ArticleRow } from '../../components/rows/ArticleRow';
import { Tappable } from '../../components/Tappable';
import { themedStyles } from '../../components/theme/Theme';
import { CARD_INSET, GUTTER } from '../../components/theme/tokens';
import { useEarlierText } from '../../store/earlierLaws';
import { excerpt, spoken } from '../../utils/text/format';
import type { EarlierHit } from '../../utils/search/searchTypes';
import type { Article } from '../../utils/statute/entities';
import { articleIdOf } from '../../utils/statute/library';
import { earlierWords } from '../../utils/wording/screens/earlier';
import type { StackParams } from '../navigation/routes';
import { useSuccessionWords } from './useSuccessionWords';

interface EarlierCardProps {
  hit: EarlierHit;
  onOpen(article: Article): void;
  onCompare(pair: StackParams['Comparison']): void;
}

/** A search result: a cited article of an earlier law, and where its rule is today. */
export function EarlierCard({
  hit: { law, number, citedAs, isAssumed, successors },
  onOpen,
  onCompare,
}: EarlierCardProps): ReactElement {
  const styles = useStyles();
  const words = useSuccessionWords(law);
  const { text } = useEarlierText(law, number);
  const title = words.article(citedAs.number, citedAs.versionLabel);
  const isDropped = successors.length === 0;
  const action = isDropped ? earlierWords.read : earlierWords.compare;
  const footer = (
    <>
      {successors.map(article => (
        <ArticleRow
          key={article.id}
          article={article}
          context={words.inForce}
          inset={CARD_INSET}
          onPress={() => onOpen(article)}
        />
      ))}
      {isDropped && (
        <AppText variant="small" style={styles.row}>
          {words.noCounterpart}
        </AppText>
      )}
      <Tappable
        label={spoken(action, title)}
        onPress={() => onCompare({ earlierId: articleIdOf(law.id, number) })}
        style={styles.row}
      >
        <AppText variant="label" tone="accent">
          {action}
        </AppText>
      </Tappable>
    </>
  );
  return (
    <>
      {isAssumed && <SectionHeader title={words.ifEarlier} />}
      <EarlierFrame
        title={title}
        status={words.status}
        replacement={words.replacement}
        footer={footer}
      >
        {citedAs.mayDiffer && (
          <AppText variant="small" tone="muted">
            {earlierWords.shownAs({ law, number })}
          </AppText>
        )}
        {text !== undefined && (
          <AppText variant="rowSnippet" tone="muted">
            {excerpt(text)}
          </AppText>
        )}
      </EarlierFrame>
    </>
  );
}

const useStyles = themedStyles(colors => ({
  row: {
    paddingHorizontal: GUTTER,
    paddingVertical: 12,
    borderTopWidth: 1,
    borderColor: colors.line,
  },
}));
