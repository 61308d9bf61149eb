import { setStringAsync } from 'expo-clipboard';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { RoundButton } from '../RoundButton';
import { Text } from '../Text';
import { themedStyles, useTheme } from '../themes/theme';
import { showMessage } from '../Toasts';
import { Countdown } from './Countdown';

const QR_SIZE = 220;
// Small screens keep room for the value and the countdown.
const QR_SHARE_OF_WIDTH = 0.57;
const QR_SHARE_OF_HEIGHT = 0.27;

/** What the till reads: the QR, dark on white in either theme, and the value. */
export function OpenCode({ code }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const { width, height } = useWindowDimensions();
  const qrSize = Math.floor(Math.min(QR_SIZE, width * QR_SHARE_OF_WIDTH, height * QR_SHARE_OF_HEIGHT));

  async function copy() {
    if (await setStringAsync(code.value)) showMessage(t('code.copied'));
  }

  return (
    <View style={styles.code}>
      <View accessible role="img" aria-label={t('code.qr')} style={styles.quietZone}>
        <QRCode value={code.value} size={qrSize} color={colors.ink} backgroundColor={colors.white} ecl="H" />
      </View>
      <View style={styles.valueRow}>
        <Text testID="code-value" variant="display" maxScale={1} style={styles.value}>
          {code.value}
        </Text>
        <RoundButton flat icon="content-copy" color="muted" label={t('code.copy')} onPress={copy} />
      </View>
      <Countdown code={code} />
    </View>
  );
}

const useStyles = themedStyles(({ colors, radius, space }) => ({
  code: { gap: space.sm },
  quietZone: {
    alignSelf: 'center',
    padding: space.lg + space.xs,
    borderRadius: radius.card,
    backgroundColor: colors.white,
  },
  valueRow: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center' },
  value: { letterSpacing: space.xs + space.xxs },
}));
