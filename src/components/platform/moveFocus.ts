import { AccessibilityInfo } from 'react-native';
import type { View } from 'react-native';

/** Sends the screen reader, and on the web the keyboard, to a control. */
export function moveFocus(control: View): void {
  AccessibilityInfo.sendAccessibilityEvent(control, 'focus');
}
