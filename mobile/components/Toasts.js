import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import { errorText } from '../config/errorText';
import { Icon } from './Icon';
import { Text } from './Text';
import { themedStyles, useTheme } from './themes/theme';
import { Touchable } from './Touchable';

/** `detail` is a second line; `onPress` makes it lead somewhere. */
export function showMessage(message, { detail, icon = 'check-circle-outline', onPress } = {}) {
  Toast.show({ type: 'message', text1: message, text2: detail, props: { icon, onPress } });
}

export const showError = (error) => showMessage(errorText(error), { icon: 'alert-circle-outline' });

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
      <Text variant="small" weight="medium" color="background" style={styles.text}>
        {text2 ? `${text1}\n${text2}` : text1}
      </Text>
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
