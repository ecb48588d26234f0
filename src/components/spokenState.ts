import { Platform } from 'react-native';
import type { AccessibilityProps } from 'react-native';
import { ui } from '../utils/wording/ui';

// iOS has no traits for these roles and states. React Native spells them out
// for VoiceOver from a table whose Chinese is empty, so they come out in English.

/** The props of a control that is chosen or not. iOS speaks "selected" itself, in the user's language. */
export function choiceState(
  role: 'radio' | 'checkbox',
  isChosen: boolean,
): AccessibilityProps {
  return Platform.OS === 'ios'
    ? { role: 'button', 'aria-selected': isChosen }
    : { role, 'aria-checked': isChosen };
}

/** The props of a control that shows and hides what is under it. */
export function expandedState(isExpanded: boolean): AccessibilityProps {
  const { expanded, collapsed } = ui.contents;
  return Platform.OS === 'ios'
    ? { 'aria-valuetext': isExpanded ? expanded : collapsed }
    : { 'aria-expanded': isExpanded };
}
