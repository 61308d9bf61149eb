import { useTranslation } from 'react-i18next';
import { Button } from '../Button';
import { FailureNotice } from '../FailureNotice';
import { Text } from '../Text';
import { Dialog } from './Dialog';

/** Asks before something that is hard to undo. `kind` styles the confirming button, and `error` is its last failure. */
export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  keepLabel,
  kind,
  busy,
  error,
  onConfirm,
  onClose,
  children,
}) {
  const { t } = useTranslation();
  const footer = (
    <>
      <FailureNotice error={error} />
      <Button kind={kind} label={confirmLabel} busy={busy} onPress={onConfirm} />
      <Button kind="secondary" label={keepLabel ?? t('common.notNow')} onPress={onClose} />
    </>
  );
  return (
    <Dialog title={title} footer={footer} onClose={onClose}>
      {message && <Text>{message}</Text>}
      {children}
    </Dialog>
  );
}
