import { useTranslation } from 'react-i18next';
import { FlatList, ScrollView, View } from 'react-native';
import { useSelector } from 'react-redux';
import { usePinOffers } from '../../hooks/map/usePinOffers';
import { useBackToClose } from '../../hooks/useBackToClose';
import { useOpenOffer } from '../../hooks/useOffer';
import { CafeLink } from '../cafes/CafeLink';
import { OfferRow, OfferRowSkeleton } from '../offers/OfferRow';
import { selectWalk } from '../offers/offerText';
import { OfflineTag } from '../OfflineTag';
import { RoundButton } from '../RoundButton';
import { Text } from '../Text';
import { themedStyles, useTheme } from '../themes/theme';

/** How much of the next card shows, which is what says that they swipe. */
const PEEK = 28;

function Heading({ pin, entries, isPending }) {
  const { t } = useTranslation();
  const walk = useSelector((state) => selectWalk(state, pin)?.sentence);
  const cafe = pin.cafeId && entries[0]?.cafe;
  const cafeCount = new Set(entries.map((entry) => entry.cafe.id)).size;
  const deals = t('map.deals', { count: isPending ? pin.count : entries.length });
  return (
    <View style={useStyles().titles}>
      {cafe ? (
        <CafeLink cafe={cafe} variant="heading" color="text" maxScale={1.3} />
      ) : (
        <Text role="heading" variant="heading" maxScale={1.3}>
          {cafeCount > 0 ? t('map.cafesHere', { count: cafeCount }) : t('list.title')}
        </Text>
      )}
      <Text variant="caption" color="muted" maxScale={1.3}>
        {[deals, walk].filter(Boolean).join(' · ')}
      </Text>
    </View>
  );
}

/** The chosen pin's offers, as cards that swipe sideways. */
export function PinCards({ pin, rows, width, onClose, onHeight, style }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { space } = useTheme();
  const openOffer = useOpenOffer();
  const { entries, isPending } = usePinOffers(pin, rows);
  const cardWidth = width - 2 * space.md - (entries.length > 1 ? PEEK : 0);
  useBackToClose(onClose);

  const toCard = ({ item: { offer, cafe } }) => (
    <OfferRow
      offer={offer}
      cafe={cafe}
      hidesCafe={Boolean(pin.cafeId)}
      onOpen={openOffer}
      style={[styles.card, { width: cardWidth }]}
    />
  );

  return (
    <View
      testID="pin-cards"
      style={[styles.panel, { width }, style]} // Under another screen it has no size.
      onLayout={({ nativeEvent: { layout } }) => layout.height > 0 && onHeight(layout.height)}
    >
      <View style={styles.heading}>
        <Heading pin={pin} entries={entries} isPending={isPending} />
        <OfflineTag maxScale={1} />
        <RoundButton flat icon="close" label={t('common.close')} onPress={onClose} />
      </View>
      <ScrollView>
        {entries.length === 0 && (
          <View style={styles.cards}>
            {isPending ? <OfferRowSkeleton /> : <Text color="muted">{t('cafe.noDeals')}</Text>}
          </View>
        )}
        <FlatList
          horizontal
          data={entries}
          keyExtractor={({ offer }) => offer.id}
          renderItem={toCard}
          initialNumToRender={2}
          snapToInterval={cardWidth + space.sm}
          decelerationRate="fast"
          showsHorizontalScrollIndicator={false}
          contentContainerStyle={styles.cards}
        />
      </ScrollView>
    </View>
  );
}

const useStyles = themedStyles(({ colors, radius, shadow, space }) => ({
  panel: {
    position: 'absolute',
    maxHeight: '55%',
    paddingBottom: space.md,
    borderRadius: radius.panel,
    borderWidth: 2,
    // The same ring as the chosen pin's.
    borderColor: colors.primary,
    overflow: 'hidden',
    backgroundColor: colors.surface,
    ...shadow.raised,
  },
  heading: { flexDirection: 'row', alignItems: 'center', padding: space.xs, paddingLeft: space.md },
  titles: { flex: 1, paddingVertical: space.xs },
  cards: { gap: space.sm, paddingHorizontal: space.md },
  card: { flexGrow: 1, paddingHorizontal: space.sm, borderWidth: 1, borderRadius: radius.card },
}));
