import { View } from 'react-native';
import { themedStyles } from './themes/theme';

/** Lays tags, chips or words in a line that wraps. */
export function Wrap({ style, ...rest }) {
  return <View style={[useStyles().wrap, style]} {...rest} />;
}

const useStyles = themedStyles(({ space }) => ({
  wrap: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.sm },
}));
