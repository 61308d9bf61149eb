import { useWindowDimensions } from 'react-native';
import { useTextScale } from '../components/themes/textScale';

const WIDE_FROM = 820;
const LARGE_TEXT_FROM = 1.3;

/** Headers never scroll away, so their text grows only this far. */
export const MAX_HEADER_SCALE = 1.4;

/** The column that holds the list, and the tab bar, in a wide window. */
export const SIDE_COLUMN_WIDTH = 400;

export const useIsWide = () => useWindowDimensions().width >= WIDE_FROM;

export const useHasLargeText = () => useTextScale() > LARGE_TEXT_FROM;

/** The style of a page's content: the whole of a phone's width, and the middle of a wider window. */
export const pageColumn = (size) => ({ width: '100%', maxWidth: size.page, alignSelf: 'center' });
