import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { rejectionSchema } from '../../../rules/schemas/application.js';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { FailureNotice } from '../../components/forms/FailureNotice';
import { SideBySide } from '../../components/forms/SideBySide';
import { TextField } from '../../components/forms/TextField';
import { useCheckedForm } from '../../components/forms/useCheckedForm';
import { IconRow } from '../../components/IconRow';
import { ConfirmDialog } from '../../components/modals/ConfirmDialog';
import { Notice } from '../../components/Notice';
import { ApplicationSummary } from '../../components/owner/ApplicationSummary';
import { isAdmin, withAccount } from '../../components/owner/withAccount';
import { PendingScreen } from '../../components/PendingScreen';
import { Screen } from '../../components/Screen';
import { showMessage } from '../../components/Toasts';
import {
  useApproveMutation,
  usePendingApplicationsQuery,
  useRejectMutation,
} from '../../redux/api/applications';

function Decision({ application, navigation }) {
  const { t } = useTranslation();
  const { id, email, cafeDraft, taxNumberInUse } = application;
  const [approve, approval] = useApproveMutation();
  const [reject] = useRejectMutation();
  const form = useCheckedForm(rejectionSchema, { reason: '' });
  const [isRejecting, setIsRejecting] = useState(false);

  const leave = (outcome) => {
    showMessage(t(`review.${outcome}`, { cafe: cafeDraft.name }));
    navigation.popTo('Review');
  };
  const sendApproval = async () => {
    const { error } = await approve(id);
    if (!error) leave('approved');
  };
  const sendRejection = form.submit(async ({ reason }) => {
    await reject({ id, reason }).unwrap();
    leave('rejected');
  });

  const footer = (
    <>
      <FailureNotice error={approval.error} />
      <SideBySide>
        <Button
          kind="danger"
          label={t('review.reject')}
          disabled={approval.isLoading}
          onPress={() => setIsRejecting(true)}
        />
        <Button label={t('review.approve')} busy={approval.isLoading} onPress={sendApproval} />
      </SideBySide>
    </>
  );
  return (
    <Screen title={t('review.application')} footer={footer}>
      {taxNumberInUse && (
        <Notice tone="danger" icon="alert-outline" message={t('review.taxNumberInUseDetail')} />
      )}
      <ApplicationSummary application={application}>
        {email && <IconRow icon="account-outline" label={email} detail={t('review.applicant')} />}
      </ApplicationSummary>
      {isRejecting && (
        <ConfirmDialog
          kind="danger"
          title={t('review.rejectTitle', { cafe: cafeDraft.name })}
          confirmLabel={t('review.reject')}
          busy={form.isSubmitting}
          onConfirm={sendRejection}
          onClose={() => setIsRejecting(false)}
        >
          <TextField
            form={form}
            name="reason"
            label={t('review.reason')}
            hint={t('review.reasonHint')}
            multiline
            numberOfLines={3}
          />
          <FailureNotice error={form.failure} />
        </ConfirmDialog>
      )}
    </Screen>
  );
}

function ApplicationLoader({ route, navigation }) {
  const { t } = useTranslation();
  const { data: applications, error, refetch } = usePendingApplicationsQuery();
  if (!applications) return <PendingScreen title={t('review.application')} error={error} onRetry={refetch} />;
  const application = applications.find(({ id }) => id === route.params.id);
  if (application) return <Decision application={application} navigation={navigation} />;
  return (
    <Screen title={t('review.application')}>
      <EmptyState icon="check-all" message={t('refusals.already_reviewed')} />
    </Screen>
  );
}

export const ReviewApplication = withAccount(ApplicationLoader, {
  titleKey: 'review.application',
  isAllowed: isAdmin,
});
