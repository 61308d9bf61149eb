import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { useSignInFirst } from '../../hooks/useSignInFirst';
import { useMeQuery } from '../../redux/api/me';
import { selectUser } from '../../redux/slices/session.slice';
import { IconRow } from '../IconRow';

function businessWords(t, user, { cafe, application } = {}) {
  if (cafe || user?.role === 'owner') return { label: t('profile.panel'), detail: cafe?.name };
  if (application?.status === 'pending' || application?.status === 'rejected') {
    return { label: t('profile.application'), detail: t(`profile.${application.status}`) };
  }
  return { label: t('profile.addCafe'), detail: t('profile.addCafeDetail') };
}

/** The way to the owner's side, as far as this account has come, and a reviewer's way to the review. */
export function BusinessRows() {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const signInFirst = useSignInFirst();
  const user = useSelector(selectUser);
  const { currentData: account } = useMeQuery(undefined, { skip: !user });
  return (
    <>
      <IconRow
        icon="storefront-outline"
        {...businessWords(t, user, account)}
        onPress={() => signInFirst(() => navigate('Business'))}
      />
      {user?.role === 'admin' && (
        <IconRow
          icon="clipboard-check-outline"
          label={t('profile.review')}
          onPress={() => navigate('Review')}
        />
      )}
    </>
  );
}
