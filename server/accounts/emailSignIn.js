import { randomInt } from 'node:crypto';
import { Refusal } from '../../rules/refusals/index.js';
import { SIGN_IN_CODE_DIGITS, SIGN_IN_CODE_LIFETIME } from '../../rules/signIn.js';
import { DAY, HOUR } from '../../rules/time.js';
import { lockAllowance, writeThenRefuse } from './allowances.js';
import { hashSecret, startSession } from './sessions.js';
import { signInMail } from './signInMail.js';
import { findOrCreateUser } from './users.js';

const MAX_WRONG_TRIES_A_CODE = 5;
const CODES_SENT = { name: 'sign-in codes', max: 5, per: HOUR };
const WRONG_TRIES = { name: 'wrong sign-in codes', max: 20, per: DAY };

const randomDigits = () => String(randomInt(10 ** SIGN_IN_CODE_DIGITS)).padStart(SIGN_IN_CODE_DIGITS, '0');

const hashCode = (email, code) => hashSecret(`${email} ${code}`);

function replaceCode(tx, email, code, now) {
  const fields = { codeHash: hashCode(email, code), wrongTries: 0, expiresAt: now + SIGN_IN_CODE_LIFETIME };
  return tx
    .insertInto('signInCodes')
    .values({ keyHash: hashSecret(email), ...fields })
    .onConflict((conflict) => conflict.column('keyHash').doUpdateSet(fields))
    .execute();
}

export const forgetSignInCode = (tx, email) =>
  tx.deleteFrom('signInCodes').where('keyHash', '=', hashSecret(email)).execute();

/** A mail that cannot be sent costs the address nothing, and leaves its earlier code working. */
export async function sendSignInCode({ db, clock, mailer, log }, email, language) {
  const now = clock.now();
  await db.write(async (tx) => {
    const sent = await lockAllowance(tx, CODES_SENT, email, now);
    if (sent.isSpent) throw new Refusal('too_many_codes');
    await sent.use(now);
  });

  const code = randomDigits();
  try {
    await mailer.send({ to: email, ...signInMail(code, language) });
  } catch (error) {
    // The error's message may quote the address.
    const { code: fault, command, responseCode } = error;
    log.error({ fault, command, responseCode }, 'The mail server did not take a sign-in mail');
    await db.write(async (tx) => (await lockAllowance(tx, CODES_SENT, email, now)).refund(now));
    throw new Refusal('mail_failed');
  }
  await db.write((tx) => replaceCode(tx, email, code, now));
}

/** Resolves to { token, user }, and makes the account if the address is new. */
export function signInWithCode({ db, clock }, { email, code }) {
  return writeThenRefuse(db, async (tx) => {
    const now = clock.now();
    const wrongTries = await lockAllowance(tx, WRONG_TRIES, email, now);
    if (wrongTries.isSpent) throw new Refusal('too_many_wrong_codes');

    // The try counts as wrong until it proves right, and then the row goes.
    const sent = await tx
      .updateTable('signInCodes')
      .set((row) => ({ wrongTries: row('wrongTries', '+', 1) }))
      .where('keyHash', '=', hashSecret(email))
      .where('expiresAt', '>', now)
      .where('wrongTries', '<', MAX_WRONG_TRIES_A_CODE)
      .returning('codeHash')
      .executeTakeFirst();
    if (!sent) throw new Refusal('wrong_code');
    if (sent.codeHash !== hashCode(email, code)) {
      await wrongTries.use(now);
      return new Refusal('wrong_code');
    }

    await forgetSignInCode(tx, email);
    const user = await findOrCreateUser(tx, email, now);
    return { token: await startSession(tx, user.id, now), user };
  });
}
