import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { offerStatusAt } from '../../../rules/offers.js';
import { toMillis } from '../../../rules/time.js';
import { useHasLargeText } from '../../navigation/layout';
import { selectNow } from '../../redux/slices/clock.slice';
import { Button } from '../Button';
import { Thumbnail } from '../offers/Thumbnail';
import { Tag } from '../Tag';
import { Text } from '../Text';
import { themedStyles } from '../themes/theme';
import { Wrap } from '../Wrap';
import { Card } from './Card';
import { Deal, RunDates } from './OfferTerms';

const WHILE_RUNNING = ['edit', 'pause', 'end', 'runAgain'];

const STAGES = {
  draft: { tone: 'neutral', actions: ['publish', 'edit', 'delete'] },
  scheduled: { tone: 'brand', actions: WHILE_RUNNING },
  live: { tone: 'success', actions: WHILE_RUNNING },
  sold_out: { tone: 'brand', actions: WHILE_RUNNING },
  paused: { tone: 'danger', actions: ['resume', 'edit', 'end'] },
  ended: { tone: 'neutral', actions: ['runAgain'] },
};

function stageOf(offer, now) {
  const status = offerStatusAt(offer, now);
  return status === 'live' && now < toMillis(offer.startsAt) ? 'scheduled' : status;
}

/** `onAction(action, offer)` gets one of the actions in STAGES. */
export function PanelOfferCard({ offer, onAction }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const stage = useSelector((state) => stageOf(offer, selectNow(state)));
  const hasLargeText = useHasLargeText();
  const { tone, actions } = STAGES[stage];
  return (
    <Card role="group" aria-label={offer.title} style={styles.card}>
      <View style={styles.heading}>
        {!hasLargeText && <Thumbnail category={offer.category} />}
        <View style={styles.words}>
          <Text weight="bold">{offer.title}</Text>
          <Deal terms={offer} />
          <RunDates offer={offer} />
        </View>
      </View>
      <Wrap>
        <Tag tone={tone} label={t(`panel.stages.${stage}`)} />
        <Text variant="small" color="muted">
          {t('panel.usesSoFar', {
            left: offer.remainingUses,
            total: offer.totalUses,
            redeemed: offer.usesRedeemed,
          })}
        </Text>
      </Wrap>
      <Wrap style={styles.actions}>
        {actions.map((action) => (
          <Button
            key={action}
            kind="plain"
            label={t(`panel.actions.${action}`)}
            onPress={() => onAction(action, offer)}
            style={styles.action}
          />
        ))}
      </Wrap>
    </Card>
  );
}

const useStyles = themedStyles(({ colors, size, space }) => ({
  card: { paddingBottom: 0 },
  heading: { flexDirection: 'row', alignItems: 'flex-start', gap: space.md },
  words: { flex: 1, gap: space.xxs },
  actions: { gap: 0, borderTopWidth: 1, borderTopColor: colors.line },
  action: { flexGrow: 1, minWidth: size.touch, paddingHorizontal: space.xs },
}));
