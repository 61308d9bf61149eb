import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Notice } from '../../components/Notice';
import { OfflineTag } from '../../components/OfflineTag';
import { CardList } from '../../components/owner/CardList';
import { PanelOfferCard } from '../../components/owner/PanelOfferCard';
import { useOfferActions } from '../../components/owner/useOfferActions';
import { RoundButton } from '../../components/RoundButton';
import { Screen } from '../../components/Screen';
import { Tag } from '../../components/Tag';
import { Wrap } from '../../components/Wrap';
import { dateTimeText } from '../../config/format';
import { useRefreshing } from '../../hooks/useRefreshing';
import { usePanelOffersQuery } from '../../redux/api/panel';
import { selectNow } from '../../redux/slices/clock.slice';

export function PanelOffers({ cafe, subscription, navigation }) {
  const { t } = useTranslation();
  const query = usePanelOffersQuery(undefined, useRefreshing());
  const { onAction, dialog } = useOfferActions();
  const planEnd = useSelector((state) => dateTimeText(subscription.expiresAt, selectNow(state)));

  const header = (
    <>
      <Wrap>
        <Tag icon="calendar-check-outline" label={t('panel.planEnds', { when: planEnd })} />
        <OfflineTag />
      </Wrap>
      {cafe.status === 'suspended' && <Notice tone="danger" message={t('panel.suspended')} />}
      <Button icon="plus" label={t('editor.newOffer')} onPress={() => navigation.navigate('OfferEditor')} />
    </>
  );
  return (
    <Screen
      isTab
      hasBack
      scrolls={false}
      title={cafe.name}
      action={
        <RoundButton
          icon="store-edit-outline"
          label={t('cafeForm.title')}
          onPress={() => navigation.navigate('CafeEditor')}
        />
      }
    >
      <CardList
        query={query}
        header={header}
        empty={
          <EmptyState icon="tag-outline" message={t('panel.noOffers')} detail={t('panel.noOffersDetail')} />
        }
        renderItem={({ item }) => <PanelOfferCard offer={item} onAction={onAction} />}
      />
      {dialog}
    </Screen>
  );
}
