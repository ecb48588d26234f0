import { use, useRef, useState } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { BackHeader } from '../../components/Headers';
import { PlacedPage } from '../../components/place/PlacedPage';
import type { PageHandle } from '../../components/place/PlacedPage';
import { useKeys } from '../../components/platform/keyboard';
import { PageBar } from '../../components/reader/PageBar';
import { SwipePager } from '../../components/reader/SwipePager';
import { useTheme } from '../../components/theme/Theme';
import { GUTTER, TWO_COLUMNS_FROM } from '../../components/theme/tokens';
import { useActions, useLibrary, useTextSize } from '../../store';
import { useComparison } from '../../store/earlierLaws';
import { IsShown } from '../../utils/IsShown';
import { earlierArticleOf } from '../../utils/statute/earlierLaws';
import type { EarlierArticle } from '../../utils/statute/earlierLaws';
import { articleIdOf } from '../../utils/statute/library';
import { earlierWords } from '../../utils/wording/screens/earlier';
import type { ScreenProps } from '../navigation/routes';
import { useMarkInList } from '../navigation/useMarkInList';
import { useMirror } from '../navigation/useMirror';
import { useOpen } from '../navigation/useOpen';
import { NotFoundScreen } from '../NotFoundScreen';
import { TextSizeButton } from '../reader/TextSizeButton';
import { BottomBar } from '../shell/ToastRoom';
import { SideBySide } from './SideBySide';
import { Stacked } from './Stacked';
import { useSuccessionWords } from './useSuccessionWords';

export function ComparisonScreen({
  route,
}: ScreenProps<'Comparison'>): ReactElement {
  const { start, onMove } = useMirror(route);
  const [params, setParams] = useState(start);
  const { earlierLaws } = useLibrary().meta;
  const earlier = earlierArticleOf(earlierLaws, params.earlierId);
  if (!earlier) return <NotFoundScreen />;
  return (
    <ComparisonPage
      earlier={earlier}
      firstId={params.articleId}
      onMove={earlierId => {
        setParams({ earlierId });
        onMove({ earlierId });
      }}
    />
  );
}

interface ComparisonPageProps {
  earlier: EarlierArticle;
  firstId?: string;
  onMove(earlierId: string): void;
}

function ComparisonPage({
  earlier,
  firstId,
  onMove,
}: ComparisonPageProps): ReactElement {
  const { law, number } = earlier;
  const open = useOpen();
  const { copyText, announce } = useActions();
  const { columnWidth, fontScale, isShort } = useTheme();
  const textSize = useTextSize();
  const page = useRef<PageHandle>(null);
  const words = useSuccessionWords(law);
  const state = useComparison(earlier, firstId);
  const { comparison, successors, copy } = state;

  const turn = (step: -1 | 1): void => {
    const next = number + step;
    if (next < 1 || next > law.articleCount) return;
    page.current?.toTop();
    onMove(articleIdOf(law.id, next));
    announce(words.article(next));
  };
  useKeys(use(IsShown), {
    ArrowLeft: () => turn(-1),
    ArrowRight: () => turn(1),
  });
  useMarkInList(() => successors[0]?.id);
  const pager = {
    hasPrevious: number > 1,
    hasNext: number < law.articleCount,
    onTurn: turn,
  };
  const pageBar = (
    <PageBar {...pager}>
      {copy !== undefined && (
        <Button
          look="plain"
          variant="barLabel"
          title={earlierWords.copy}
          onPress={() => copyText(copy)}
        />
      )}
    </PageBar>
  );
  const hasTwoColumns =
    !isShort && columnWidth >= TWO_COLUMNS_FROM * fontScale * textSize;
  return (
    <>
      <BackHeader title={earlierWords.title} onBack={open.back}>
        {isShort && pageBar}
        <TextSizeButton />
      </BackHeader>
      <SwipePager {...pager}>
        <PlacedPage ref={page} testID="comparison" tabIndex={0}>
          {hasTwoColumns && comparison && successors.length > 0 ? (
            <SideBySide
              earlier={earlier}
              successors={successors}
              comparison={comparison}
            />
          ) : (
            <Stacked earlier={earlier} {...state} />
          )}
          <AppText variant="caption" tone="muted" style={styles.caveat}>
            {earlierWords.caveat}
          </AppText>
        </PlacedPage>
      </SwipePager>
      {!isShort && <BottomBar>{pageBar}</BottomBar>}
    </>
  );
}

const styles = StyleSheet.create({
  caveat: { paddingHorizontal: GUTTER, paddingBottom: 24 },
});
