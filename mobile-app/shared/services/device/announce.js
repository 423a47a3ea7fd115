import { AccessibilityInfo } from 'react-native';

/** Has the screen reader say something after what it is saying now. */
export const announce = (text) =>
  AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue: true });
