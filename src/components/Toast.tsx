import { useEffect, useEffectEvent, useState } from 'react';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ui } from '../utils/wording/ui';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import type { Action } from './Message';
import { Reveal } from './Reveal';
import { Tappable } from './Tappable';
import { themedStyles } from './theme/Theme';
import { GUTTER, RADIUS } from './theme/tokens';

const TOAST_MS = 4000;

interface ToastProps {
  message: string;
  action?: Action;
  /** Stays until it is closed. */
  waits: boolean;
  onDismiss(): void;
}

export function Toast({
  message,
  action,
  waits,
  onDismiss,
}: ToastProps): ReactElement {
  const styles = useStyles();
  const [isFocused, setFocused] = useState(false);
  const expire = useEffectEvent(onDismiss);
  useEffect(() => {
    if (waits || isFocused) return;
    const timer = setTimeout(() => expire(), TOAST_MS);
    return () => clearTimeout(timer);
  }, [waits, isFocused]);

  const focusProps = {
    onFocus: () => setFocused(true),
    onBlur: () => setFocused(false),
  };
  return (
    <Reveal from="below" testID="toast" style={styles.toast}>
      <AppText variant="barLabel" tone="surface" style={styles.message}>
        {message}
      </AppText>
      <View style={styles.buttons}>
        {action && (
          <Tappable
            label={action.title}
            onPress={action.onPress}
            {...focusProps}
          >
            <AppText variant="barLabel" tone="surface" style={styles.action}>
              {action.title}
            </AppText>
          </Tappable>
        )}
        <IconButton
          name="close"
          tone="surface"
          size={18}
          label={ui.closeToast}
          onPress={onDismiss}
          {...focusProps}
        />
      </View>
    </Reveal>
  );
}

const useStyles = themedStyles(colors => ({
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    width: '100%',
    maxWidth: 480,
    borderRadius: RADIUS,
    backgroundColor: colors.text,
  },
  message: { flex: 1, paddingLeft: GUTTER, paddingVertical: 12 },
  buttons: { flexDirection: 'row' },
  action: {
    paddingHorizontal: 10,
    fontWeight: '700',
    textDecorationLine: 'underline',
  },
}));
