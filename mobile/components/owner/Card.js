import { View } from 'react-native';
import { themedStyles } from '../themes/theme';

export function Card({ style, ...rest }) {
  return <View style={[useStyles().card, style]} {...rest} />;
}

const useStyles = themedStyles(({ colors, radius, space }) => ({
  card: {
    gap: space.sm,
    padding: space.md,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.line,
  },
}));
