import { useEffectEvent, useLayoutEffect, useRef } from 'react';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { List } from '../../components/List';
import type { ListHandle } from '../../components/List';
import type { Place } from '../../components/place/place';
import { Ending, HeadingRow } from '../../components/scroll/ScrollRows';
import { useTheme } from '../../components/theme/Theme';
import { useTextSize } from '../../store';
import type { Found, Match } from '../../store/findState';
import type { Selection } from '../../store/selection';
import { spansInText } from '../../utils/text/highlight';
import type { Article } from '../../utils/statute/entities';
import { useOpen } from '../navigation/useOpen';
import { usePreview } from '../reader/usePreview';
import { ScrollArticle } from './ScrollArticle';
import type { ScrollRow } from './scrollRows';

/** An article's label and padding. */
const ROW_FRAME = 60;
/** Square points that the text of a usual article takes at the usual size. */
const TEXT_AREA = 70000;
/** Sought words stay in the part of the list that a keyboard leaves free. */
const ABOVE_KEYBOARD = 0.45;

interface ArticleListProps {
  rows: readonly ScrollRow[];
  start?: Place;
  hasEnding: boolean;
  found?: Found;
  selection: Selection;
  /** Paragraphs and items to mark while reading, by article id. */
  cited?: Record<string, number[]>;
  /** Another article came to the top, by whatever means. */
  onInView(article: Article): void;
  onScrollTo(row: ScrollRow, character?: number): void;
}

function byArticle(matches: readonly Match[]): Map<Article, Match[]> {
  const groups = new Map<Article, Match[]>();
  matches.forEach(match => {
    const group = groups.get(match.article);
    if (group) group.push(match);
    else groups.set(match.article, [match]);
  });
  return groups;
}

export function ArticleList({
  rows,
  start,
  hasEnding,
  found,
  selection: { chosen, toggle },
  cited,
  onInView,
  onScrollTo,
}: ArticleListProps): ReactElement {
  const open = useOpen();
  const textSize = useTextSize();
  const { columnWidth, fontScale } = useTheme();
  const list = useRef<ListHandle>(null);
  const { follow, pointed, sheet } = usePreview(open, (span, row) =>
    list.current?.reveal({ row, span, within: 1 }),
  );
  const rowAt = (place?: Place): ScrollRow =>
    rows.find(row => row.key === place?.row) ?? (rows[0] as ScrollRow);

  // Closing 查找 returns to where it was opened, unless the user has scrolled since.
  const opened = useRef<{ place?: Place; isLeft?: boolean }>(undefined);
  const leaveFinding = useEffectEvent(() => {
    if (!opened.current) return;
    const { isLeft } = opened.current;
    const place = isLeft ? list.current?.place() : opened.current.place;
    opened.current = undefined;
    onInView(rowAt(place).article);
    if (isLeft) onScrollTo(rowAt(place), place?.character);
    else list.current?.moveTo(place);
  });
  const showMatch = useEffectEvent((match: Match) => {
    const { article, field } = match;
    const [span] =
      field === 'text' ? spansInText(article.text, [match]) : [undefined];
    list.current?.reveal({ row: article.id, span, within: ABOVE_KEYBOARD });
    onInView(article);
  });
  useLayoutEffect(() => {
    if (!found) return leaveFinding();
    if (!opened.current) opened.current = { place: list.current?.place() };
    const match = found.matches[found.index];
    if (match) showMatch(match);
  }, [found]);

  const current = found?.matches[found.index];
  const matches = byArticle(found?.matches ?? []);
  const partsOf = (article: Article): readonly number[] | undefined => {
    if (chosen) return chosen.get(article);
    return pointed?.articleId === article.id
      ? pointed.parts
      : cited?.[article.id];
  };
  const renderRow = (row: ScrollRow): ReactElement =>
    row.kind === 'heading' ? (
      <HeadingRow title={row.title} />
    ) : (
      <ScrollArticle
        article={row.article}
        parts={partsOf(row.article)}
        isChosen={chosen?.has(row.article)}
        matches={matches.get(row.article)}
        current={current?.article === row.article ? current : undefined}
        onOpen={open.reader}
        onLink={follow}
        onToggle={toggle}
      />
    );

  const rowHeight =
    ROW_FRAME + (TEXT_AREA * (fontScale * textSize) ** 2) / columnWidth;
  return (
    <>
      <List
        ref={list}
        testID="scroll"
        data={rows}
        start={start}
        rowHeight={rowHeight}
        renderRow={renderRow}
        ListFooterComponent={hasEnding ? Ending : View}
        hasRoomAtEnd
        // A stray tap on an iPhone's status bar would lose the place.
        scrollsToTop={false}
        onMove={place => {
          if (opened.current) opened.current.isLeft = true;
          onInView(rowAt(place).article);
          onScrollTo(rowAt(place), place?.character);
        }}
      />
      {sheet}
    </>
  );
}
