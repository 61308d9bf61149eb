import { useTranslation } from 'react-i18next';
import { Decision } from '../../components/admin/Decision';
import { EmptyState } from '../../components/EmptyState';
import { IconRow } from '../../components/IconRow';
import { Notice } from '../../components/Notice';
import { ApplicationSummary } from '../../components/owner/ApplicationSummary';
import { isAdmin, withAccount } from '../../components/owner/withAccount';
import { PendingScreen } from '../../components/PendingScreen';
import { Screen } from '../../components/Screen';
import { usePendingApplicationsQuery } from '../../redux/api/applications';

function WholeApplication({ route, navigation }) {
  const { t } = useTranslation();
  const title = t('review.application');
  const { data: applications, error, refetch } = usePendingApplicationsQuery();
  if (!applications) return <PendingScreen title={title} error={error} onRetry={refetch} />;

  const application = applications.find(({ id }) => id === route.params.id);
  if (!application) {
    return (
      <Screen title={title}>
        <EmptyState icon="check-all" message={t('refusals.already_reviewed')} />
      </Screen>
    );
  }
  const { email, taxNumberInUse } = application;
  return (
    <Screen
      title={title}
      footer={<Decision application={application} onDecided={() => navigation.popTo('Review')} />}
    >
      {taxNumberInUse && (
        <Notice tone="danger" icon="alert-outline" message={t('review.taxNumberInUseDetail')} />
      )}
      <ApplicationSummary application={application}>
        {email && <IconRow icon="account-outline" label={email} detail={t('review.applicant')} />}
      </ApplicationSummary>
    </Screen>
  );
}

export const ReviewApplication = withAccount(WholeApplication, {
  titleKey: 'review.application',
  isAllowed: isAdmin,
});
