import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/Notice';
import { ApplicationSummary } from '../../components/owner/ApplicationSummary';
import { Screen } from '../../components/Screen';

export function ApplicationStatus({ application }) {
  const { t } = useTranslation();
  return (
    <Screen title={t('application.statusTitle')}>
      <Notice icon="timer-sand" message={t('application.pending')} />
      <ApplicationSummary application={application} />
    </Screen>
  );
}
