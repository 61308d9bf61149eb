import { PROBLEMS } from '../../../rules/schemas/problems.js';
import { i18n } from '../../config/i18n';

/** A schema's message, from the form or from the server, in the user's language. */
export function problemText(message) {
  const key = Object.keys(PROBLEMS).find((name) => PROBLEMS[name] === message);
  return key ? i18n.t(`problems.${key}`) : message;
}
