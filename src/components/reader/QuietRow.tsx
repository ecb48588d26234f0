import type { ReactElement } from 'react';
import { Text } from 'react-native';
import { AppText } from '../AppText';
import { Tappable } from '../Tappable';
import type { TappableProps } from '../Tappable';
import { themedStyles } from '../theme/Theme';

interface QuietRowProps extends Omit<TappableProps, 'style'> {
  /** Before the title, in the accent colour. */
  lead?: string;
  title?: string;
  /** After the title, muted. */
  note?: string;
}

/** One line under an article that leads somewhere. */
export function QuietRow({
  lead,
  title,
  note,
  ...props
}: QuietRowProps): ReactElement {
  const styles = useStyles();
  return (
    <Tappable style={styles.row} {...props}>
      <AppText variant="small">
        {lead !== undefined && <Text style={styles.lead}>{`${lead} `}</Text>}
        {title}
        {note !== undefined && <Text style={styles.note}>{`  ${note}`}</Text>}
      </AppText>
    </Tappable>
  );
}

const useStyles = themedStyles(colors => ({
  row: { paddingVertical: 8, borderTopWidth: 1, borderColor: colors.line },
  lead: { color: colors.accent },
  note: { color: colors.muted },
}));
