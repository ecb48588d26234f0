import type { StackRoute } from './routes';

/** What every address starts with. A phone's links have nothing before the path. */
export const basePath: string = '/';

interface Move {
  /** The parameters that the reading view was opened with. */
  from: object;
  to: object;
  address: string;
  title: string;
  isShown(): boolean;
}

/** Shows where a reading view has moved to. A phone has nowhere to show it. */
export const mirror: (move: Move) => void = () => {};

/** The route with the position that was last mirrored for it. */
export function mirrored<Route extends StackRoute>(route: Route): Route {
  return route;
}
