import { useEffect, useRef, useState } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { ArticleView } from '../../components/article/ArticleView';
import { Button } from '../../components/Button';
import { Chip } from '../../components/Chip';
import { Notice } from '../../components/Notice';
import { PlacedPage } from '../../components/place/PlacedPage';
import type { PageHandle } from '../../components/place/PlacedPage';
import { Breadcrumb } from '../../components/reader/Breadcrumb';
import { ChipGroup } from '../../components/reader/ChipGroup';
import { GUTTER } from '../../components/theme/tokens';
import { useLibrary, useTextSize } from '../../store';
import { spoken } from '../../utils/format';
import { findHighlights } from '../../utils/highlight';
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
import { usePosition } from './position';
import type { Page, Position } from './position';

interface ArticlePageProps {
  position: Position;
  open: Open;
  onLink(link: Link): void;
  onCiting(citing: Article, cited: Article): void;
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
  open,
  onLink,
  onCiting,
}: ArticlePageProps): ReactElement {
  const library = useLibrary();
  const textSize = useTextSize();
  const page = usePosition(position, it => it);
  const { article, notice } = page;
  const { label, caption, text } = article;
  return (
    <>
      <ArticleView
        look="page"
        label={label}
        caption={caption}
        text={text}
        marks={[...linksOf(article), ...marksOf(page)]}
        textSize={textSize}
        onLink={onLink}
      >
        {notice !== undefined && <Notice message={notice} />}
      </ArticleView>
      <ChipGroup title={ui.reader.citedBy}>
        {library.citedBy(article).map((citing, index) => (
          <Chip
            key={index}
            title={`${citing.label} ${citing.caption}`}
            label={spoken(citing.label, citing.caption, ui.reader.citesThis)}
            onPress={() => onCiting(citing, article)}
          />
        ))}
      </ChipGroup>
      <Predecessors article={article} onCompare={open.comparison} />
      <Button
        look="plain"
        title={`${ui.reader.readOn} ›`}
        label={ui.reader.readOn}
        onPress={() => open.scroll({ articleId: position.get().article.id })}
        style={styles.readOn}
      />
    </>
  );
}

export function ArticlePage(props: ArticlePageProps): ReactElement {
  const { position, open } = props;
  const page = useRef<PageHandle>(null);
  const [sought] = useState(() => soughtAmong(marksOf(position.get())));
  useEffect(() => position.subscribe(() => page.current?.toTop()), [position]);
  return (
    <PlacedPage
      ref={page}
      testID="article"
      contentContainerStyle={styles.content}
      sought={sought}
      textSize={useTextSize()}
    >
      <Path position={position} open={open} />
      <Body {...props} />
    </PlacedPage>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: 20, paddingBottom: 12 },
  readOn: { alignSelf: 'flex-start', marginTop: 12, marginLeft: -GUTTER },
});
