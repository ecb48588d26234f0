import { useEffect, useEffectEvent, useRef } from 'react';
import { useOpenArticle } from '../rows/openArticle';
import { TOUCH_TARGET } from '../theme/tokens';
import type { Row } from './ListScroller';
import type { Goal, Layout } from './place';
import type { PlaceKeeper } from './PlaceKeeper';

/** So many rows stay in view above the one that is brought in. */
const ROWS_ABOVE = 2;

interface Following {
  rows: readonly Row[];
  layout: Layout;
  keeper: PlaceKeeper;
  moveTo(goal: Goal): void;
}

/** Brings the article that opens beside a list into its view, once the list has a row for it. */
export function useFollowing({
  rows,
  layout,
  keeper,
  moveTo,
}: Following): void {
  const openId = useOpenArticle(id => id);
  const own = openId ? rows.filter(row => row.article?.id === openId) : [];
  // A list that opens beside an article has a goal of its own.
  const followed = useRef(openId);

  const isInView = ({ key }: Row): boolean => {
    const box = layout.boxOf(key);
    const middle = box ? (box.top + box.bottom) / 2 - keeper.offset : -1;
    // A pinned heading may lie over the top.
    const top = Math.min(keeper.offset, TOUCH_TARGET);
    return middle >= top && middle <= layout.viewHeight;
  };
  const follow = useEffectEvent(() => {
    const [first] = own;
    if (followed.current === openId) return;
    followed.current = first && openId;
    if (!first || own.some(isInView)) return;
    const under = rows[Math.max(0, rows.indexOf(first) - ROWS_ABOVE)]?.key;
    moveTo({ row: first.key, under, within: 1 });
  });
  const hasRow = own.length > 0;
  useEffect(() => follow(), [openId, hasRow]);
}
