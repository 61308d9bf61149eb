import { View } from 'react-native';
import { Icon } from './Icon';
import { Text } from './Text';
import { themedStyles, useTheme } from './themes/theme';
import { TONES } from './themes/tones';

/** A small fact that cannot be tapped. */
export function Tag({ label, tone = 'neutral', icon, maxScale }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { fill, ink } = TONES[tone];
  return (
    <View style={[styles.tag, { backgroundColor: colors[fill] }]}>
      {icon && <Icon name={icon} size={14} color={ink} />}
      <Text variant="caption" weight="medium" color={ink} maxScale={maxScale} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const useStyles = themedStyles(({ radius, space }) => ({
  tag: {
    flexDirection: 'row',
    alignItems: 'center',
    maxWidth: '100%',
    gap: space.xs,
    paddingHorizontal: space.sm + space.xxs,
    paddingVertical: space.xs,
    borderRadius: radius.card,
  },
  label: { flexShrink: 1 },
}));
