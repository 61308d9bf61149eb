import { Refusal } from '../../rules/refusals/index.js';
import { startSession } from './sessions.js';
import { findOrCreateUser, newUserRow } from './users.js';

async function useTokenOnce(tx, { tokenHash, expiresAt }) {
  const isFirstUse = await tx
    .insertInto('usedIdentityTokens')
    .values({ keyHash: tokenHash, expiresAt })
    .onConflict((conflict) => conflict.doNothing())
    .returning('keyHash')
    .executeTakeFirst();
  if (!isFirstUse) throw new Refusal('bad_identity');
}

const findLinkedUser = (tx, { provider, subject }) =>
  tx
    .selectFrom('identities')
    .innerJoin('users', 'users.id', 'identities.userId')
    .selectAll('users')
    .where('provider', '=', provider)
    .where('subject', '=', subject)
    .executeTakeFirst();

const createUserWithoutEmail = (tx, now) =>
  tx
    .insertInto('users')
    .values(newUserRow({ email: null }, now))
    .returningAll()
    .executeTakeFirstOrThrow();

/** An address that the provider vouches for joins the account that has it. */
async function linkUser(tx, identity, now) {
  const { provider, subject, email } = identity;
  const user = email ? await findOrCreateUser(tx, email, now) : await createUserWithoutEmail(tx, now);
  const isLinked = await tx
    .insertInto('identities')
    .values({ provider, subject, userId: user.id })
    .onConflict((conflict) => conflict.doNothing())
    .returning('userId')
    .executeTakeFirst();
  if (isLinked) return user;
  // Another first sign-in of the same person got there first.
  if (!email) await tx.deleteFrom('users').where('id', '=', user.id).execute();
  return findLinkedUser(tx, identity);
}

/** Resolves to { token, user }. */
export async function signInWithProvider({ db, clock }, provider, proof) {
  const now = clock.now();
  const identity = await provider.verify(proof, now);
  return db.write(async (tx) => {
    await useTokenOnce(tx, identity);
    const user = (await findLinkedUser(tx, identity)) ?? (await linkUser(tx, identity, now));
    return { token: await startSession(tx, user.id, now), user };
  });
}
