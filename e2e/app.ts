import { test as base, expect } from '@playwright/test';
import type { Locator } from '@playwright/test';
import { Driver } from './driver';

export { expect };

/** Every test fails on a request to another origin, a policy violation or an uncaught error. */
export const test = base.extend<{ app: Driver }>({
  app: async ({ page, context, baseURL }, provide) => {
    const faults: string[] = [];
    context.on('request', request => {
      if (new URL(request.url()).origin !== baseURL)
        faults.push(`request to ${request.url()}`);
    });
    context.on('weberror', error => faults.push(String(error.error())));
    context.on('console', message => {
      if (message.text().includes('Content Security Policy'))
        faults.push(message.text());
    });
    await provide(new Driver(page));
    expect(faults).toEqual([]);
  },
});

export function labelsOf(rows: Locator) {
  return rows.evaluateAll(elements =>
    elements.map(element => element.ariaLabel!),
  );
}

export function scrollTopOf(scroller: Locator) {
  return scroller.evaluate(element => element.scrollTop);
}
