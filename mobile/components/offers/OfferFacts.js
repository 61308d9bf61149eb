import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { shallowEqual, useSelector } from 'react-redux';
import { clockText, dateText, daysFrom } from '../../config/format';
import { selectNow } from '../../redux/slices/clock.slice';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { useTextScale } from '../themes/textScale';
import { themedStyles } from '../themes/theme';
import { Wrap } from '../Wrap';
import { selectWalk } from './offerText';
import { walkIcon } from './WalkBadge';

const FACT_WIDTH = 84;

function Fact({ icon, value, caption }) {
  const styles = useStyles();
  return (
    <View accessible style={[styles.fact, { flexBasis: FACT_WIDTH * useTextScale() }]}>
      <Icon name={icon} size={20} />
      <Text variant="heading">{value}</Text>
      <Text variant="caption" color="muted" centred>
        {caption}
      </Text>
    </View>
  );
}

/** The walk, the remaining uses and the end, side by side. */
export function OfferFacts({ offer, cafe }) {
  const { t } = useTranslation();
  const now = useSelector(selectNow);
  const walk = useSelector((state) => selectWalk(state, cafe), shallowEqual);
  const endsToday = daysFrom(now, offer.endsAt) === 0;
  return (
    <Wrap style={useStyles().facts}>
      {walk && <Fact icon={walkIcon(walk.kind)} value={walk.label} caption={t(`walk.${walk.kind}`)} />}
      <Fact icon="ticket-confirmation-outline" value={offer.remainingUses} caption={t('offer.remaining')} />
      <Fact
        icon="clock-outline"
        value={clockText(offer.endsAt)}
        caption={endsToday ? t('offer.endsToday') : t('offer.endsOn', { date: dateText(offer.endsAt, now) })}
      />
    </Wrap>
  );
}

const useStyles = themedStyles(({ colors, radius, space }) => ({
  facts: { alignItems: 'stretch' },
  fact: {
    flexGrow: 1,
    alignItems: 'center',
    padding: space.sm,
    borderRadius: radius.card,
    backgroundColor: colors.fill,
  },
}));
