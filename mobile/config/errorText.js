import { i18n } from './i18n';

/** A failed request's reason in the user's language. A reason newer than the app shows as the server gave it. */
export function errorText(error) {
  const key = `refusals.${error.key}`;
  return i18n.exists(key) ? i18n.t(key) : (error.message ?? i18n.t('refusals.server_error'));
}
