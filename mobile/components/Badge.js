import { View } from 'react-native';
import { Text } from './Text';
import { themedStyles } from './themes/theme';

const BADGE_SIZE = 20;

/** A count on the corner of an icon. It keeps its size, so that it never hides the icon. */
export function Badge({ count, style }) {
  return (
    <View style={[useStyles().badge, style]}>
      <Text variant="caption" weight="bold" color="white" maxScale={1}>
        {count > 99 ? '99+' : count}
      </Text>
    </View>
  );
}

const useStyles = themedStyles(({ colors, radius, space }) => ({
  badge: {
    minWidth: BADGE_SIZE,
    height: BADGE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.xs,
    borderRadius: radius.round,
    borderWidth: 1,
    borderColor: colors.white,
    backgroundColor: colors.ink,
  },
}));
