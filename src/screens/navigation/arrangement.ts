import type { Side } from '../../components/theme/panes';
import { useTheme } from '../../components/theme/Theme';
import { TWO_COLUMNS_FROM } from '../../components/theme/tokens';
import { useTextSize } from '../../store';
import { TABS } from './routes';

interface Named {
  name: string;
}

/** These stay on the left. Every other screen is a text, which opens on the right. */
const LISTS = new Set<string>(['Contents', ...TABS.map(tab => tab.home)]);

export const isList = ({ name }: Named): boolean => LISTS.has(name);

/** Tells where a screen lies. A comparison takes the list's room too where it needs that for its two columns. */
export function useSideOf(): (route: Named) => Side {
  const { panes, fontScale } = useTheme();
  const twoColumns = TWO_COLUMNS_FROM * fontScale * useTextSize();
  return route => {
    if (!panes) return 'both';
    if (isList(route)) return 'left';
    const needsBoth =
      route.name === 'Comparison' &&
      panes.right < twoColumns &&
      panes.both >= twoColumns;
    return needsBoth ? 'both' : 'right';
  };
}

/** One stack serves both layouts. Its top screen is shown, and beside one on the right, the last list. */
export function shownOf<Route extends Named>(
  routes: readonly Route[],
  sideOf: (route: Named) => Side,
): Route[] {
  const top = routes.slice(-1);
  return top.some(route => sideOf(route) === 'right')
    ? [...routes.filter(isList).slice(-1), ...top]
    : top;
}
