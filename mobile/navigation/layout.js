import { useWindowDimensions } from 'react-native';

const WIDE_FROM = 820;

/** The column that holds the list, and the tab bar, in a wide window. */
export const SIDE_COLUMN_WIDTH = 400;

export const useIsWide = () => useWindowDimensions().width >= WIDE_FROM;
