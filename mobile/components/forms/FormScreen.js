import { FailureNotice } from '../FailureNotice';
import { Screen } from '../Screen';
import { useLeaveQuestion } from './useLeaveQuestion';

// A marked field may be scrolled out of sight.
const MARKED_FIELDS = { key: 'marked_fields' };

/** A form's page, with its failure above its `actions`. It asks before unsaved changes are left behind. */
export function FormScreen({ title, form, actions, children }) {
  const { question } = useLeaveQuestion(form);
  const footer = (
    <>
      <FailureNotice error={form.hasErrors ? MARKED_FIELDS : form.failure} />
      {actions}
    </>
  );
  return (
    <Screen title={title} footer={footer}>
      {children}
      {question}
    </Screen>
  );
}
