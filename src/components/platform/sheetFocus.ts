import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import type { HostInstance } from 'react-native';

let lastPressed: HostInstance | null | undefined;

export function notePress(event?: {
  currentTarget: HostInstance | null;
}): void {
  lastPressed = event?.currentTarget;
}

/** When a sheet closes, sends the screen reader back to the control that opened it. */
export function useFocusReturn(): void {
  useEffect(() => {
    const opener = lastPressed;
    return () => {
      if (opener) AccessibilityInfo.sendAccessibilityEvent(opener, 'focus');
    };
  }, []);
}
