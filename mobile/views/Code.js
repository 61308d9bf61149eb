import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { shallowEqual, useSelector } from 'react-redux';
import { BandScreen } from '../components/account/BandScreen';
import { SignInInvitation } from '../components/account/SignInInvitation';
import { Button } from '../components/Button';
import { DirectionsButton } from '../components/cafes/DirectionsButton';
import { CancelButton } from '../components/codes/CancelButton';
import { ClosedCode } from '../components/codes/ClosedCode';
import { selectCodeText } from '../components/codes/codeText';
import { OpenCode } from '../components/codes/OpenCode';
import { MapButton } from '../components/MapButton';
import { OfflineTag } from '../components/OfflineTag';
import { PendingScreen } from '../components/PendingScreen';
import { Screen } from '../components/Screen';
import { SideBySide } from '../components/SideBySide';
import { Text } from '../components/Text';
import { themedStyles } from '../components/themes/theme';
import { moneyText } from '../config/format';
import { useCodes } from '../hooks/useCodes';
import { useHasLargeText } from '../navigation/layout';
import { selectIsSignedIn } from '../redux/slices/session.slice';

const NOT_FOUND = { key: 'not_found' };

/** The terms that the code was claimed with. */
function Terms({ code, isOpen }) {
  const { t } = useTranslation();
  const isGift = code.type === 'gift';
  return (
    <View style={useStyles().terms}>
      <Text role="heading" aria-level={2} variant="heading" centred>
        {code.title}
      </Text>
      <Text variant="small" color="muted" centred>
        {`${code.cafe.name} · ${isOpen && !isGift ? t('code.pay') : ''}`}
        <Text variant="small" weight="bold">
          {isGift ? code.giftText : moneyText(code.dealPrice)}
        </Text>
      </Text>
      <OfflineTag />
    </View>
  );
}

function CodeCard({ code, navigation }) {
  const { t } = useTranslation();
  const text = useSelector((state) => selectCodeText(state, code), shallowEqual);
  const isOpen = text.status === 'open';
  // The till must not wait for a scroll past enlarged words.
  const isCodeFirst = useHasLargeText();
  const terms = <Terms code={code} isOpen={isOpen} />;
  const toOffer = () => navigation.popTo('Offer', { id: code.offerId });

  const footers = {
    open: (
      <SideBySide favoursLast>
        <CancelButton code={code} />
        <DirectionsButton cafe={code.cafe} />
      </SideBySide>
    ),
    redeemed: <MapButton label={t('common.backToMap')} />,
  };
  return (
    <BandScreen
      title={t(isOpen ? 'code.showAtTill' : 'code.title')}
      footer={footers[text.status] ?? <Button label={t('code.toOffer')} onPress={toOffer} />}
    >
      {!isCodeFirst && terms}
      {isOpen ? <OpenCode code={code} /> : <ClosedCode value={code.value} {...text} />}
      {isCodeFirst && terms}
    </BandScreen>
  );
}

export function Code({ navigation, route }) {
  const { t } = useTranslation();
  const isSignedIn = useSelector(selectIsSignedIn);
  const { codes, isWhole, error, refetch } = useCodes();
  const code = codes.find(({ id }) => id === route.params.id);
  if (code) return <CodeCard code={code} navigation={navigation} />;
  if (isSignedIn)
    return <PendingScreen title={t('code.title')} error={isWhole ? NOT_FOUND : error} onRetry={refetch} />;
  return (
    <Screen title={t('code.title')}>
      <SignInInvitation icon="qrcode" message={t('code.signInToSee')} />
    </Screen>
  );
}

const useStyles = themedStyles(({ space }) => ({ terms: { alignItems: 'center', gap: space.xxs } }));
