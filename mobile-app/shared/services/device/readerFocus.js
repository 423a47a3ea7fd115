import { AccessibilityInfo } from 'react-native';

/** Moves the screen reader to a view. */
export const moveReaderTo = (view) => AccessibilityInfo.sendAccessibilityEvent(view, 'focus');
