import { Children } from 'react';
import { View } from 'react-native';
import { useTextScale } from './themes/textScale';
import { themedStyles } from './themes/theme';

const MAIN_SHARE = 6;

/**
 * Its children share a line, and wrap where one would get less than `minWidth` of normal text.
 * With `favoursLast`, the second of two gets most of the spare room.
 */
export function SideBySide({ minWidth = 136, favoursLast = false, children }) {
  const flexBasis = minWidth * useTextScale();
  const shareOf = (index) => ({
    flexGrow: favoursLast && index > 0 ? MAIN_SHARE : 1,
    flexShrink: 1,
    flexBasis,
  });
  return (
    <View style={useStyles().row}>
      {Children.map(children, (child, index) => child && <View style={shareOf(index)}>{child}</View>)}
    </View>
  );
}

const useStyles = themedStyles(({ space }) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
}));
