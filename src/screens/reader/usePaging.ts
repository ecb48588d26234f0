import { useCallback, useEffect, useState } from 'react';
import { useLibrary } from '../../store';
import type { ScreenProps, StackParams } from '../navigation/routes';

type Page = StackParams['Reader'];

export interface Paging {
  page: Page;
  /** The pause after the last turn is not over. */
  isTurning: boolean;
  turn(step: -1 | 1): void;
}

/** Longer than a held key's repeat: Safari refuses an address that changes that often. */
const ROUTE_FOLLOWS_MS = 100;

/** A turn shows at once. The route follows after a pause, since changing it redraws every navigator. */
export function usePaging({
  navigation,
  route,
}: ScreenProps<'Reader'>): Paging {
  const library = useLibrary();
  const [turnedTo, setTurnedTo] = useState<Page>();

  useEffect(() => {
    if (!turnedTo) return;
    const timer = setTimeout(() => {
      navigation.replaceParams(turnedTo);
      setTurnedTo(latest => (latest === turnedTo ? undefined : latest));
    }, ROUTE_FOLLOWS_MS);
    return () => clearTimeout(timer);
  }, [navigation, turnedTo]);

  const turn = useCallback(
    (step: -1 | 1) => {
      // Presses can outrun rendering, so count from state and not from props.
      const routed = navigation
        .getState()
        .routes.find(({ key }) => key === route.key)?.params as Page;
      setTurnedTo(latest => {
        const from = library.article((latest ?? routed).articleId);
        const to =
          from && library.articleByNumber(from.lawId, from.number + step);
        return to ? { articleId: to.id } : latest;
      });
    },
    [library, navigation, route.key],
  );

  return {
    page: turnedTo ?? route.params,
    isTurning: turnedTo !== undefined,
    turn,
  };
}
