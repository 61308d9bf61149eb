import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import { SECOND } from '../../rules/time.js';
import { errorText } from '../config/errorText';
import { Icon } from './Icon';
import { Text } from './Text';
import { themedStyles, useTheme } from './themes/theme';
import { Touchable } from './Touchable';

const TO_READ_MS = 4 * SECOND;
const TO_TAP_MS = 8 * SECOND;

/** `detail` is a second line; `onPress` makes it lead somewhere. */
export function showMessage(message, { detail, icon = 'check-circle-outline', onPress } = {}) {
  const visibilityTime = onPress ? TO_TAP_MS : TO_READ_MS;
  Toast.show({ text1: message, text2: detail, visibilityTime, props: { icon, onPress } });
}

export const showError = (error) => showMessage(errorText(error), { icon: 'alert-circle-outline' });

const LOOK = { variant: 'small', color: 'background', maxScale: 1.5 };

function Message({ text1, text2, isVisible, props }) {
  const styles = useStyles();
  if (!isVisible) return null;
  const press = () => {
    Toast.hide();
    props.onPress?.();
  };
  return (
    <Touchable role="alert" onPress={press} style={styles.toast}>
      <Icon name={props.icon} color="background" />
      <View style={styles.text}>
        <Text {...LOOK} weight="bold">
          {text1}
        </Text>
        {text2 && <Text {...LOOK}>{text2}</Text>}
      </View>
    </Touchable>
  );
}

const KINDS = { message: (toast) => <Message {...toast} /> };

export function Toasts() {
  const { space } = useTheme();
  return <Toast config={KINDS} type="message" topOffset={useSafeAreaInsets().top + space.md} />;
}

const useStyles = themedStyles(({ colors, radius, shadow, size, space }) => ({
  toast: {
    width: '92%',
    maxWidth: size.page,
    minHeight: size.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.md,
    borderRadius: radius.card,
    backgroundColor: colors.text,
    ...shadow.raised,
  },
  text: { flex: 1 },
}));
