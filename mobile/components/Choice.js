import { Icon } from './Icon';
import { Text } from './Text';
import { themedStyles } from './themes/theme';
import { Touchable } from './Touchable';

/** A chip that is on or off. `role` is 'radio' for one of several. */
export function Choice({ label, icon, isChosen, role = 'checkbox', ...rest }) {
  const styles = useStyles();
  const ink = isChosen ? 'onPrimary' : 'text';
  return (
    <Touchable
      role={role}
      aria-checked={isChosen}
      style={[styles.chip, icon && styles.withIcon, isChosen && styles.chosen]}
      {...rest}
    >
      {icon && <Icon name={icon} size={18} color={ink} />}
      <Text variant="small" weight="medium" color={ink} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = themedStyles(({ colors, radius, size, space }) => ({
  chip: {
    minHeight: size.touch,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.lg,
    borderRadius: radius.chip,
    backgroundColor: colors.fill,
  },
  withIcon: { paddingLeft: space.sm + space.xxs, paddingRight: space.md },
  chosen: { backgroundColor: colors.primary },
  label: { flexShrink: 1 },
}));
