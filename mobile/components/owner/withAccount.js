import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { useRefreshing } from '../../hooks/useRefreshing';
import { useMeQuery } from '../../redux/api/me';
import { selectIsSignedIn } from '../../redux/slices/session.slice';
import { SignInInvitation } from '../account/SignInInvitation';
import { EmptyState } from '../EmptyState';
import { MapButton } from '../MapButton';
import { PendingScreen } from '../PendingScreen';
import { Screen } from '../Screen';

export const ownsCafe = (me) => me.cafe != null;
export const isAdmin = (me) => me.user.role === 'admin';

/** Gives `View` the signed-in account as `me`. A link or a reload can bring anyone here, so it checks first. */
export function withAccount(View, { titleKey, isAllowed = () => true }) {
  return function ScreenWithAccount(props) {
    const { t } = useTranslation();
    const isSignedIn = useSelector(selectIsSignedIn);
    const { data: me, error, refetch } = useMeQuery(undefined, { ...useRefreshing(), skip: !isSignedIn });
    if (isSignedIn && !me) return <PendingScreen title={t(titleKey)} error={error} onRetry={refetch} />;
    if (isSignedIn && isAllowed(me)) return <View {...props} me={me} />;
    return (
      <Screen title={t(titleKey)}>
        {isSignedIn ? (
          <EmptyState icon="lock-outline" message={t('refusals.forbidden')}>
            <MapButton />
          </EmptyState>
        ) : (
          <SignInInvitation icon="storefront-outline" message={t('refusals.signed_out')} />
        )}
      </Screen>
    );
  };
}
