import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CafeDetails } from '../components/cafes/CafeDetails';
import { CafeLink } from '../components/cafes/CafeLink';
import { ClaimBar } from '../components/codes/ClaimBar';
import { Heart } from '../components/favourites/Heart';
import { OfferFacts } from '../components/offers/OfferFacts';
import { DemoNotice, OfferWarning } from '../components/offers/OfferNotices';
import { Picture } from '../components/offers/Picture';
import { Price } from '../components/offers/Price';
import { SavingTag } from '../components/offers/SavingTag';
import { ShareButton } from '../components/offers/ShareButton';
import { OfflineTag } from '../components/OfflineTag';
import { PendingScreen } from '../components/PendingScreen';
import { PictureScreen } from '../components/PictureScreen';
import { Tag } from '../components/Tag';
import { Text } from '../components/Text';
import { Wrap } from '../components/Wrap';
import { useOffer } from '../hooks/useOffer';

export function Offer({ route }) {
  const { t } = useTranslation();
  const { offer, cafe, myCode, error, refetch } = useOffer(route.params.id);
  if (!offer) return <PendingScreen title={t('offer.title')} error={error} onRetry={refetch} />;

  return (
    <PictureScreen
      title={offer.title}
      picture={<Picture size="large" photoUrl={cafe.photoUrl} category={offer.category} />}
      actions={
        <>
          <ShareButton offer={offer} cafe={cafe} />
          <Heart cafe={cafe} />
        </>
      }
      footer={<ClaimBar offer={offer} cafe={cafe} myCode={myCode} />}
    >
      <Wrap>
        <Tag label={t(`categories.${offer.category}`)} />
        <OfflineTag />
      </Wrap>
      <View>
        <Text role="heading" variant="title">
          {offer.title}
        </Text>
        <CafeLink cafe={cafe} />
      </View>
      <Price isLarge terms={offer}>
        <SavingTag offer={offer} />
      </Price>
      <OfferWarning offer={offer} cafe={cafe} />
      <OfferFacts offer={offer} cafe={cafe} />
      <CafeDetails cafe={cafe} />
      <DemoNotice />
    </PictureScreen>
  );
}
