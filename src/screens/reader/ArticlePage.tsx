import { useEffect, useState } from 'react';
import type { ReactElement, RefObject } from 'react';
import { StyleSheet, View } from 'react-native';
import { ArticleView } from '../../components/article/ArticleView';
import { Notice } from '../../components/Notice';
import { PlacedPage } from '../../components/place/PlacedPage';
import type { PageHandle } from '../../components/place/PlacedPage';
import { Breadcrumb } from '../../components/reader/Breadcrumb';
import { QuietRow } from '../../components/reader/QuietRow';
import { useMeasure } from '../../components/theme/textSize';
import { useLibrary } from '../../store';
import { findHighlights } from '../../utils/text/highlight';
import type { Article } from '../../utils/statute/entities';
import {
  citedMarks,
  citingMarks,
  linksOf,
  soughtAmong,
} from '../../utils/statute/marks';
import type { Link, Mark } from '../../utils/statute/marks';
import { ui } from '../../utils/wording/ui';
import { Predecessors } from '../comparison/Predecessors';
import type { Open } from '../navigation/useOpen';
import { Companions } from './Companions';
import { usePosition } from './position';
import type { Page, Position } from './position';

interface ArticlePageProps {
  ref: RefObject<PageHandle | null>;
  position: Position;
  open: Open;
  /** Paragraphs and items to mark, in place of those that the user came for. */
  parts?: number[];
  /** Given while the user picks parts to quote. */
  onPick?(part: number): void;
  onLink(link: Link): void;
  onCompanion(companion: Article, of: Article): void;
}

/** What the user came to the article for. */
function marksOf({ article, terms, parts, citedId }: Page): Mark[] {
  return [
    ...(parts ? citedMarks(article.text, parts) : []),
    ...(citedId ? citingMarks(article, citedId) : []),
    ...(terms ? findHighlights(article.text, terms) : []),
  ];
}

function Path({
  position,
  open,
}: Pick<ArticlePageProps, 'position' | 'open'>): ReactElement {
  const library = useLibrary();
  const law = usePosition(position, page => library.lawOf(page.article));
  const nodeId = usePosition(position, page => page.article.tocNodeId);
  return (
    <Breadcrumb
      law={law}
      nodes={library.pathTo(nodeId)}
      onPress={id => open.crumb(position.get().article, id)}
    />
  );
}

function Body({
  position,
  parts,
  onPick,
  onLink,
}: Pick<
  ArticlePageProps,
  'position' | 'parts' | 'onPick' | 'onLink'
>): ReactElement {
  const page = usePosition(position, it => it);
  const { article, notice } = page;
  const { label, caption, text } = article;
  return (
    <ArticleView
      look="page"
      label={label}
      caption={caption}
      text={text}
      marks={[
        ...linksOf(article),
        ...marksOf(parts ? { ...page, parts } : page),
      ]}
      onLink={onPick ? undefined : onLink}
      onPick={onPick}
    >
      {notice !== undefined && <Notice message={notice} />}
    </ArticleView>
  );
}

function Related({
  position,
  open,
  onCompanion,
}: Pick<ArticlePageProps, 'position' | 'open' | 'onCompanion'>): ReactElement {
  const article = usePosition(position, page => page.article);
  return (
    <>
      <Companions
        article={article}
        onTopic={open.articleSet}
        onCompanion={onCompanion}
      />
      <Predecessors article={article} onCompare={open.comparison} />
    </>
  );
}

/** A turn redraws only the parts that read the position. */
export function ArticlePage({
  ref,
  position,
  open,
  onCompanion,
  ...body
}: ArticlePageProps): ReactElement {
  const measure = useMeasure();
  const [sought] = useState(() => soughtAmong(marksOf(position.get())));
  useEffect(
    () => position.subscribe(() => ref.current?.toTop()),
    [position, ref],
  );
  return (
    <PlacedPage
      ref={ref}
      testID="article"
      contentContainerStyle={measure}
      sought={sought}
    >
      <Path position={position} open={open} />
      <Body position={position} {...body} />
      {!body.onPick && (
        <View style={styles.aids}>
          <Related position={position} open={open} onCompanion={onCompanion} />
          <QuietRow
            lead={`${ui.reader.readOn} ›`}
            label={ui.reader.readOn}
            onPress={() =>
              open.scroll({ articleId: position.get().article.id })
            }
          />
        </View>
      )}
    </PlacedPage>
  );
}

const styles = StyleSheet.create({ aids: { paddingVertical: 12 } });
