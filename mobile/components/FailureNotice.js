import { errorText } from '../config/errorText';
import { Notice } from './Notice';

/** Why the last try failed, kept in sight beside the button that tries again. */
export function FailureNotice({ error }) {
  if (!error) return null;
  const icon = error.isUnreachable ? 'cloud-off-outline' : 'alert-circle-outline';
  return <Notice tone="danger" icon={icon} message={errorText(error)} />;
}
