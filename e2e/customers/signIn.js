import crc32 from 'crc-32';
import { toPublicUser } from '../../server/accounts/replies.js';
import { expect } from '../support/test.js';

const SESSION_KEY = 'cafe-deals.session';

/** Options for `openApp`: the phone starts out with the session of `user`, who comes from `addUser`. */
export function signedInAs(server, user) {
  const fields = { token: user.token, user: toPublicUser(user), _persist: { version: 1, rehydrated: true } };
  const text = JSON.stringify(
    Object.fromEntries(Object.entries(fields).map(([name, value]) => [name, JSON.stringify(value)])),
  );
  const localStorage = [{ name: SESSION_KEY, value: `${crc32.str(text)} ${text}` }];
  return { storageState: { cookies: [], origins: [{ origin: server.url, localStorage }] } };
}

/** Goes through the open Sign-in screen with the code that the server mails. */
export async function signInByMail(page, server, email) {
  await page.getByLabel('E-mail address').fill(email);
  await page.getByRole('button', { name: 'Send code' }).click();
  await expect(page.getByLabel('Sign-in code')).toBeVisible();
  await page.getByLabel('Sign-in code').fill(/\d{6}/.exec(server.outbox.at(-1).text)[0]);
  await page.getByRole('button', { name: 'Sign in', exact: true }).click();
}
