import { createHash } from 'node:crypto';
import type { HtmlTagDescriptor } from 'vite';

// react-native-web and Reanimated each add an empty <style> and fill it through the CSSOM.
const EMPTY_STYLE = `'sha256-${createHash('sha256').digest('base64')}'`;

const POLICY = [
  "default-src 'self'",
  `style-src 'self' ${EMPTY_STYLE}`,
  "object-src 'none'",
  "base-uri 'self'",
  "form-action 'none'",
].join('; ');

/** `law`, `/law` and `/law/` all give `/law/`. */
function toBaseHref(basePath: string): string {
  if (/[:?#\\]|(^|\/)\.\.?(\/|$)/.test(basePath)) {
    throw new Error(
      `BASE_PATH must be a path such as /law/, not "${basePath}".`,
    );
  }
  const segments = basePath.trim().split('/').filter(Boolean);
  return `/${segments.map(segment => `${segment}/`).join('')}`;
}

/** Every other address in the build is relative to this tag, and the app's routes start at it. */
export function baseTag(basePath = '/'): HtmlTagDescriptor {
  return { tag: 'base', attrs: { href: toBaseHref(basePath) } };
}

export const policyTag: HtmlTagDescriptor = {
  tag: 'meta',
  attrs: { 'http-equiv': 'Content-Security-Policy', content: POLICY },
};
