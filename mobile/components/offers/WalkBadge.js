import { View } from 'react-native';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { themedStyles } from '../themes/theme';

/** Minutes from the map's centre carry its crosshair in place of the walker. */
export const walkIcon = (kind) => (kind === 'centre' ? 'crosshairs' : 'walk');

export function WalkBadge({ label, kind, isInline }) {
  const styles = useStyles();
  return (
    <View style={[styles.badge, isInline && styles.inline]}>
      <Icon name={walkIcon(kind)} size={20} />
      <Text variant="caption" weight="bold">
        {label}
      </Text>
    </View>
  );
}

const useStyles = themedStyles(({ colors, radius, space }) => ({
  badge: {
    minWidth: 52,
    alignItems: 'center',
    paddingHorizontal: space.sm,
    paddingVertical: space.xs + space.xxs,
    borderRadius: radius.card,
    backgroundColor: colors.fill,
  },
  inline: { flexDirection: 'row', alignSelf: 'flex-start', gap: space.xs, marginTop: space.xs },
}));
