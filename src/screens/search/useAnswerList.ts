import { useEffect, useLayoutEffect } from 'react';
import type { RefObject } from 'react';
import type { ListHandle } from '../../components/List';
import { useActions } from '../../store';
import type { Answer } from '../../store/searchState';
import { useTabList } from '../navigation/useTabList';

/** A ref for the list that shows an answer. Each answer is announced, and a new query or filter starts at the top. */
export function useAnswerList(
  { query, lawId, result }: Answer,
  summary: string,
): RefObject<ListHandle | null> {
  const { announce } = useActions();
  const list = useTabList();
  // Not for a new order or date, so that its control stays under the finger.
  useLayoutEffect(() => list.current?.scrollToTop(), [list, query, lawId]);
  useEffect(() => announce(summary), [announce, summary, result]);
  return list;
}
