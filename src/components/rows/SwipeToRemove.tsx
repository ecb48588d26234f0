import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';
import { AppText } from '../AppText';
import { Swipe } from '../Swipe';
import { themedStyles } from '../theme/Theme';

interface SwipeToRemoveProps {
  title: string;
  onRemove(): void;
  children: ReactNode;
}

export function SwipeToRemove({
  title,
  onRemove,
  children,
}: SwipeToRemoveProps): ReactElement {
  const styles = useStyles();
  const offset = useSharedValue(0);
  const uncovered = useAnimatedStyle(() => ({
    opacity: offset.get() < 0 ? 1 : 0,
  }));
  return (
    <View>
      <Animated.View aria-hidden style={[styles.behind, uncovered]}>
        <AppText variant="barLabel" tone="surface">
          {title}
        </AppText>
      </Animated.View>
      <Swipe
        testID="removable"
        offset={offset}
        canGoLeft
        canGoRight={false}
        onSwipe={onRemove}
      >
        <View style={styles.row}>{children}</View>
      </Swipe>
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  behind: {
    position: 'absolute',
    inset: 0,
    alignItems: 'flex-end',
    justifyContent: 'center',
    paddingRight: 20,
    backgroundColor: colors.accent,
  },
  row: { backgroundColor: colors.surface },
}));
