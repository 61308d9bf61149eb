import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { Notice } from '../../components/Notice';
import { PlanOffer } from '../../components/owner/PlanOffer';
import { Screen } from '../../components/Screen';
import { dateTimeText } from '../../config/format';
import { selectNow } from '../../redux/slices/clock.slice';

/** Stands in for every tab but Scan once the plan has lapsed. */
export function LockedPanel({ subscription }) {
  const { t } = useTranslation();
  const when = useSelector((state) => dateTimeText(subscription.expiresAt, selectNow(state)));
  return (
    <Screen isTab hasBack title={t('panel.locked')}>
      <Notice tone="danger" icon="lock-outline" message={t('panel.lockedMessage', { when })} />
      <PlanOffer />
    </Screen>
  );
}
