import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Tappable } from '../../../components/Tappable';
import { themedStyles, useTheme } from '../../../components/theme/Theme';
import { BAR_TEXT_SCALE, RADIUS } from '../../../components/theme/tokens';
import { excerpt, spoken } from '../../../utils/text/format';
import { documentWords as words } from '../../../utils/wording/screens/document';
import { ui } from '../../../utils/wording/ui';

const OPENING_SIZE = 12;
/** The margins, the control and the ellipsis. */
const AROUND_THE_WORDS = 116;

interface DocumentCardProps {
  text: string;
  isFavorites: boolean;
  onEdit(): void;
  /** A control at the far end. */
  after: ReactNode;
}

/** Stands in place of the field that a document was pasted into. */
export function DocumentCard({
  text,
  isFavorites,
  onEdit,
  after,
}: DocumentCardProps): ReactElement {
  const styles = useStyles();
  const { isShort, columnWidth, fontScale } = useTheme();
  const title = isFavorites ? words.pastedFavorites : words.pasted;
  const length = words.length(text.length);
  const characterWidth = OPENING_SIZE * Math.min(fontScale, BAR_TEXT_SCALE);
  const opening = excerpt(
    text.trim().replace(/\s+/g, ' '),
    Math.floor((columnWidth - AROUND_THE_WORDS) / characterWidth),
  );
  return (
    <View style={styles.card}>
      <Tappable
        label={spoken(ui.search.field, title, length, opening, words.edit)}
        onPress={onEdit}
        style={styles.words}
      >
        <AppText variant="barLabel" style={styles.title}>
          {`${title} `}
          <AppText variant="barCaption" tone="muted" style={styles.length}>
            {length}
          </AppText>
        </AppText>
        {!isShort && (
          <AppText variant="barCaption" tone="muted">
            {opening}
          </AppText>
        )}
      </Tappable>
      {after}
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  card: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderRadius: RADIUS,
    borderColor: colors.line,
    backgroundColor: colors.surface,
  },
  words: { flex: 1, paddingLeft: 14, paddingVertical: 10 },
  title: { fontWeight: '700' },
  length: { fontWeight: '400' },
}));
