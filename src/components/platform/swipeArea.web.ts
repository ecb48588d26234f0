import { isSideways } from '../isSideways';
import type * as Native from './swipeArea';

/** Safari reports a tap's tremor as a move, and claiming that would cancel the tap. */
const TAP_SLOP = 12;

let start: Touch | undefined;

function noteStart({ touches }: TouchEvent): void {
  start = touches[0];
}

/** Left to Chromium, a quick swipe ends in an unseen fling, which swallows the next tap. A drag that turns steep is let go, and scrolls. */
function claimSideways(event: TouchEvent): void {
  const [touch, secondFinger] = event.touches;
  if (!start || !touch || secondFinger || !event.cancelable) return;
  const across = touch.clientX - start.clientX;
  const down = touch.clientY - start.clientY;
  if (Math.abs(across) > TAP_SLOP && isSideways(across, down))
    event.preventDefault();
}

export const swipeArea: typeof Native.swipeArea = view => {
  const element = view as HTMLElement | null;
  element?.addEventListener('touchstart', noteStart, { passive: true });
  element?.addEventListener('touchmove', claimSideways, { passive: false });
};
