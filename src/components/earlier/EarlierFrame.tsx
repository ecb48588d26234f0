import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '../AppText';
import { themedStyles } from '../theme/Theme';
import { GUTTER, RADIUS } from '../theme/tokens';

interface EarlierHeadingProps {
  title: string;
  status: string;
  /** When it was replaced, and by what. */
  replacement: string;
}

/** Repealed text is shown only under this heading, so never without its status and date. */
export function EarlierHeading({
  title,
  status,
  replacement,
}: EarlierHeadingProps): ReactElement {
  const styles = useStyles();
  return (
    <>
      <View style={styles.heading}>
        <AppText variant="rowTitle" headingLevel={2} style={styles.title}>
          {title}
        </AppText>
        <View style={styles.status}>
          <AppText variant="caption">{status}</AppText>
        </View>
      </View>
      <AppText variant="caption" tone="muted" style={styles.replacement}>
        {replacement}
      </AppText>
    </>
  );
}

interface EarlierFrameProps extends EarlierHeadingProps {
  /** The old wording. */
  children?: ReactNode;
  /** Rows below it, from edge to edge. */
  footer?: ReactNode;
}

export function EarlierFrame({
  children,
  footer,
  ...heading
}: EarlierFrameProps): ReactElement {
  const styles = useStyles();
  return (
    <View testID="earlier" style={styles.frame}>
      <View style={styles.body}>
        <EarlierHeading {...heading} />
        {children}
      </View>
      {footer}
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  frame: {
    marginHorizontal: GUTTER,
    marginVertical: 6,
    borderWidth: 1,
    borderRadius: RADIUS,
    borderColor: colors.line,
    backgroundColor: colors.surface,
    overflow: 'hidden',
  },
  body: { paddingHorizontal: GUTTER, paddingVertical: 12 },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 8,
  },
  title: { flexShrink: 1 },
  status: {
    flexShrink: 1,
    paddingHorizontal: 8,
    borderRadius: 10,
    backgroundColor: colors.line,
  },
  replacement: { paddingVertical: 2 },
}));
