import { useLayoutEffect, useRef } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import type { SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import { AppText } from '../AppText';
import { swipeArea } from '../platform/swipeArea';
import { themedStyles } from '../theme/Theme';

/** By then a slanted flick has become the list's scroll. */
const SWIPE_AFTER = 24;
const REMOVE_AFTER = 80;

interface SwipeToRemoveProps {
  /** What the row shows now; a recycled row must start closed. */
  itemId: string;
  title: string;
  onRemove(): void;
  children: ReactNode;
}

export function SwipeToRemove({
  itemId,
  title,
  onRemove,
  children,
}: SwipeToRemoveProps): ReactElement {
  const styles = useStyles();
  const swipeable = useRef<SwipeableMethods>(null);
  useLayoutEffect(() => swipeable.current?.reset(), [itemId]);
  return (
    <Swipeable
      ref={swipeable}
      rightThreshold={REMOVE_AFTER}
      dragOffsetFromLeft={SWIPE_AFTER}
      dragOffsetFromRight={-SWIPE_AFTER}
      onSwipeableWillOpen={() => {
        onRemove();
        swipeable.current?.close();
      }}
      renderRightActions={() => (
        <View aria-hidden style={styles.behind}>
          <AppText variant="barLabel" tone="surface">
            {title}
          </AppText>
        </View>
      )}
    >
      <View ref={swipeArea}>{children}</View>
    </Swipeable>
  );
}

const useStyles = themedStyles(colors => ({
  behind: {
    flex: 1,
    alignItems: 'flex-end',
    justifyContent: 'center',
    paddingRight: 20,
    backgroundColor: colors.accent,
  },
}));
