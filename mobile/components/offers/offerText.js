import { endsBeforeArrival, hoursOnArrival } from '../../../rules/arrival.js';
import { discountPercent } from '../../../rules/money.js';
import {
  clockText,
  dateText,
  daysFrom,
  moneyText,
  nextTimeText,
  percentOffText,
  walkText,
} from '../../config/format';
import { i18n } from '../../config/i18n';
import { selectNow } from '../../redux/slices/clock.slice';
import { selectMetresTo, selectOriginKind, selectPosition } from '../../redux/slices/location.slice';

// Selectors here give flat text, so that a row renders again only when its words change.

/** { label: "7 min", kind, sentence: "7 min walk" }, or null before there is anywhere to walk from. */
export function selectWalk(state, cafe) {
  const metres = selectMetresTo(state, cafe);
  if (metres == null) return null;
  const kind = selectOriginKind(state);
  const label = walkText(metres);
  return {
    kind,
    label: kind === 'rough' ? `~${label}` : label,
    sentence: i18n.t(`walk.${kind}Sentence`, { label }),
  };
}

/** The map's centre is not the user, so "before you get there" needs a real position. */
export const selectUserMetresTo = (state, cafe) =>
  selectPosition(state) ? selectMetresTo(state, cafe) : null;

export const selectHoursOnArrival = (state, cafe) =>
  hoursOnArrival(cafe.hours, selectUserMetresTo(state, cafe), selectNow(state));

/** "Open until 22:00" or "Closed · opens 08:00", as [first word, rest]. */
export function hoursWords({ state, changesAt }, now) {
  if (state === 'unknown') return [null, i18n.t('hours.unknown')];
  const when = changesAt && nextTimeText(changesAt, now);
  if (state === 'closed') return [i18n.t('hours.closed'), when && i18n.t('hours.opens', { when })];
  return [i18n.t('hours.open'), when ? i18n.t('hours.until', { when }) : i18n.t('hours.allDay')];
}

function hoursWarning(hours, now) {
  if (hours.state === 'closed') return hoursWords(hours, now).filter(Boolean).join(' ');
  if (hours.state === 'open' || hours.state === 'unknown') return null;
  return i18n.t(`hours.${hours.state}`, { time: clockText(hours.changesAt) });
}

function termsText(offer) {
  if (offer.type === 'gift')
    return { badge: i18n.t('offer.gift'), spoken: `${i18n.t('offer.gift')}: ${offer.giftText}` };
  const prices = { price: moneyText(offer.dealPrice), original: moneyText(offer.originalPrice) };
  return { badge: percentOffText(discountPercent(offer)), spoken: i18n.t('offer.priceSentence', prices) };
}

/** All that an offer's row says, and the same as one sentence for a screen reader. */
export function selectOfferText(state, offer, cafe) {
  const now = selectNow(state);
  const walk = selectWalk(state, cafe);
  const hours = selectHoursOnArrival(state, cafe);
  const warning = hoursWarning(hours, now);
  const endsFirst = endsBeforeArrival(offer, selectUserMetresTo(state, cafe), now);
  const when = daysFrom(now, offer.endsAt) === 0 ? clockText(offer.endsAt) : dateText(offer.endsAt, now);
  const ends = i18n.t(endsFirst ? 'offer.endsFirst' : 'offer.ends', { when });
  const left = i18n.t('offer.left', { count: offer.remainingUses });
  const { badge, spoken } = termsText(offer);
  return {
    badge,
    left,
    ends,
    endsFirst,
    warning,
    openLine: hours.state === 'open' ? hoursWords(hours, now).join(' ') : null,
    walkLabel: walk?.label,
    walkKind: walk?.kind,
    sentence: [offer.title, cafe.name, spoken, walk?.sentence, warning, left, ends]
      .filter(Boolean)
      .join(', '),
  };
}
