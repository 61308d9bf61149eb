import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { themedStyles } from '../themes/theme';

/** Who is signed in. */
export function AccountCard({ user }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View accessible style={styles.card}>
      <Icon name="account-circle" size={48} color="onPrimary" />
      <View style={styles.words}>
        <Text variant="caption" color="onPrimary">
          {t('profile.signedIn')}
        </Text>
        <Text weight="bold" color="onPrimary" maxScale={1.5}>
          {user.email ?? t('profile.noEmail')}
        </Text>
      </View>
    </View>
  );
}

const useStyles = themedStyles(({ colors, radius, space }) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.lg,
    borderRadius: radius.panel,
    backgroundColor: colors.brand,
  },
  words: { flex: 1 },
}));
