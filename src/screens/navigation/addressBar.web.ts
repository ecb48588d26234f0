import type * as Native from './addressBar';

export const basePath: typeof Native.basePath = new URL(document.baseURI)
  .pathname;

/** Safari throws when the address changes more than 100 times in 30 seconds. */
const BETWEEN_CHANGES_MS = 400;
/** The article is painted first. */
const AFTER_PAINT_MS = 50;

/**
 * React Navigation knows a history entry by the address that it gave it, and
 * takes any other for a new link. So a mirrored entry keeps that address under
 * this key and shows it on Back and Forward, until a reload forgets both.
 */
const GIVEN_ADDRESS = `given-${performance.timeOrigin}`;

window.addEventListener('popstate', ({ state }) => {
  const given = state?.[GIVEN_ADDRESS];
  if (given) history.replaceState(state, '', given);
});

let changedAt = -Infinity;
let waiting: ReturnType<typeof setTimeout> | undefined;

export const mirror: typeof Native.mirror = move => {
  const show = (): void => {
    if (!move.isShown()) return;
    changedAt = performance.now();
    const state = { [GIVEN_ADDRESS]: location.pathname, ...history.state };
    history.replaceState(state, '', move.address);
    document.title = move.title;
  };
  clearTimeout(waiting);
  const wait = changedAt + BETWEEN_CHANGES_MS - performance.now();
  waiting = setTimeout(show, Math.max(wait, AFTER_PAINT_MS));
};
