import { use, useEffect, useRef, useState } from 'react';
import type { ReactElement } from 'react';
import { BackHeader } from '../../components/Headers';
import { IconButton } from '../../components/IconButton';
import type { PageHandle } from '../../components/place/PlacedPage';
import { useKeys } from '../../components/platform/keyboard';
import { PageBar, PageCount } from '../../components/reader/PageBar';
import { SwipePager } from '../../components/reader/SwipePager';
import { useTheme } from '../../components/theme/Theme';
import { useActions, useDisclaimerAccepted, useLibrary } from '../../store';
import { IsShown } from '../../utils/IsShown';
import type { Article } from '../../utils/statute/entities';
import { togglePart } from '../../utils/statute/picking';
import { ui } from '../../utils/wording/ui';
import { useBackKey } from '../navigation/useBackKey';
import { useMarkInList } from '../navigation/useMarkInList';
import type { Open } from '../navigation/useOpen';
import { QuoteHeader } from '../quoting/QuoteHeader';
import { QuotePanel } from '../quoting/QuotePanel';
import { BottomBar } from '../shell/ToastRoom';
import { ArticlePage } from './ArticlePage';
import { useAnnouncing, useRecording } from './arrival';
import { PageStar } from './FavoriteStar';
import { Position, usePosition } from './position';
import type { Page } from './position';
import { TextSizeButton } from './TextSizeButton';
import { usePreview } from './usePreview';

function Count({ position }: { position: Position }): ReactElement {
  const article = usePosition(position, page => page.article);
  const { articleCount } = useLibrary().lawOf(article);
  return <PageCount number={article.number} total={articleCount} />;
}

interface ReadingViewProps {
  start: Page;
  /** Nothing is open over it in its own tab, whichever tab is shown. */
  isOnTop: boolean;
  open: Open;
  onMove(to: { articleId: string }): void;
}

export function ReadingView({
  start,
  isOnTop,
  open,
  onMove,
}: ReadingViewProps): ReactElement {
  const library = useLibrary();
  const { shareArticle } = useActions();
  const { isShort } = useTheme();
  const isShown = use(IsShown);
  const isAdmitted = useDisclaimerAccepted();
  const [position] = useState(() => new Position(library, start));
  const { articleCount } = library.lawOf(start.article);
  const hasPrevious = usePosition(position, page => page.article.number > 1);
  const hasNext = usePosition(
    position,
    page => page.article.number < articleCount,
  );
  const view = useRef<PageHandle>(null);
  const { follow, showCompanion, pointed, unpoint, sheet } = usePreview(
    open,
    span => view.current?.reveal(span),
  );
  const [quoted, setQuoted] = useState<{ article: Article; parts: number[] }>();
  const startQuoting = (): void => {
    const { article, parts = [] } = position.get();
    setQuoted({ article, parts });
  };
  const endQuoting = (): void => setQuoted(undefined);
  const pick = (part: number): void =>
    setQuoted(
      it => it && { ...it, parts: togglePart(it.article.text, it.parts, part) },
    );

  useRecording(position, isAdmitted && isOnTop);
  useAnnouncing(position, isAdmitted && isShown);
  useKeys(
    isShown,
    quoted
      ? { Escape: endQuoting }
      : {
          ArrowLeft: () => position.turn(-1),
          ArrowRight: () => position.turn(1),
        },
  );
  useMarkInList(() => position.get().article.id, position);
  useBackKey(quoted && endQuoting);
  useEffect(
    () =>
      position.subscribe(() => {
        unpoint();
        onMove({ articleId: position.get().article.id });
      }),
    [onMove, position, unpoint],
  );

  const pager = {
    hasPrevious: hasPrevious && !quoted,
    hasNext: hasNext && !quoted,
    onTurn: position.turn,
  };
  const pageBar = (
    <PageBar {...pager}>
      <Count position={position} />
    </PageBar>
  );
  return (
    <>
      {quoted ? (
        <QuoteHeader
          excerpt={quoted}
          onWhole={() => setQuoted({ ...quoted, parts: [] })}
          onClose={endQuoting}
        />
      ) : (
        <BackHeader onBack={open.back}>
          {isShort && pageBar}
          <TextSizeButton />
          <PageStar position={position} />
          <IconButton
            name="copy"
            label={ui.reader.copy}
            onPress={startQuoting}
          />
          <IconButton
            name="share"
            label={ui.reader.share}
            onPress={() => shareArticle(position.get().article)}
          />
        </BackHeader>
      )}
      <SwipePager {...pager}>
        <ArticlePage
          ref={view}
          position={position}
          open={open}
          parts={(quoted ?? pointed)?.parts}
          onPick={quoted && pick}
          onLink={follow}
          onCompanion={showCompanion}
        />
      </SwipePager>
      {quoted ? (
        <QuotePanel excerpts={[quoted]} />
      ) : (
        !isShort && <BottomBar>{pageBar}</BottomBar>
      )}
      {sheet}
    </>
  );
}
