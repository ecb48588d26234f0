import { useState } from 'react';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Observable } from '../utils/observable';
import { ui } from '../utils/wording/ui';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import type { Action } from './Message';
import { useCountIn } from './presence';
import { Tappable } from './Tappable';
import { themedStyles } from './theme/Theme';
import { GUTTER, TOUCH_TARGET } from './theme/tokens';

/** What stops a toast's time: a sheet over it, or the focus on its buttons. */
export const toastHolds = new Observable(0);

interface ToastProps {
  message: string;
  action?: Action;
  onDismiss(): void;
}

export function Toast({
  message,
  action,
  onDismiss,
}: ToastProps): ReactElement {
  const styles = useStyles();
  const [isFocused, setFocused] = useState(false);
  useCountIn(toastHolds, isFocused);
  const focusProps = {
    onFocus: () => setFocused(true),
    onBlur: () => setFocused(false),
  };
  return (
    <View
      role="region"
      aria-label={ui.toast}
      testID="toast"
      style={styles.toast}
    >
      <IconButton
        name="close"
        tone="surface"
        size={18}
        label={ui.closeToast}
        onPress={onDismiss}
        {...focusProps}
      />
      <AppText variant="barLabel" tone="surface" style={styles.message}>
        {message}
      </AppText>
      {action && (
        <Tappable label={action.title} onPress={action.onPress} {...focusProps}>
          <AppText variant="barLabel" tone="surface" style={styles.action}>
            {action.title}
          </AppText>
        </Tappable>
      )}
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: 4,
    // Stars line this edge, and a second tap meant for one must meet no button.
    paddingRight: TOUCH_TARGET + GUTTER,
    backgroundColor: colors.text,
  },
  message: { flexShrink: 1, paddingVertical: 6 },
  action: {
    paddingHorizontal: 10,
    fontWeight: '700',
    textDecorationLine: 'underline',
  },
}));
