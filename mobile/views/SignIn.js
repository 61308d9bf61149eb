import { maybeCompleteAuthSession } from 'expo-web-browser';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { BandScreen } from '../components/account/BandScreen';
import { AddressStep, CodeStep } from '../components/account/EmailSignIn';
import { ProviderButtons } from '../components/account/ProviderButtons';
import { Button } from '../components/Button';
import { PendingScreen } from '../components/PendingScreen';
import { goToMap } from '../navigation/goToMap';
import { useGoBack } from '../navigation/useGoBack';
import { selectIsSignedIn } from '../redux/slices/session.slice';

/** Leads to the map, or with `after: 'back'` to the screen whose action it interrupted. */
export function SignIn({ navigation, route }) {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const isSignedIn = useSelector(selectIsSignedIn);
  const [email, setEmail] = useState('');
  const [isCodeSent, setIsCodeSent] = useState(false);
  const returns = route.params?.after === 'back';

  useEffect(() => {
    if (!isSignedIn) return;
    if (returns) navigation.goBack();
    else goToMap(navigation);
  }, [navigation, isSignedIn, returns]);

  return (
    <BandScreen title={t('common.appName')}>
      {isCodeSent ? (
        <CodeStep email={email} onBack={() => setIsCodeSent(false)} />
      ) : (
        <>
          <AddressStep email={email} onChangeEmail={setEmail} onSent={() => setIsCodeSent(true)} />
          <ProviderButtons />
          <Button kind="plain" label={t('signIn.asGuest')} onPress={goBack} />
        </>
      )}
    </BandScreen>
  );
}

/** Where a provider's pop-up ends in a browser. It hands the answer to the page that opened it, which closes it. */
export function ProviderReturn() {
  const { t } = useTranslation();
  useEffect(() => {
    maybeCompleteAuthSession();
  }, []);
  return <PendingScreen title={t('signIn.title')} />;
}
