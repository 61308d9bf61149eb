import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSelector } from 'react-redux';
import { SignInInvitation } from '../components/account/SignInInvitation';
import { CodeRow, NoCodes } from '../components/codes/CodeRow';
import { OfflineTag } from '../components/OfflineTag';
import { Screen } from '../components/Screen';
import { useCodes } from '../hooks/useCodes';
import { selectIsSignedIn } from '../redux/slices/session.slice';

export function MyCodes() {
  const { t } = useTranslation();
  const { codes, ...request } = useCodes();
  const isSignedIn = useSelector(selectIsSignedIn);
  return (
    <Screen title={t('profile.myCodes')} action={<OfflineTag />} scrolls={false}>
      <FlatList
        data={codes}
        renderItem={({ item }) => <CodeRow code={item} />}
        ListEmptyComponent={
          isSignedIn ? (
            <NoCodes {...request} />
          ) : (
            <SignInInvitation icon="qrcode" message={t('code.signInToSee')} />
          )
        }
        contentContainerStyle={{ paddingBottom: useSafeAreaInsets().bottom }}
      />
    </Screen>
  );
}
