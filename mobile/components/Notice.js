import { View } from 'react-native';
import { Icon } from './Icon';
import { Text } from './Text';
import { themedStyles, useTheme } from './themes/theme';
import { TONES } from './themes/tones';
import { Touchable } from './Touchable';

/** A band that tells the user something, with at most one thing to do about it. */
export function Notice({
  message,
  icon = 'information-outline',
  tone = 'brand',
  actionLabel,
  onAction,
  maxScale,
  style,
}) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { fill, ink } = TONES[tone];
  return (
    <View role="status" style={[styles.notice, { backgroundColor: colors[fill] }, style]}>
      <Icon name={icon} color={ink} />
      <Text variant="small" color={ink} maxScale={maxScale} style={styles.message}>
        {message}
      </Text>
      {onAction && (
        <Touchable onPress={onAction} style={styles.action}>
          <Text variant="small" weight="bold" color={ink} maxScale={maxScale} style={styles.actionLabel}>
            {actionLabel}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const useStyles = themedStyles(({ radius, size, space }) => ({
  notice: {
    minHeight: size.touch,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    borderRadius: radius.card,
  },
  message: { flex: 1, paddingVertical: space.sm },
  action: { minHeight: size.touch, minWidth: size.touch, maxWidth: '40%', justifyContent: 'center' },
  actionLabel: { textDecorationLine: 'underline', textAlign: 'right' },
}));
