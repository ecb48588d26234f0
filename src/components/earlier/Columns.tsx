import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { earlierWords } from '../../utils/wording/screens/earlier';
import { themedStyles } from '../theme/Theme';
import { GUTTER } from '../theme/tokens';

interface ColumnsProps {
  earlier?: ReactNode;
  today?: ReactNode;
  /** A line parts it from the row above. */
  isRuled?: boolean;
}

/** One row of old beside new. A screen reader meets the two sides in turn, so each is named. */
export function Columns({
  earlier,
  today,
  isRuled,
}: ColumnsProps): ReactElement {
  const styles = useStyles();
  const cell = [styles.cell, isRuled && styles.ruled];
  return (
    <View style={styles.row}>
      <View
        testID="earlier"
        {...(earlier && { role: 'group', 'aria-label': earlierWords.former })}
        style={[cell, styles.earlier]}
      >
        {earlier}
      </View>
      <View
        testID="today"
        {...(today && { role: 'group', 'aria-label': earlierWords.current })}
        style={cell}
      >
        {today}
      </View>
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  row: { flexDirection: 'row', marginHorizontal: GUTTER },
  cell: { flex: 1, paddingHorizontal: GUTTER, paddingVertical: 6 },
  earlier: { backgroundColor: colors.surface },
  ruled: { borderTopWidth: 1, borderColor: colors.line },
}));
