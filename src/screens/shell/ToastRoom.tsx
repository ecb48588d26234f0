import { use } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useCountIn, useHasAny } from '../../components/presence';
import { Toast } from '../../components/Toast';
import { useDismissToast, useToast } from '../../store';
import { IsShown } from '../../utils/IsShown';
import { Observable } from '../../utils/observable';

const shownBars = new Observable(0);

function CurrentToast(): ReactElement | null {
  const toast = useToast();
  const dismiss = useDismissToast();
  if (!toast) return null;
  const { id, message, action } = toast;
  return (
    <Toast
      key={id}
      message={message}
      action={action && { title: action.label, onPress: action.run }}
      onDismiss={() => dismiss(id)}
    />
  );
}

/** The foot of a screen. A toast takes its height from the content, so it lies over nothing. */
export function ToastRoom(): ReactNode {
  const hasBar = useHasAny(shownBars);
  return use(IsShown) && !hasBar && <CurrentToast />;
}

/** Controls at the foot of a screen. A toast shows above them, so that they stay under the thumb. */
export function BottomBar({ children }: { children: ReactNode }): ReactElement {
  const isShown = use(IsShown);
  useCountIn(shownBars, isShown);
  return (
    <View>
      {isShown && <CurrentToast />}
      {children}
    </View>
  );
}
