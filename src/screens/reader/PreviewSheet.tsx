import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ArticleHeading } from '../../components/article/ArticleHeading';
import { ArticleText } from '../../components/article/ArticleText';
import { Sheet } from '../../components/Sheet';
import { SheetButton } from '../../components/SheetControls';
import { themedStyles } from '../../components/theme/Theme';
import { GUTTER } from '../../components/theme/tokens';
import { useTextSize } from '../../store';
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
  isHere,
  lawTitle = '',
  onOpen,
  onClose,
}: PreviewSheetProps): ReactElement {
  const styles = useStyles();
  const textSize = useTextSize();
  return (
    <Sheet
      title={title}
      onClose={onClose}
      scrollProps={{
        textSize,
        sought: soughtAmong(passages[0]?.marks ?? []),
        contentContainerStyle: styles.content,
        stickyHeaderIndices: passages.map((_, index) => 2 * index),
      }}
    >
      {passages.flatMap(({ article, marks, page }) => [
        <View key={`heading ${article.id}`} style={styles.heading}>
          <ArticleHeading
            look="pinned"
            label={lawTitle + article.label}
            caption={article.caption}
            accessory={
              !isHere && (
                <SheetButton
                  look="soft"
                  variant="barChip"
                  title={ui.reader.open}
                  label={ui.reader.open + lawTitle + article.label}
                  onPress={() => onOpen(page)}
                />
              )
            }
          />
        </View>,
        <ArticleText
          key={article.id}
          text={article.text}
          marks={marks}
          textSize={textSize}
        />,
      ])}
    </Sheet>
  );
}

const useStyles = themedStyles(colors => ({
  content: { paddingHorizontal: GUTTER, paddingBottom: 12 },
  heading: {
    marginHorizontal: -GUTTER,
    paddingHorizontal: GUTTER,
    paddingVertical: 6,
    marginBottom: 4,
    borderBottomWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.surface,
  },
}));
