import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { MAX_REASON_LENGTH, rejectionSchema } from '../../../rules/schemas/application.js';
import { useApproveMutation, useRejectMutation } from '../../redux/api/applications';
import { Button } from '../Button';
import { TextField } from '../forms/TextField';
import { useCheckedForm } from '../forms/useCheckedForm';
import { useLeaveQuestion } from '../forms/useLeaveQuestion';
import { ConfirmDialog } from '../modals/ConfirmDialog';
import { SideBySide } from '../SideBySide';
import { Text } from '../Text';
import { showMessage } from '../Toasts';

function ApproveDialog({ application: { id, cafeDraft, taxNumberInUse }, onDone, onClose }) {
  const { t } = useTranslation();
  const [approve, { error, isLoading }] = useApproveMutation();
  const send = async () => {
    if (!(await approve(id)).error) onDone('approved');
  };
  return (
    <ConfirmDialog
      title={t('review.approveTitle', { cafe: cafeDraft.name })}
      message={t('review.approveMessage')}
      confirmLabel={t('review.approve')}
      busy={isLoading}
      error={error}
      onConfirm={send}
      onClose={onClose}
    >
      {taxNumberInUse && <Text color="danger">{t('review.taxNumberInUseDetail')}</Text>}
    </ConfirmDialog>
  );
}

function RejectDialog({ application: { id, cafeDraft }, onDone, onClose }) {
  const { t } = useTranslation();
  const [reject] = useRejectMutation();
  const form = useCheckedForm(rejectionSchema, { reason: '' });
  const { question, askBefore } = useLeaveQuestion(form);
  const send = form.submit(async ({ reason }) => {
    await reject({ id, reason }).unwrap();
    onDone('rejected');
  });
  if (question) return question;
  return (
    <ConfirmDialog
      kind="danger"
      title={t('review.rejectTitle', { cafe: cafeDraft.name })}
      confirmLabel={t('review.reject')}
      busy={form.isSubmitting}
      error={form.failure}
      onConfirm={send}
      onClose={() => askBefore(onClose)}
    >
      <TextField
        form={form}
        name="reason"
        label={t('review.reason')}
        hint={t('review.reasonHint')}
        limit={MAX_REASON_LENGTH}
        multiline
        numberOfLines={3}
      />
    </ConfirmDialog>
  );
}

/** Reject and Approve, each with its question. `onDecided` is called once the server has either. */
export function Decision({ application, onDecided }) {
  const { t } = useTranslation();
  const [asked, setAsked] = useState(null);
  const onClose = () => setAsked(null);
  const onDone = (outcome) => {
    onClose();
    showMessage(t(`review.${outcome}`, { cafe: application.cafeDraft.name }));
    onDecided?.();
  };
  const dialog = { application, onDone, onClose };
  return (
    <>
      <SideBySide minWidth={112}>
        <Button kind="danger" label={t('review.reject')} onPress={() => setAsked('reject')} />
        <Button label={t('review.approve')} onPress={() => setAsked('approve')} />
      </SideBySide>
      {asked === 'approve' && <ApproveDialog {...dialog} />}
      {asked === 'reject' && <RejectDialog {...dialog} />}
    </>
  );
}
