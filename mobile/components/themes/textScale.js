import { useWindowDimensions } from 'react-native';

/** Phones enlarge text by themselves, so the theme's sizes need no factor. */
export const TYPE_FACTOR = 1;

/** How much larger than normal the user has asked text to be. */
export const useTextScale = () => useWindowDimensions().fontScale;
