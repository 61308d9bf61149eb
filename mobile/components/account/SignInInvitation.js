import { useTranslation } from 'react-i18next';
import { useSignInFirst } from '../../hooks/useSignInFirst';
import { Button } from '../Button';
import { EmptyState } from '../EmptyState';

/** Stands in for what only an account has. Signing in comes back here, unless `onSignIn` leads elsewhere. */
export function SignInInvitation({ onSignIn, ...emptyState }) {
  const { t } = useTranslation();
  const signInFirst = useSignInFirst();
  return (
    <EmptyState {...emptyState}>
      <Button label={t('signIn.title')} onPress={onSignIn ?? (() => signInFirst())} />
    </EmptyState>
  );
}
