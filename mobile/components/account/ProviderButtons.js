import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useProvidersQuery, useSignInWithProviderMutation } from '../../redux/api/auth';
import { askProvider } from '../../services/identityProviders';
import { RoundButton } from '../RoundButton';
import { Text } from '../Text';
import { themedStyles } from '../themes/theme';
import { showError } from '../Toasts';

/** A button for each provider that the server has set up. */
export function ProviderButtons() {
  const { t } = useTranslation();
  const styles = useStyles();
  const { providers = [] } = useProvidersQuery().data ?? {};
  const [signIn] = useSignInWithProviderMutation();
  const [isBusy, setIsBusy] = useState(false);
  if (providers.length === 0) return null;

  async function signInWith(provider) {
    setIsBusy(true);
    try {
      const proof = await askProvider(provider);
      if (proof) await signIn({ name: provider.name, ...proof }).unwrap();
    } catch (error) {
      showError(error.key ? error : { key: 'bad_identity' });
    }
    setIsBusy(false);
  }

  return (
    <>
      <Text variant="small" color="muted" centred>
        {t('signIn.or')}
      </Text>
      <View style={styles.row}>
        {providers.map((provider) => (
          <RoundButton
            key={provider.name}
            flat
            icon={provider.name}
            color="background"
            label={t(`signIn.${provider.name}`)}
            disabled={isBusy}
            onPress={() => signInWith(provider)}
            style={styles.button}
          />
        ))}
      </View>
    </>
  );
}

const useStyles = themedStyles(({ colors, size, space }) => ({
  row: { flexDirection: 'row', justifyContent: 'center', gap: space.lg },
  button: { width: size.button, height: size.button, backgroundColor: colors.text },
}));
