import { useEffect, useState } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { GUTTER } from '../../components/theme/tokens';
import { Toast } from '../../components/Toast';
import { useDismissToast, usePlatform, useToast } from '../../store';
import { spoken } from '../../utils/format';
import { ui } from '../../utils/wording/ui';

/** Clears the tab bar and the page or selection bar at their tallest. */
const ABOVE_BARS = 140;

export function ToastHost(): ReactElement | null {
  const toast = useToast();
  const dismiss = useDismissToast();
  const platform = usePlatform();
  const { bottom } = useSafeAreaInsets();
  const [isScreenReaderOn, setScreenReaderOn] = useState(false);

  useEffect(() => {
    if (!toast) return;
    platform.announce(spoken(toast.message, toast.action?.label));
    platform.isScreenReaderOn().then(setScreenReaderOn);
  }, [platform, toast]);

  if (!toast) return null;
  const { id, message, action, life } = toast;
  return (
    <View
      role="region"
      aria-label={ui.toast}
      style={[styles.host, { bottom: bottom + ABOVE_BARS }]}
    >
      <Toast
        key={id}
        message={message}
        action={action && { title: action.label, onPress: action.run }}
        waits={life === 'waits' || (isScreenReaderOn && action !== undefined)}
        onDismiss={() => dismiss(id)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  host: {
    position: 'absolute',
    left: GUTTER,
    right: GUTTER,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
});
