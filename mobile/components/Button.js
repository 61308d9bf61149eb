import { ActivityIndicator } from 'react-native';
import { Icon } from './Icon';
import { Text } from './Text';
import { themedStyles, useTheme } from './themes/theme';
import { Touchable } from './Touchable';

const KINDS = {
  primary: { fill: 'primary', ink: 'onPrimary' },
  secondary: { fill: 'fill', ink: 'text' },
  danger: { fill: 'dangerFill', ink: 'danger' },
  plain: { ink: 'accent' },
};

export function Button({ label, kind = 'primary', icon, busy = false, disabled, style, ...rest }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { fill, ink } = KINDS[kind];
  return (
    <Touchable
      aria-busy={busy}
      disabled={disabled || busy}
      style={[styles.button, { backgroundColor: colors[fill] }, style]}
      {...rest}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={colors[ink]} />
      ) : (
        icon && <Icon name={icon} size={20} color={ink} />
      )}
      <Text weight="bold" color={ink} centred style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = themedStyles(({ radius, size, space }) => ({
  button: {
    minHeight: size.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
    borderRadius: radius.round,
  },
  label: { flexShrink: 1 },
}));
