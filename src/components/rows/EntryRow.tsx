import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { spoken } from '../../utils/format';
import type { Segment } from '../../utils/searchTypes';
import { AppText } from '../AppText';
import { Highlighted } from '../Highlighted';
import { Tappable } from '../Tappable';
import { themedStyles } from '../theme/Theme';
import { GUTTER } from '../theme/tokens';

interface EntryRowProps {
  title: Segment[] | string;
  /** Beside the title: where the entry is from. */
  context?: string;
  snippet?: Segment[] | string;
  footnote?: string;
  onPress(): void;
  /** A control of its own at the far end. */
  accessory?: ReactNode;
}

function plain(text: Segment[] | string): string {
  return typeof text === 'string'
    ? text
    : text.map(segment => segment.text).join('');
}

function marked(text: Segment[] | string): ReactNode {
  return typeof text === 'string' ? text : <Highlighted segments={text} />;
}

/** A row of the search results, the favorites or the history. */
export function EntryRow({
  title,
  context,
  snippet,
  footnote,
  onPress,
  accessory,
}: EntryRowProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <Tappable
        label={spoken(
          plain(title),
          context,
          snippet && plain(snippet),
          footnote,
        )}
        onPress={onPress}
        style={styles.entry}
      >
        <AppText variant="strong">
          {marked(title)}
          {context !== undefined && (
            <AppText variant="caption" tone="muted" style={styles.context}>
              {`  ${context}`}
            </AppText>
          )}
        </AppText>
        {snippet !== undefined && (
          <AppText variant="snippet">{marked(snippet)}</AppText>
        )}
        {footnote !== undefined && (
          <AppText variant="caption" tone="muted">
            {footnote}
          </AppText>
        )}
      </Tappable>
      {accessory}
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    borderTopWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.surface,
  },
  entry: { flex: 1, gap: 2, paddingHorizontal: GUTTER, paddingVertical: 12 },
  context: { fontWeight: '400' },
}));
