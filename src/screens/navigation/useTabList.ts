import { useScrollToTop } from '@react-navigation/native';
import { useRef } from 'react';
import type { RefObject } from 'react';
import type { ListHandle } from '../../components/List';

/** A ref for the list of a tab's first screen, which a tap on the active tab scrolls to its top. */
export function useTabList(): RefObject<ListHandle | null> {
  const list = useRef<ListHandle>(null);
  useScrollToTop(list);
  return list;
}
