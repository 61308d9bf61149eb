import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/Notice';
import { PlanOffer } from '../../components/owner/PlanOffer';
import { Screen } from '../../components/Screen';

export function Paywall({ cafe }) {
  const { t } = useTranslation();
  return (
    <Screen title={t('plan.title')}>
      <Notice tone="success" icon="check-circle-outline" message={t('plan.approved', { cafe: cafe.name })} />
      <PlanOffer />
    </Screen>
  );
}
