import { View } from 'react-native';
import { useTextScale } from '../themes/textScale';
import { themedStyles } from '../themes/theme';
import { Wrap } from '../Wrap';

const BUTTON_WIDTH = 136;

/** A lesser and a main button side by side, or one above the other where large text needs the room. */
export function ButtonPair({ lesser, main }) {
  const styles = useStyles();
  const flexBasis = BUTTON_WIDTH * useTextScale();
  return (
    <Wrap>
      <View style={[styles.lesser, { flexBasis }]}>{lesser}</View>
      <View style={[styles.main, { flexBasis }]}>{main}</View>
    </Wrap>
  );
}

const useStyles = themedStyles(() => ({ lesser: { flexGrow: 1 }, main: { flexGrow: 6 } }));
