import { useEffect } from 'react';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { ArticleView } from '../../components/article/ArticleView';
import { Button } from '../../components/Button';
import { Chip } from '../../components/Chip';
import { Notice } from '../../components/Notice';
import { Breadcrumb } from '../../components/reader/Breadcrumb';
import { ChipGroup } from '../../components/reader/ChipGroup';
import { useKeptPlace } from '../../components/reader/useKeptPlace';
import { GUTTER } from '../../components/theme/tokens';
import { useLibrary, useTextSize } from '../../store';
import { spoken } from '../../utils/format';
import { findHighlights } from '../../utils/highlight';
import type { Article } from '../../utils/statute/entities';
import { citedMarks, citingMarks, linksOf } from '../../utils/statute/marks';
import type { Link } from '../../utils/statute/marks';
import { ui } from '../../utils/wording/ui';
import { Predecessors } from '../comparison/Predecessors';
import type { Open } from '../navigation/useOpen';
import { usePosition } from './position';
import type { Position } from './position';

interface ArticlePageProps {
  position: Position;
  open: Open;
  onLink(link: Link): void;
  onCiting(citing: Article, cited: Article): void;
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
  onSoughtLayout,
}: ArticlePageProps & { onSoughtLayout(y: number): void }): ReactElement {
  const library = useLibrary();
  const textSize = useTextSize();
  const { article, terms, parts, citedId, notice } = usePosition(
    position,
    page => page,
  );
  const { label, caption, text } = article;
  return (
    <>
      <ArticleView
        look="page"
        label={label}
        caption={caption}
        text={text}
        marks={[
          ...linksOf(article),
          ...(parts ? citedMarks(text, parts) : []),
          ...(citedId ? citingMarks(article, citedId) : []),
          ...(terms ? findHighlights(text, terms) : []),
        ]}
        textSize={textSize}
        onLink={onLink}
        onSoughtLayout={onSoughtLayout}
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
  const { scrollProps, onSoughtLayout, toTop } = useKeptPlace(useTextSize());
  useEffect(() => position.subscribe(toTop), [position, toTop]);
  return (
    <ScrollView
      testID="article"
      contentContainerStyle={styles.content}
      {...scrollProps}
    >
      <Path position={position} open={open} />
      <Body {...props} onSoughtLayout={onSoughtLayout} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: 20, paddingBottom: 12 },
  readOn: { alignSelf: 'flex-start', marginTop: 12, marginLeft: -GUTTER },
});
