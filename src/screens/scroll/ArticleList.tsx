import { use, useLayoutEffect, useState } from 'react';
import type { ReactElement } from 'react';
import { IsShown } from '../../components/IsShown';
import { ListPlace } from '../../components/scroll/listPlace';
import { Ending, HeadingRow } from '../../components/scroll/ScrollRows';
import { SteadyList } from '../../components/scroll/SteadyList';
import { useTextSize } from '../../store';
import type { Found } from '../../store/findState';
import type { Observable } from '../../store/observable';
import type { Selection } from '../../store/selection';
import type { Article } from '../../utils/statute/entities';
import { useOpen } from '../navigation/useOpen';
import { usePreview } from '../reader/usePreview';
import { ScrollArticle } from './ScrollArticle';
import type { ScrollRow } from './scrollRows';

interface ArticleListProps {
  rows: readonly ScrollRow[];
  startKey: string;
  hasEnding: boolean;
  inView: Observable<Article>;
  found?: Found;
  selection: Selection;
  onRead?(article: Article): void;
}

function indexOf(rows: readonly ScrollRow[], key: string): number {
  return rows.findIndex(row => row.key === key);
}

export function ArticleList({
  rows,
  startKey,
  hasEnding,
  inView,
  found,
  selection: { chosen, toggle },
  onRead,
}: ArticleListProps): ReactElement {
  const open = useOpen();
  const textSize = useTextSize(use(IsShown));
  const { follow, sheet } = usePreview(open);
  const [place] = useState(() => new ListPlace(indexOf(rows, startKey)));
  const reveal = (y: number): void => place.reveal(y);

  const isFinding = !!found;
  useLayoutEffect(() => {
    if (isFinding) return place.setBookmark();
    place.returnToBookmark();
    const row = rows[place.index];
    if (row) inView.set(row.article);
  }, [inView, isFinding, place, rows]);

  const match = found?.matches[found.index];
  const matchRow = match ? indexOf(rows, match.article.id) : -1;
  useLayoutEffect(() => {
    if (!match) return;
    if (match.field === 'text') place.seek(matchRow);
    else place.moveTo(matchRow, 0);
    inView.set(match.article);
  }, [found?.turn, inView, match, matchRow, place]);
  const matching = new Set(found?.matches.map(({ article }) => article));

  const renderRow = (row: ScrollRow): ReactElement =>
    row.kind === 'heading' ? (
      <HeadingRow title={row.title} />
    ) : (
      <ScrollArticle
        article={row.article}
        textSize={textSize}
        isChosen={chosen?.has(row.article)}
        terms={matching.has(row.article) ? found?.terms : undefined}
        current={
          found && match?.article === row.article
            ? { field: match.field, nth: match.nth, turn: found.turn }
            : undefined
        }
        onOpen={open.reader}
        onLink={follow}
        onToggle={toggle}
        onCurrentLayout={reveal}
      />
    );

  return (
    <>
      <SteadyList
        rows={rows}
        longest={Math.max(...rows.map(row => row.article.text.length))}
        textSize={textSize}
        place={place}
        ending={hasEnding ? <Ending /> : undefined}
        renderRow={renderRow}
        onMove={({ article }) => {
          inView.set(article);
          onRead?.(article);
        }}
      />
      {sheet}
    </>
  );
}
