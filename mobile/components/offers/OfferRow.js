import isDeepEqual from 'fast-deep-equal';
import { memo } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Skeleton } from '../Skeleton';
import { Text } from '../Text';
import { useTextScale } from '../themes/textScale';
import { themedStyles, useTheme } from '../themes/theme';
import { Touchable } from '../Touchable';
import { Picture } from './Picture';
import { Price } from './Price';
import { useOfferText } from './useOfferText';
import { WalkBadge } from './WalkBadge';

/** Under this many points of normal-sized text, the walk badge goes beneath the words. */
const CRAMPED_BELOW = 280;

function CafeLine({ name, text }) {
  const lead = name ?? text.openLine;
  if (!lead && !text.warning) return null;
  return (
    <Text variant="caption" color="muted">
      {lead}
      {lead && text.warning && ' · '}
      {text.warning && (
        <Text variant="caption" color="danger">
          {text.warning}
        </Text>
      )}
    </Text>
  );
}

/**
 * One offer in a list or on a card. `onOpen` gets its id. Under its café's name, pass `hidesCafe`.
 * Each reply brings its offers afresh, so they are compared by what they hold.
 */
export const OfferRow = memo(function OfferRow({ offer, cafe, hidesCafe = false, onOpen, style }) {
  const styles = useStyles();
  const text = useOfferText(offer, cafe);
  const isCramped = useWindowDimensions().width / useTextScale() < CRAMPED_BELOW;
  const walk = text.walkLabel && (
    <WalkBadge label={text.walkLabel} kind={text.walkKind} isInline={isCramped} />
  );
  return (
    <Touchable
      testID="offer-row"
      aria-label={text.sentence}
      onPress={() => onOpen(offer.id)}
      style={[styles.row, style]}
    >
      <View style={[styles.picture, isCramped && styles.atTop]}>
        <Picture photoUrl={cafe.photoUrl} category={offer.category} />
        <Text variant="caption" weight="bold" color="onPrimary" maxScale={1.25} style={styles.badge}>
          {text.badge}
        </Text>
      </View>
      <View style={styles.words}>
        <Text weight="bold">{offer.title}</Text>
        <CafeLine name={hidesCafe ? null : cafe.name} text={text} />
        <Price terms={offer} />
        <Text variant="caption" color="muted">
          {`${text.left} · `}
          <Text variant="caption" color={text.endsFirst ? 'danger' : 'muted'}>
            {text.ends}
          </Text>
        </Text>
        {isCramped && walk}
      </View>
      {!isCramped && walk}
    </Touchable>
  );
}, isDeepEqual);

export function OfferRowSkeleton() {
  const styles = useStyles();
  const { size } = useTheme();
  return (
    <View aria-hidden testID="offer-skeleton" style={styles.row}>
      <Skeleton width={size.picture} height={size.picture} />
      <View style={[styles.words, styles.bones]}>
        <Skeleton width="80%" />
        <Skeleton width="50%" />
        <Skeleton width="65%" />
      </View>
      <Skeleton width={size.button} height={size.button} />
    </View>
  );
}

const useStyles = themedStyles(({ colors, radius, size, space }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingVertical: space.sm,
    borderBottomWidth: 1,
    borderColor: colors.line,
  },
  picture: { width: size.picture, height: size.picture, borderRadius: radius.card, overflow: 'hidden' },
  atTop: { alignSelf: 'flex-start' },
  badge: {
    position: 'absolute',
    top: space.xxs,
    left: space.xxs,
    paddingHorizontal: space.xs + space.xxs,
    borderRadius: radius.tag,
    overflow: 'hidden',
    backgroundColor: colors.primary,
  },
  words: { flex: 1 },
  bones: { gap: space.sm },
}));
