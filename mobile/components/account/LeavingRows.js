import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSignOutMutation } from '../../redux/api/auth';
import { useDeleteAccountMutation, useMeQuery } from '../../redux/api/me';
import { IconRow } from '../IconRow';
import { ConfirmDialog } from '../modals/ConfirmDialog';
import { Text } from '../Text';
import { showMessage } from '../Toasts';

function DeleteAccountDialog({ onClose }) {
  const { t } = useTranslation();
  const cafe = useMeQuery().data?.cafe;
  const [deleteAccount, { error, isLoading }] = useDeleteAccountMutation();
  async function confirm() {
    if (!(await deleteAccount()).error) showMessage(t('profile.deleted'));
  }
  return (
    <ConfirmDialog
      kind="danger"
      title={t('profile.deleteQuestion')}
      message={t('profile.deleteWarning')}
      confirmLabel={t('profile.deleteConfirm')}
      busy={isLoading}
      error={error}
      onConfirm={confirm}
      onClose={onClose}
    >
      {cafe && <Text weight="medium">{t('profile.deleteCafeWarning', { cafe: cafe.name })}</Text>}
    </ConfirmDialog>
  );
}

/** Sign out, and delete the account. */
export function LeavingRows() {
  const { t } = useTranslation();
  const [signOut, { isLoading }] = useSignOutMutation();
  const [isDeleting, setIsDeleting] = useState(false);
  return (
    <>
      <IconRow
        icon="logout"
        label={t('profile.signOut')}
        trailing={false}
        disabled={isLoading}
        onPress={() => signOut()}
      />
      <IconRow
        icon="trash-can-outline"
        color="danger"
        label={t('profile.delete')}
        trailing={false}
        onPress={() => setIsDeleting(true)}
      />
      {isDeleting && <DeleteAccountDialog onClose={() => setIsDeleting(false)} />}
    </>
  );
}
