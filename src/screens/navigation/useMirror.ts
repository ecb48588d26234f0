import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useLibrary } from '../../store';
import { mirror } from './addressBar';
import { addressOf, titleOf } from './addresses';
import { mirrored, positions } from './mirrored';
import type { StackRoute } from './routes';

type ReadingRoute = Extract<
  StackRoute,
  { name: 'Reader' | 'Scroll' | 'Comparison' }
>;

interface Mirror<Route extends ReadingRoute> {
  /** Where the view opens. After the browser's Forward, that is where it was left. */
  start: Route['params'];
  /** Shows the view's article in the web's address and title. It renders nothing. */
  onMove(to: Route['params']): void;
}

/** A reading view owns its position, since changing the route would redraw every navigator. */
export function useMirror<Route extends ReadingRoute>(
  route: Route,
): Mirror<Route> {
  const navigation = useNavigation();
  const library = useLibrary();
  const [start] = useState(() => mirrored(route).params);
  const onMove = (params: Route['params']): void => {
    const moved = { name: route.name, params } as ReadingRoute;
    positions.set(route.params, params);
    mirror({
      address: addressOf(moved),
      title: titleOf(moved, library),
      isShown: navigation.isFocused,
    });
  };
  return { start, onMove };
}
