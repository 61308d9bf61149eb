import { getSystemErrorMap } from 'node:util';
import { OperatorError } from '../OperatorError.js';

export const NOT_UTF8 = 'this is not UTF-8 text. Save the file as UTF-8';

/** `where` is such as "line 3", and `path` such as ['offers', 0, 'title']. */
export function problemAt(where, path, message) {
  const field = path.map((key) => (typeof key === 'number' ? `[${key}]` : `.${key}`)).join('');
  const location = field ? `${where}, ${field.replace(/^\./, '')}` : where;
  // A message may quote the file, whose line breaks and escape codes must not reach the terminal.
  return new OperatorError(`${location}: ${message}`.replace(/\p{Cc}+/gu, ' '));
}

export function parseAt(where, schema, value) {
  const { data, error } = schema.safeParse(value);
  if (!error) return data;
  const [{ path, message, expected }] = error.issues;
  const isQuoted =
    expected === 'number' && typeof path.reduce((part, key) => part?.[key], value) === 'string';
  throw problemAt(where, path, isQuoted ? 'This must be a number, without quotes' : message);
}

/** `advice` follows the parser's own complaint. */
export function parseJsonAt(where, text, advice) {
  try {
    return JSON.parse(text);
  } catch (error) {
    throw problemAt(where, [], `this is not valid JSON (${error.message}). ${advice}`);
  }
}

/** Turns the system's refusal to read `path` into the operator's error, and leaves any other as it is. */
export function explainUnreadable(path, error) {
  if (!error.syscall) return error;
  return new OperatorError(`Cannot read ${path}: ${getSystemErrorMap().get(error.errno)[1]}`);
}
