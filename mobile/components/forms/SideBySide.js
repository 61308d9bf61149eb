import { Children } from 'react';
import { View } from 'react-native';
import { useTextScale } from '../themes/textScale';
import { themedStyles } from '../themes/theme';

/** Its children share a line equally, and wrap where one would get less than `minWidth` of normal text. */
export function SideBySide({ minWidth = 128, children }) {
  const share = { flexGrow: 1, flexShrink: 1, flexBasis: minWidth * useTextScale() };
  return (
    <View style={useStyles().row}>
      {Children.map(children, (child) => child && <View style={share}>{child}</View>)}
    </View>
  );
}

const useStyles = themedStyles(({ space }) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
}));
