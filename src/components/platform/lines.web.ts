import type * as Native from './lines';

function boxOf(element: Element, character: number): DOMRect | undefined {
  const nodes = document.createTreeWalker(element, NodeFilter.SHOW_TEXT);
  let offset = character;
  while (nodes.nextNode()) {
    const node = nodes.currentNode as Text;
    if (offset < node.length) {
      const range = new Range();
      range.setStart(node, offset);
      range.setEnd(node, offset + 1);
      // A line's first character may also have an empty box on the line before.
      return [...range.getClientRects()].pop();
    }
    offset -= node.length;
  }
}

/** A browser reports no lines, but tells where any character is. */
export const measureText: typeof Native.measureText = (text, row) => {
  const element = text as unknown as Element;
  const origin = (row as unknown as Element).getBoundingClientRect().top;
  const whole = element.getBoundingClientRect();
  return {
    top: whole.top - origin,
    length: element.textContent.length,
    lineAt(character) {
      const { top, bottom } = boxOf(element, character) ?? whole;
      return { top: top - origin, bottom: bottom - origin };
    },
  };
};
