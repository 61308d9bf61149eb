import { View } from 'react-native';
import { Icon } from './Icon';
import { Text } from './Text';
import { useTextScale } from './themes/textScale';
import { themedStyles, useTheme } from './themes/theme';
import { Touchable } from './Touchable';

/** A ruled row: an icon, then `label` and `detail` or any children, then `trailing`. With `onPress` it leads on. */
export function IconRow({ icon, label, detail, color, trailing, onPress, children, ...rest }) {
  const styles = useStyles();
  const { type } = useTheme();
  const textScale = useTextScale();
  const Row = onPress ? Touchable : View;
  return (
    <Row style={styles.row} {...(onPress && { onPress })} {...rest}>
      <View style={[styles.icon, { height: type.body.lineHeight * textScale }]}>
        <Icon name={icon} color={color} />
      </View>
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
    minHeight: size.touch,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingVertical: space.md + space.xxs,
    borderBottomWidth: 1,
    borderBottomColor: colors.line,
  },
  // Level with the first line, however many follow.
  icon: { alignSelf: 'flex-start', justifyContent: 'center' },
  content: { flex: 1 },
}));
