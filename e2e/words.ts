import type { Locator } from '@playwright/test';
import { expect } from './app';

/** A few characters, with what tells their row and their occurrence in it from any other. */
export interface Words {
  row: string;
  text: string;
  nth: number;
}

/** In the page: every line that is drawn, with its first words and how many lines it lies below the top edge. */
function survey(view: Element, sought?: Words) {
  const edge = view.getBoundingClientRect();
  const cells = [...view.querySelectorAll(':scope > * > * > [style*="top:"]')];
  const characters = (cells.length > 0 ? cells : [view]).flatMap(cell => {
    const nodes = document.createTreeWalker(cell, NodeFilter.SHOW_TEXT);
    const drawn: { node: Text; offset: number }[] = [];
    while (nodes.nextNode()) {
      const node = nodes.currentNode as Text;
      for (let offset = 0; offset < node.length; offset++)
        if (/[^\s…]/.test(node.data[offset])) drawn.push({ node, offset });
    }
    const whole = drawn.map(({ node, offset }) => node.data[offset]).join('');
    return drawn.map(({ node, offset }, at) => {
      const range = new Range();
      range.setStart(node, offset);
      range.setEnd(node, offset + 1);
      const { top, bottom } = range.getBoundingClientRect();
      const line = parseFloat(
        getComputedStyle(node.parentElement!.closest('[dir]')!).lineHeight,
      );
      const text = whole.slice(at, at + (sought?.text.length ?? 3));
      return {
        row: whole.slice(0, 10),
        text,
        nth: whole.slice(0, at + text.length - 1).split(text).length - 1,
        middle: (top + bottom) / 2 - edge.top,
        line,
      };
    });
  });
  const own = characters.filter(({ row }) => row === sought?.row);
  const found = sought
    ? (own.find(
        ({ text, nth }) => text === sought.text && nth === sought.nth,
      ) ??
      // A snippet that has shrunk may end before them.
      own.pop())
    : characters
        .filter(({ middle }) => middle > 0)
        .sort((a, b) => Math.round((a.middle - b.middle) / 8))[0];
  const isAtEnd = view.scrollHeight - view.scrollTop - view.clientHeight < 2;
  return found && { ...found, isAtEnd, height: edge.height };
}

/** Waits until the view has stopped moving. */
export async function atRest(view: Locator) {
  await expect(async () => {
    const isStill = await view.evaluate(async element => {
      const before = element.scrollTop;
      await new Promise(resolve => setTimeout(resolve, 200));
      return element.isConnected && before === element.scrollTop;
    });
    expect(isStill).toBe(true);
  }).toPass({ intervals: [0] });
}

/** The first words in view, and how far down their line's middle is. */
export async function topWords(view: Locator) {
  await atRest(view);
  return (await view.evaluate(survey, undefined))!;
}

/** They are within one line of where they were, or in view where the content ends too soon for that. */
export async function expectKept(
  view: Locator,
  before: Awaited<ReturnType<typeof topWords>>,
  step: string,
) {
  await atRest(view);
  const now = await view.evaluate(survey, before);
  const message = `${before.text} in ${before.row}, after ${step}`;
  expect(now, message).toBeDefined();
  const { middle, line, isAtEnd, height } = now!;
  expect(middle, message).toBeGreaterThan(-line / 2);
  expect(middle, message).toBeLessThan(isAtEnd ? height : before.middle + line);
}
