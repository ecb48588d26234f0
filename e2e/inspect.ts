import AxeBuilder from '@axe-core/playwright';
import { expect } from '@playwright/test';
import type { Page } from '@playwright/test';

/** Text that leaves its box or the screen, and controls that overlap or have no Chinese label. */
function findLayoutFaults(): string[] {
  const top =
    document.querySelector('[aria-modal]') ?? document.getElementById('root')!;
  const shown = (selector: string) =>
    [...top.querySelectorAll<HTMLElement>(selector)].filter(element =>
      element.checkVisibility({ visibilityProperty: true }),
    );
  const faults: string[] = [];

  for (const text of shown('[dir=auto]:not(input, textarea)')) {
    // The filter chips scroll sideways, and one heading is for screen readers only.
    if (text.closest('[role=radiogroup]') || text.offsetWidth <= 1) continue;
    const box = text.getBoundingClientRect();
    const parent = text.parentElement!.getBoundingClientRect();
    const isCut =
      text.scrollWidth > text.clientWidth + 1 ||
      box.left < -1 ||
      box.right > innerWidth + 1 ||
      box.right > parent.right + 1 ||
      box.bottom > parent.bottom + 1;
    if (isCut) faults.push(`cut: ${text.textContent}`);
  }

  const controls = shown(
    '[tabindex="0"][role]:not([role=dialog]), input, textarea',
  );
  const scrollerOf = (element: Element | null): Element | null =>
    !element || /auto|scroll/.test(getComputedStyle(element).overflowY)
      ? element
      : scrollerOf(element.parentElement);
  const blocks = controls.filter(control => control.tagName !== 'SPAN');
  for (const control of controls) {
    const name = control.ariaLabel ?? control.textContent!;
    if (!/[\u4e00-\u9fff]/.test(name))
      faults.push(`unlabelled: ${control.outerHTML}`);
  }
  blocks.forEach((control, index) => {
    const a = control.getBoundingClientRect();
    for (const other of blocks.slice(index + 1)) {
      const b = other.getBoundingClientRect();
      const overlaps =
        a.left + 2 < b.right &&
        b.left + 2 < a.right &&
        a.top + 2 < b.bottom &&
        b.top + 2 < a.bottom;
      if (
        overlaps &&
        scrollerOf(control.parentElement) === scrollerOf(other.parentElement)
      ) {
        faults.push(`overlap: ${control.ariaLabel} and ${other.ariaLabel}`);
      }
    }
  });
  return faults;
}

/** Checks the screen on top for layout faults and axe violations. */
export async function inspect(page: Page, name: string) {
  await page.evaluate(() => document.fonts.ready);
  await page.waitForFunction(() =>
    document.getAnimations().every(({ playState }) => playState !== 'running'),
  );
  await expect.poll(() => page.evaluate(findLayoutFaults), name).toEqual([]);
  const { violations } = await new AxeBuilder({ page }).analyze();
  expect(
    violations.map(
      ({ id, nodes }) =>
        `${id}: ${nodes.map(node => node.html.slice(0, 200)).join(' | ')}`,
    ),
    name,
  ).toEqual([]);
}
