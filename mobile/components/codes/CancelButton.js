import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useCancelCodeMutation } from '../../redux/api/codes';
import { Button } from '../Button';
import { ConfirmDialog } from '../modals/ConfirmDialog';

function CancelDialog({ code, onClose }) {
  const { t } = useTranslation();
  const [cancelCode, { error, isLoading }] = useCancelCodeMutation();
  return (
    <ConfirmDialog
      kind="danger"
      title={t('code.cancelQuestion')}
      message={t('code.cancelWarning')}
      confirmLabel={t('code.cancelConfirm')}
      keepLabel={t('code.keep')}
      busy={isLoading}
      error={error}
      onConfirm={() => cancelCode(code.id)}
      onClose={onClose}
    />
  );
}

/** Shown only for an open code, so its question goes with it once the code closes. */
export function CancelButton({ code }) {
  const { t } = useTranslation();
  const [isAsking, setIsAsking] = useState(false);
  return (
    <>
      <Button kind="secondary" label={t('code.cancel')} onPress={() => setIsAsking(true)} />
      {isAsking && <CancelDialog code={code} onClose={() => setIsAsking(false)} />}
    </>
  );
}
