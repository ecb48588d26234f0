import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import type { ViewProps } from 'react-native';
import { earlierWords } from '../../utils/wording/screens/earlier';
import { AppText } from '../AppText';
import { themedStyles } from '../theme/Theme';
import { GUTTER, SPOKEN_ONLY } from '../theme/tokens';

interface SideProps extends ViewProps {
  name: string;
}

/** A phone would flatten the view and mix the two sides' lines, and iOS exposes no label of a mere container. */
function Side({ name, children, ...props }: SideProps): ReactElement {
  return (
    <View collapsable={false} {...props}>
      {!!children && (
        <AppText selectable={false} variant="caption" style={SPOKEN_ONLY}>
          {name}
        </AppText>
      )}
      {children}
    </View>
  );
}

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
  const side = [styles.side, isRuled && styles.ruled];
  return (
    <View style={styles.row}>
      <Side
        testID="earlier"
        name={earlierWords.former}
        style={[side, styles.earlier]}
      >
        {earlier}
      </Side>
      <Side testID="today" name={earlierWords.current} style={side}>
        {today}
      </Side>
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  row: { flexDirection: 'row', marginHorizontal: GUTTER },
  side: { flex: 1, paddingHorizontal: GUTTER, paddingVertical: 6 },
  earlier: { backgroundColor: colors.surface },
  ruled: { borderTopWidth: 1, borderColor: colors.line },
}));
