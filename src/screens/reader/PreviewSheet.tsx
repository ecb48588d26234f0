import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ArticleHeading } from '../../components/article/ArticleHeading';
import { ArticleText } from '../../components/article/ArticleText';
import { Sheet } from '../../components/Sheet';
import { SheetButton } from '../../components/SheetControls';
import { MARGIN, useMeasure } from '../../components/theme/textSize';
import { themedStyles } from '../../components/theme/Theme';
import { useLibrary } from '../../store';
import type { Article } from '../../utils/statute/entities';
import { soughtAmong } from '../../utils/statute/marks';
import { ui } from '../../utils/wording/ui';
import type { Open } from '../navigation/useOpen';
import type { Preview } from './previews';

interface PreviewSheetProps extends Preview {
  onOpen: Open['reader'];
  onClose(): void;
}

/** Other articles, shown without leaving the page. Each heading stays in view above its text. */
export function PreviewSheet({
  title,
  passages,
  from,
  onOpen,
  onClose,
}: PreviewSheetProps): ReactElement {
  const styles = useStyles();
  const library = useLibrary();
  const measure = useMeasure();
  const labelOf = (article: Article): string =>
    (article.lawId === from.lawId ? '' : library.lawOf(article).shortTitle) +
    article.label;
  return (
    <Sheet
      title={title}
      onClose={onClose}
      scrollProps={{
        sought: soughtAmong(passages[0]?.marks ?? []),
        contentContainerStyle: [styles.content, measure],
        stickyHeaderIndices: passages.map((_, index) => 2 * index),
      }}
    >
      {passages.flatMap(({ article, marks, page }) => [
        <View key={`heading ${article.id}`} style={styles.heading}>
          <ArticleHeading
            look="pinned"
            label={labelOf(article)}
            caption={article.caption}
            accessory={
              article !== from && (
                <SheetButton
                  look="soft"
                  variant="barChip"
                  title={ui.reader.open}
                  label={ui.reader.open + labelOf(article)}
                  onPress={() => onOpen(page)}
                />
              )
            }
          />
        </View>,
        <ArticleText
          key={article.id}
          isNumbered
          text={article.text}
          marks={marks}
        />,
      ])}
    </Sheet>
  );
}

const useStyles = themedStyles(colors => ({
  content: { paddingBottom: 12 },
  heading: {
    marginHorizontal: -MARGIN,
    paddingHorizontal: MARGIN,
    paddingVertical: 6,
    marginBottom: 4,
    borderBottomWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.surface,
  },
}));
