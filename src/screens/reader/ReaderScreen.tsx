import { useIsFocused } from '@react-navigation/native';
import { useCallback, useEffect, useMemo, useState } from 'react';
import type { ReactElement } from 'react';
import { BackHeader } from '../../components/Headers';
import { IconButton } from '../../components/IconButton';
import { useArrowKeys } from '../../components/platform/keyboard';
import { PageBar } from '../../components/reader/PageBar';
import { SwipePager } from '../../components/reader/SwipePager';
import { useActions, useDisclaimerAccepted, useLibrary } from '../../store';
import type { Article, ArticleTarget } from '../../utils/statute/entities';
import type { Link } from '../../utils/statute/marks';
import { spoken } from '../../utils/format';
import { ui } from '../../utils/wording/ui';
import type { ScreenProps } from '../navigation/routes';
import { NotFoundScreen } from '../NotFoundScreen';
import { ArticlePage } from './ArticlePage';
import { CitedSheet } from './CitedSheet';
import { CopySheet } from './CopySheet';
import { FavoriteStar } from './FavoriteStar';
import { usePaging } from './usePaging';
import type { Paging } from './usePaging';

interface ReaderProps extends Paging {
  navigation: ScreenProps<'Reader'>['navigation'];
  article: Article;
}

function Reader({
  navigation,
  article,
  page,
  isTurning,
  turn,
}: ReaderProps): ReactElement {
  const library = useLibrary();
  const { recordReading, shareArticle, announce } = useActions();
  const isFocused = useIsFocused();
  const isRead = useDisclaimerAccepted() && isFocused;
  const [sheet, setSheet] = useState<'copy' | ArticleTarget[] | null>(null);
  const openCopySheet = useCallback(() => setSheet('copy'), []);
  const closeSheet = (): void => setSheet(null);
  const { tocNodeId, number } = article;
  const law = library.lawOf(article);
  const crumbs = useMemo(
    () => [{ title: law.shortTitle }, ...library.pathTo(tocNodeId)],
    [library, law, tocNodeId],
  );

  useEffect(() => {
    if (isRead) recordReading(article);
  }, [article, isRead, recordReading]);
  useEffect(() => {
    if (!isRead || isTurning) return;
    announce(spoken(...crumbs.map(crumb => crumb.title), article.label));
  }, [announce, article, crumbs, isRead, isTurning]);

  useArrowKeys(isRead && sheet === null, turn);

  const showInContents = useCallback(
    (nodeId?: string) =>
      navigation.popTo('Contents', { lawId: law.id, nodeId }),
    [navigation, law],
  );
  const follow = useCallback(
    (reference: Link) => {
      if (reference.kind === 'term') setSheet([reference.definition]);
      else if ('targets' in reference) setSheet(reference.targets);
      else
        navigation.push('Contents', {
          lawId: law.id,
          nodeId: reference.nodeId,
        });
    },
    [navigation, law],
  );

  return (
    <>
      <BackHeader onBack={navigation.goBack}>
        <FavoriteStar article={article} />
        <IconButton
          name="copy"
          label={ui.reader.copy}
          onPress={openCopySheet}
        />
        <IconButton
          name="share"
          label={ui.reader.share}
          onPress={() => shareArticle(article)}
        />
      </BackHeader>
      <SwipePager
        hasPrevious={number > 1}
        hasNext={number < law.articleCount}
        onTurn={turn}
      >
        <ArticlePage
          {...page}
          article={article}
          crumbs={crumbs}
          onCrumb={showInContents}
          onReference={follow}
          onCiting={setSheet}
        />
      </SwipePager>
      <PageBar number={number} total={law.articleCount} onTurn={turn} />
      {isFocused && sheet === 'copy' && (
        <CopySheet article={article} onClose={closeSheet} />
      )}
      {isFocused && Array.isArray(sheet) && (
        <CitedSheet
          targets={sheet}
          onClose={closeSheet}
          onOpen={target => {
            closeSheet();
            navigation.push('Reader', target);
          }}
        />
      )}
    </>
  );
}

export function ReaderScreen(props: ScreenProps<'Reader'>): ReactElement {
  const paging = usePaging(props);
  const article = useLibrary().article(paging.page.articleId);
  if (!article) return <NotFoundScreen />;
  return <Reader navigation={props.navigation} article={article} {...paging} />;
}
