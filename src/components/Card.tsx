import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { themedStyles } from './theme/Theme';
import { RADIUS } from './theme/tokens';

export function Card({ children }: { children: ReactNode }): ReactElement {
  return <View style={useStyles().card}>{children}</View>;
}

const useStyles = themedStyles(colors => ({
  card: {
    overflow: 'hidden',
    borderWidth: 1,
    borderRadius: RADIUS,
    borderColor: colors.line,
    backgroundColor: colors.surface,
  },
}));
