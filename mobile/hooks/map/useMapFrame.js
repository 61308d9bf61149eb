import { useMemo } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTextScale } from '../../components/themes/textScale';
import { SIDE_COLUMN_WIDTH, useIsWide } from '../../navigation/layout';

const RESTING_SHEET_SHARE = 0.47;
// The search box and the chips, and what their text adds at twice its size.
const CONTROLS_HEIGHT = 116;
const CONTROLS_TEXT_HEIGHT = 32;

/** The map's size, and how much of it the controls above and the resting sheet cover. */
export function useMapFrame() {
  const { width, height } = useWindowDimensions();
  const isWide = useIsWide();
  const textGrowth = Math.min(1, Math.max(0, useTextScale() - 1));
  const top = useSafeAreaInsets().top + CONTROLS_HEIGHT + CONTROLS_TEXT_HEIGHT * textGrowth;
  return useMemo(
    () =>
      isWide
        ? { width: width - SIDE_COLUMN_WIDTH, height, top: 0, bottom: 0 }
        : { width, height, top, bottom: Math.round(height * RESTING_SHEET_SHARE) },
    [isWide, width, height, top],
  );
}
