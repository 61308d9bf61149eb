import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Keyboard, ScrollView, View } from 'react-native';
import { useSelector } from 'react-redux';
import { errorText } from '../../../config/errorText';
import { useBackToClose } from '../../../hooks/useBackToClose';
import { useOpenOffer } from '../../../hooks/useOffer';
import { useTabBarClearance } from '../../../navigation/TabBar';
import { EmptyState } from '../../EmptyState';
import { IconRow } from '../../IconRow';
import { Notice } from '../../Notice';
import { OfferRow, OfferRowSkeleton } from '../../offers/OfferRow';
import { selectWalk } from '../../offers/offerText';
import { Text } from '../../Text';
import { themedStyles } from '../../themes/theme';

function Section({ title, children }) {
  if (children.length === 0) return null;
  return (
    <View role="group" aria-label={title}>
      <Text role="heading" aria-level={2} variant="small" weight="medium" color="muted">
        {title}
      </Text>
      {children}
    </View>
  );
}

function CafeResult({ cafe }) {
  const navigation = useNavigation();
  const walk = useSelector((state) => selectWalk(state, cafe)?.sentence);
  return (
    <IconRow
      icon="storefront-outline"
      label={cafe.name}
      detail={[walk, cafe.address].filter(Boolean).join(' · ')}
      onPress={() => navigation.navigate('Cafe', { id: cafe.id })}
    />
  );
}

function Found({ text, results, onPlace, onFilter }) {
  const { t } = useTranslation();
  const openOffer = useOpenOffer();
  const { places, cafes, deals, isPending, error } = results;
  const isEmpty = places.length + deals.length === 0;
  return (
    <>
      {error && (
        <Notice tone="neutral" message={error.isUnreachable ? t('search.offline') : errorText(error)} />
      )}
      {deals.length > 0 && (
        <IconRow icon="map-search-outline" label={t('search.onMap', { text })} onPress={onFilter} />
      )}
      <Section title={t('search.places')}>
        {places.map((place) => (
          <IconRow
            key={`${place.lat},${place.lon},${place.label}`}
            icon="map-marker-outline"
            label={place.label}
            onPress={() => onPlace(place)}
          />
        ))}
      </Section>
      <Section title={t('search.cafes')}>
        {cafes.map((cafe) => (
          <CafeResult key={cafe.id} cafe={cafe} />
        ))}
      </Section>
      <Section title={t('search.deals')}>
        {deals.map(({ offer, cafe }) => (
          <OfferRow key={offer.id} offer={offer} cafe={cafe} onOpen={openOffer} />
        ))}
      </Section>
      {isEmpty && isPending && <OfferRowSkeleton />}
      {isEmpty && !isPending && <EmptyState icon="magnify-close" message={t('search.nothing', { text })} />}
    </>
  );
}

export function SearchResults({ results, onClose, ...found }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const paddingBottom = useTabBarClearance();
  useBackToClose(onClose);
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      onScrollBeginDrag={Keyboard.dismiss}
      contentContainerStyle={[styles.results, { paddingBottom }]}
    >
      {results ? (
        <Found results={results} {...found} />
      ) : (
        <EmptyState icon="magnify" message={t('search.hint')} />
      )}
    </ScrollView>
  );
}

const useStyles = themedStyles(({ space }) => ({
  results: { gap: space.lg, paddingHorizontal: space.lg, paddingTop: space.sm },
}));
