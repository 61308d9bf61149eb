import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { AccountCard } from '../components/account/AccountCard';
import { BusinessRows } from '../components/account/BusinessRows';
import { LeavingRows } from '../components/account/LeavingRows';
import { NotificationRow } from '../components/account/NotificationRow';
import { SignInInvitation } from '../components/account/SignInInvitation';
import { Button } from '../components/Button';
import { CodeRow, NoCodes } from '../components/codes/CodeRow';
import { OfflineTag } from '../components/OfflineTag';
import { Screen } from '../components/Screen';
import { Section } from '../components/Section';
import { useCodes } from '../hooks/useCodes';
import { selectOpenCodeCount } from '../redux/slices/codes.slice';
import { selectUser } from '../redux/slices/session.slice';

const RECENT_CODES = 4;

function RecentCodes({ onSeeAll }) {
  const { t } = useTranslation();
  const { codes, ...request } = useCodes();
  const shown = codes.slice(0, Math.max(RECENT_CODES, useSelector(selectOpenCodeCount)));
  return (
    <Section title={t('profile.myCodes')}>
      {shown.map((code) => (
        <CodeRow key={code.id} code={code} />
      ))}
      {codes.length === 0 && <NoCodes {...request} />}
      {codes.length > shown.length && (
        <Button kind="plain" label={t('profile.allCodes')} onPress={onSeeAll} />
      )}
    </Section>
  );
}

export function Profile({ navigation }) {
  const { t } = useTranslation();
  const user = useSelector(selectUser);
  return (
    <Screen isTab title={t('profile.title')} action={<OfflineTag />}>
      {user ? (
        <>
          <AccountCard user={user} />
          <RecentCodes onSeeAll={() => navigation.navigate('MyCodes')} />
        </>
      ) : (
        <SignInInvitation
          icon="account-circle-outline"
          message={t('profile.guest')}
          detail={t('signIn.why')}
          onSignIn={() => navigation.navigate('SignIn')}
        />
      )}
      {/* One place in the tree for guests and users, so that "Add your café" goes on after signing in. */}
      <Section title={user && t('profile.account')}>
        {user && <NotificationRow />}
        <BusinessRows />
        {user && <LeavingRows />}
      </Section>
    </Screen>
  );
}
