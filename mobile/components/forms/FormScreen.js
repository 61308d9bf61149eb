import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '../modals/ConfirmDialog';
import { Screen } from '../Screen';
import { FailureNotice } from './FailureNotice';

// A marked field may be scrolled out of sight.
const MARKED_FIELDS = { key: 'marked_fields' };

/** A form's page, with its failure above its `actions`. It asks before unsaved changes are left behind. */
export function FormScreen({ title, form, actions, children }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [heldAction, setHeldAction] = useState(null);
  // A save leaves the screen before it has finished submitting.
  usePreventRemove(form.isDirty && !form.isSubmitting, ({ data }) => setHeldAction(data.action));

  const discard = () => {
    setHeldAction(null);
    navigation.dispatch(heldAction);
  };

  const footer = (
    <>
      <FailureNotice error={form.hasErrors ? MARKED_FIELDS : form.failure} />
      {actions}
    </>
  );
  return (
    <Screen title={title} footer={footer}>
      {children}
      {heldAction && (
        <ConfirmDialog
          kind="danger"
          title={t('form.discardTitle')}
          message={t('form.discardMessage')}
          confirmLabel={t('form.discard')}
          keepLabel={t('form.keepEditing')}
          onConfirm={discard}
          onClose={() => setHeldAction(null)}
        />
      )}
    </Screen>
  );
}
