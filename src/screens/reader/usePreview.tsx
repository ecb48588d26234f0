import { useState } from 'react';
import type { ReactNode } from 'react';
import { useActions, useLibrary } from '../../store';
import { pinpointsOf } from '../../utils/statute/citation';
import type {
  Article,
  ArticleTarget,
  Span,
} from '../../utils/statute/entities';
import { citedMarks } from '../../utils/statute/marks';
import type { Link } from '../../utils/statute/marks';
import { ui } from '../../utils/wording/ui';
import { setOf } from '../navigation/routes';
import type { Open } from '../navigation/useOpen';
import { citedPreview, companionPreview } from './previews';
import type { Preview } from './previews';
import { PreviewSheet } from './PreviewSheet';

/** More articles than this are read on a screen of their own. */
const MOST_PREVIEWED = 8;

interface Previewing {
  follow(link: Link): void;
  showCompanion(companion: Article, of: Article): void;
  /** The paragraphs that a tap on 前款 or its kin has marked in place. */
  pointed?: ArticleTarget;
  unpoint(): void;
  /** For the screen to render. */
  sheet: ReactNode;
}

/** What the links in statute text do, on any screen. `reveal` brings some words of an article into view. */
export function usePreview(
  open: Pick<Open, 'reader' | 'contents' | 'articleSet'>,
  reveal: (span: Span, articleId: string) => void,
): Previewing {
  const library = useLibrary();
  const { announce } = useActions();
  const [preview, setPreview] = useState<Preview>();
  const [pointed, setPointed] = useState<ArticleTarget>();

  function pointAt(target: ArticleTarget, article: Article): void {
    const { parts } = target;
    setPointed(target);
    // Their end is nearest to the tap, so the page moves only if none of them shows.
    const { end = 0 } = citedMarks(article.text, parts).pop() ?? {};
    reveal({ start: end - 1, end }, article.id);
    announce(ui.reader.pointedAt(pinpointsOf({ article, parts })));
  }

  function follow(link: Link): void {
    const { usedIn, start, end } = link;
    const words = usedIn.text.slice(start, end);
    if (link.kind === 'term') {
      const title = ui.reader.definitionOf(words);
      setPreview(citedPreview(library, [link.definition], usedIn, title));
    } else if ('nodeId' in link) {
      const node = library.node(link.nodeId);
      if (node) open.contents({ lawId: node.lawId, nodeId: node.id });
    } else if (link.targets[0]?.articleId === usedIn.id) {
      pointAt(link.targets[0], usedIn);
    } else if (link.targets.length > MOST_PREVIEWED) {
      open.articleSet(setOf(link.targets));
    } else {
      setPreview(citedPreview(library, link.targets, usedIn));
    }
  }

  return {
    follow,
    showCompanion: (companion, of) =>
      setPreview(companionPreview(companion, of)),
    pointed,
    unpoint: () => setPointed(undefined),
    sheet: preview && (
      <PreviewSheet
        {...preview}
        onClose={() => setPreview(undefined)}
        onOpen={open.reader}
      />
    ),
  };
}
