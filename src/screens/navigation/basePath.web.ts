import type * as Native from './basePath';

export const basePath: typeof Native.basePath = new URL(document.baseURI)
  .pathname;
