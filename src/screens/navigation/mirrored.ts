import type { StackRoute } from './routes';

/** Where each reading view has moved to, by the parameters that it was opened with. */
export const positions = new WeakMap<object, object>();

/** The route with the position that was last mirrored for it. */
export function mirrored<Route extends StackRoute>(route: Route): Route {
  return {
    ...route,
    params: route.params && (positions.get(route.params) ?? route.params),
  };
}
