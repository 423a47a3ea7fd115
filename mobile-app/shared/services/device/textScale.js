import { useWindowDimensions } from 'react-native';

/** The phone enlarges text by itself. */
export const TYPE_SCALE = 1;

/** How much larger than usual the user has set text. */
export const useTextScale = () => useWindowDimensions().fontScale;
