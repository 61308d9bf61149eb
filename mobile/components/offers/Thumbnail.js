import { View } from 'react-native';
import { themedStyles } from '../themes/theme';
import { Picture } from './Picture';

/** The small square Picture that leads a row. */
export function Thumbnail(picture) {
  return (
    <View style={useStyles().frame}>
      <Picture {...picture} />
    </View>
  );
}

const useStyles = themedStyles(({ radius, size }) => ({
  frame: { width: size.picture, height: size.picture, borderRadius: radius.card, overflow: 'hidden' },
}));
