import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { themedStyles, useTheme } from '../themes/theme';
import { TONES } from '../themes/tones';
import { STATUS_LOOKS } from './codeText';

const VEIL_HEIGHT = 220;

/** A veil in the QR's place, once the code is of no more use. */
export function ClosedCode({ value, status, label, when }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const { tone, icon } = STATUS_LOOKS[status];
  const { fill, ink } = TONES[tone];
  return (
    <>
      <View accessible role="alert" style={[styles.veil, { backgroundColor: colors[fill] }]}>
        <Icon name={icon} size={72} color={ink} />
        <Text variant="title" color={ink} centred>
          {label}
        </Text>
        <Text variant="small" color={ink} centred>
          {t(`code.${status}`, { when })}
        </Text>
      </View>
      <Text variant="title" color="muted" centred maxScale={1.25} style={styles.value}>
        {value}
      </Text>
    </>
  );
}

const useStyles = themedStyles(({ radius, space }) => ({
  veil: {
    minHeight: VEIL_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    padding: space.lg,
    borderRadius: radius.card,
  },
  value: { letterSpacing: space.xs, textDecorationLine: 'line-through' },
}));
