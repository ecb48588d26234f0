import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from './AppText';
import { Button } from './Button';
import type { Action } from './Message';
import { themedStyles } from './theme/Theme';
import { GUTTER, RADIUS } from './theme/tokens';

interface NoticeProps {
  title?: string;
  message: string;
  action?: Action;
}

export function Notice({ title, message, action }: NoticeProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.notice}>
      {title !== undefined && (
        <AppText variant="label" headingLevel={2} style={styles.title}>
          {title}
        </AppText>
      )}
      <AppText variant="small" style={styles.message}>
        {message}
      </AppText>
      {action && (
        <Button
          {...action}
          look="plain"
          variant="label"
          style={styles.action}
        />
      )}
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  notice: {
    marginVertical: 6,
    borderRadius: RADIUS,
    backgroundColor: colors.softAccent,
  },
  title: { paddingHorizontal: GUTTER, paddingTop: 12, marginBottom: -8 },
  message: { paddingHorizontal: GUTTER, paddingVertical: 12 },
  action: { alignSelf: 'flex-start', marginTop: -12 },
}));
