import { Icon } from './Icon';
import { themedStyles } from './themes/theme';
import { Touchable } from './Touchable';

/** An icon in a floating circle, or with `flat` on its own. `label` is what a screen reader says. */
export function RoundButton({ icon, label, color, flat, style, children, ...rest }) {
  const styles = useStyles();
  return (
    <Touchable aria-label={label} style={[styles.button, !flat && styles.floating, style]} {...rest}>
      <Icon name={icon} color={color} />
      {children}
    </Touchable>
  );
}

const useStyles = themedStyles(({ colors, radius, shadow, size }) => ({
  button: {
    width: size.touch,
    height: size.touch,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
  },
  floating: { backgroundColor: colors.surface, ...shadow.soft },
}));
