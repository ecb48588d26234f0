import { useState } from 'react';
import type { ReactNode } from 'react';
import { useLibrary } from '../../store';
import type { Article } from '../../utils/statute/entities';
import type { Link } from '../../utils/statute/marks';
import type { Open } from '../navigation/useOpen';
import { citedPreview, citingPreview, definitionPreview } from './previews';
import type { Preview } from './previews';
import { PreviewSheet } from './PreviewSheet';

interface Previewing {
  follow(link: Link): void;
  showCiting(citing: Article, cited: Article): void;
  /** For the screen to render. */
  sheet: ReactNode;
}

/** What the links in statute text do, on any screen. */
export function usePreview(
  open: Pick<Open, 'reader' | 'contents'>,
): Previewing {
  const library = useLibrary();
  const [preview, setPreview] = useState<Preview>();
  const follow = (link: Link): void => {
    if (link.kind === 'term') {
      setPreview(definitionPreview(library, link));
    } else if ('targets' in link) {
      setPreview(citedPreview(library, link.targets));
    } else {
      const node = library.node(link.nodeId);
      if (node) open.contents({ lawId: node.lawId, nodeId: node.id });
    }
  };
  return {
    follow,
    showCiting: (citing, cited) => setPreview(citingPreview(citing, cited)),
    sheet: preview && (
      <PreviewSheet
        {...preview}
        onClose={() => setPreview(undefined)}
        onOpen={open.reader}
      />
    ),
  };
}
