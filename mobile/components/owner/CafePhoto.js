import { View } from 'react-native';
import { Picture } from '../offers/Picture';
import { themedStyles } from '../themes/theme';

export function CafePhoto({ photoUrl }) {
  return (
    <View testID="cafe-photo" style={useStyles().frame}>
      <Picture size="large" photoUrl={photoUrl} />
    </View>
  );
}

const useStyles = themedStyles(({ radius }) => ({
  frame: { aspectRatio: 16 / 9, borderRadius: radius.card, overflow: 'hidden' },
}));
