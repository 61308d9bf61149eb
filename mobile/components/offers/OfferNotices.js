import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { endsBeforeArrival } from '../../../rules/arrival.js';
import { isVisible, offerStatusAt } from '../../../rules/offers.js';
import { dateTimeText } from '../../config/format';
import { i18n } from '../../config/i18n';
import { selectNow } from '../../redux/slices/clock.slice';
import { selectIsDemo } from '../../redux/slices/server.slice';
import { Notice } from '../Notice';
import { selectHoursOnArrival, selectUserMetresTo } from './offerText';

function whyNotVisible(offer, cafe, now) {
  const status = offerStatusAt(offer, now);
  if (cafe.status === 'suspended') return i18n.t('cafe.suspended');
  if (status !== 'live') return i18n.t(`offer.${status}`);
  if (offer.remainingUses === 0) return i18n.t('offer.sold_out');
  return i18n.t('offer.scheduled', { when: dateTimeText(offer.startsAt, now) });
}

function selectWarning(state, offer, cafe) {
  const now = selectNow(state);
  if (!isVisible(offer, cafe, now)) return whyNotVisible(offer, cafe, now);
  if (endsBeforeArrival(offer, selectUserMetresTo(state, cafe), now)) return i18n.t('offer.endsFirstNotice');
  return selectHoursOnArrival(state, cafe).state === 'closesFirst' ? i18n.t('offer.closesFirstNotice') : null;
}

/** Whatever would make the walk a wasted one. */
export function OfferWarning({ offer, cafe }) {
  const warning = useSelector((state) => selectWarning(state, offer, cafe));
  return warning && <Notice tone="danger" icon="alert-circle-outline" message={warning} />;
}

export function DemoNotice() {
  const { t } = useTranslation();
  return (
    useSelector(selectIsDemo) && <Notice tone="neutral" icon="flask-outline" message={t('offer.demo')} />
  );
}
