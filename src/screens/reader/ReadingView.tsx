import { use, useEffect, useState } from 'react';
import type { ReactElement } from 'react';
import { BackHeader } from '../../components/Headers';
import { IconButton } from '../../components/IconButton';
import { IsShown } from '../../utils/IsShown';
import { useKeys } from '../../components/platform/keyboard';
import { PageBar, PageCount } from '../../components/reader/PageBar';
import { SwipePager } from '../../components/reader/SwipePager';
import { useTheme } from '../../components/theme/Theme';
import { useActions, useDisclaimerAccepted, useLibrary } from '../../store';
import { ui } from '../../utils/wording/ui';
import { useMarkInList } from '../navigation/useMarkInList';
import type { Open } from '../navigation/useOpen';
import { BottomBar } from '../shell/ToastRoom';
import { ArticlePage } from './ArticlePage';
import { useAnnouncing, useRecording } from './arrival';
import { CopyButton } from './CopyButton';
import { FavoriteStar } from './FavoriteStar';
import { Position, usePosition } from './position';
import type { Page } from './position';
import { TextSizeButton } from './TextSizeButton';
import { usePreview } from './usePreview';

function Star({ position }: { position: Position }): ReactElement {
  const article = usePosition(position, page => page.article);
  return <FavoriteStar article={article} />;
}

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
  const { follow, showCiting, sheet } = usePreview(open);

  useRecording(position, isAdmitted && isOnTop);
  useAnnouncing(position, isAdmitted && isShown);
  useKeys(isShown, {
    ArrowLeft: () => position.turn(-1),
    ArrowRight: () => position.turn(1),
  });
  useMarkInList(() => position.get().article.id, position);
  useEffect(
    () =>
      position.subscribe(() =>
        onMove({ articleId: position.get().article.id }),
      ),
    [onMove, position],
  );

  const pager = { hasPrevious, hasNext, onTurn: position.turn };
  const pageBar = (
    <PageBar {...pager}>
      <Count position={position} />
    </PageBar>
  );
  return (
    <>
      <BackHeader onBack={open.back}>
        {isShort && pageBar}
        <TextSizeButton />
        <Star position={position} />
        <CopyButton position={position} />
        <IconButton
          name="share"
          label={ui.reader.share}
          onPress={() => shareArticle(position.get().article)}
        />
      </BackHeader>
      <SwipePager {...pager}>
        <ArticlePage
          position={position}
          open={open}
          onLink={follow}
          onCiting={showCiting}
        />
      </SwipePager>
      {!isShort && <BottomBar>{pageBar}</BottomBar>}
      {sheet}
    </>
  );
}
