import { useTranslation } from 'react-i18next';
import { shallowEqual, useSelector } from 'react-redux';
import { CafeDetails } from '../components/cafes/CafeDetails';
import { DirectionsButton } from '../components/cafes/DirectionsButton';
import { FailedState } from '../components/EmptyState';
import { Heart } from '../components/favourites/Heart';
import { Notice } from '../components/Notice';
import { DemoNotice } from '../components/offers/OfferNotices';
import { OfferRow, OfferRowSkeleton } from '../components/offers/OfferRow';
import { selectWalk } from '../components/offers/offerText';
import { Picture } from '../components/offers/Picture';
import { walkIcon } from '../components/offers/WalkBadge';
import { OfflineTag } from '../components/OfflineTag';
import { PendingScreen } from '../components/PendingScreen';
import { PictureScreen } from '../components/PictureScreen';
import { Section } from '../components/Section';
import { Tag } from '../components/Tag';
import { Text } from '../components/Text';
import { Wrap } from '../components/Wrap';
import { useCafe } from '../hooks/useCafe';
import { useOpenOffer } from '../hooks/useOffer';

function Deals({ cafe, offers, isWhole, error, refetch }) {
  const { t } = useTranslation();
  const openOffer = useOpenOffer();
  if (offers.length > 0) {
    return offers.map((offer) => (
      <OfferRow key={offer.id} hidesCafe offer={offer} cafe={cafe} onOpen={openOffer} />
    ));
  }
  if (isWhole) return <Text color="muted">{t('cafe.noDeals')}</Text>;
  return error ? <FailedState error={error} onRetry={refetch} /> : <OfferRowSkeleton />;
}

export function Cafe({ route }) {
  const { t } = useTranslation();
  const page = useCafe(route.params.id);
  const { cafe, offers, error, refetch } = page;
  const walk = useSelector((state) => cafe && selectWalk(state, cafe), shallowEqual);
  if (!cafe) return <PendingScreen title={t('cafe.title')} error={error} onRetry={refetch} />;

  return (
    <PictureScreen
      title={cafe.name}
      picture={<Picture size="large" photoUrl={cafe.photoUrl} category={offers[0]?.category} />}
      actions={<Heart cafe={cafe} />}
      footer={<DirectionsButton cafe={cafe} />}
    >
      <Text role="heading" variant="title">
        {cafe.name}
      </Text>
      <Wrap>
        {walk && <Tag icon={walkIcon(walk.kind)} label={walk.sentence} />}
        <OfflineTag />
      </Wrap>
      {cafe.status === 'suspended' && <Notice tone="danger" message={t('cafe.suspended')} />}
      <Section title={t('cafe.deals')}>
        <Deals {...page} />
      </Section>
      <CafeDetails showsWeek cafe={cafe} />
      <DemoNotice />
    </PictureScreen>
  );
}
