import { View } from 'react-native';
import { Icon } from './Icon';
import { Text } from './Text';
import { themedStyles } from './themes/theme';
import { Touchable } from './Touchable';

/** A ruled row: an icon, then `label` and `detail` or any children, then `trailing`. With `onPress` it leads on. */
export function IconRow({ icon, label, detail, color, trailing, onPress, children, ...rest }) {
  const styles = useStyles();
  const Row = onPress ? Touchable : View;
  return (
    <Row style={styles.row} {...(onPress && { onPress })} {...rest}>
      <Icon name={icon} color={color} />
      <View style={styles.content}>
        {label && <Text color={color}>{label}</Text>}
        {detail && (
          <Text variant="small" color="muted">
            {detail}
          </Text>
        )}
        {children}
      </View>
      {trailing ?? (onPress && <Icon name="chevron-right" color="muted" />)}
    </Row>
  );
}

const useStyles = themedStyles(({ colors, size, space }) => ({
  row: {
    minHeight: size.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingVertical: space.md,
    borderBottomWidth: 1,
    borderBottomColor: colors.line,
  },
  content: { flex: 1 },
}));
