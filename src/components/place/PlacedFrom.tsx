import { use } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { InRow } from './rowTexts';

interface PlacedFromProps {
  /** Left out, no place is kept by these texts. */
  start?: number;
  children: ReactNode;
}

/** Numbers the characters inside it from `start`, so that a place means the same words in two layouts of a page. */
export function PlacedFrom({ start, children }: PlacedFromProps): ReactElement {
  const row = use(InRow);
  const shifted: typeof row =
    row && start !== undefined
      ? {
          add: text => row.add({ ...text, start: start + text.start }),
          onReflow: row.onReflow,
        }
      : null;
  return <InRow value={shifted}>{children}</InRow>;
}
