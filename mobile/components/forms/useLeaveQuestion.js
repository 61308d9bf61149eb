import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { ConfirmDialog } from '../modals/ConfirmDialog';

/** A browser's reload or close is out of the navigator's sight, and the browser words that question itself. */
function useUnloadQuestion(isNeeded) {
  useEffect(() => {
    if (!isNeeded || Platform.OS !== 'web') return undefined;
    const ask = (event) => event.preventDefault();
    window.addEventListener('beforeunload', ask);
    return () => window.removeEventListener('beforeunload', ask);
  }, [isNeeded]);
}

/**
 * Asks before a form's unsaved changes are left behind. Render `question` while there is one.
 * `askBefore(leave)` guards a way out that is not navigation, such as closing a dialog.
 */
export function useLeaveQuestion(form) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [held, setHeld] = useState(null);
  // A save leaves the screen before it has finished submitting.
  const hasChanges = form.isDirty && !form.isSubmitting;
  const askBefore = (leave) => (hasChanges ? setHeld({ leave }) : leave());
  usePreventRemove(hasChanges, ({ data }) => askBefore(() => navigation.dispatch(data.action)));
  useUnloadQuestion(form.isDirty);

  const discard = () => {
    setHeld(null);
    held.leave();
  };
  const question = held && (
    <ConfirmDialog
      kind="danger"
      title={t('form.discardTitle')}
      message={t('form.discardMessage')}
      confirmLabel={t('form.discard')}
      keepLabel={t('form.keepEditing')}
      onConfirm={discard}
      onClose={() => setHeld(null)}
    />
  );
  return { question, askBefore };
}
