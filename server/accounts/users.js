import { randomUUID } from 'node:crypto';
import { Refusal } from '../../rules/refusals/index.js';
import { locking } from '../db/engines.js';
import { precompiled } from '../db/precompiled.js';

export const newUserRow = ({ email, role = 'customer' }, now) => ({
  id: randomUUID(),
  email,
  role,
  notifyEnabled: 1,
  createdAt: now,
});

/** `email` must have passed through `emailField`. */
export async function findOrCreateUser(tx, email, now) {
  await tx
    .insertInto('users')
    .values(newUserRow({ email }, now))
    .onConflict((conflict) => conflict.column('email').doNothing())
    .execute();
  return tx.selectFrom('users').selectAll().where('email', '=', email).executeTakeFirstOrThrow();
}

const selectLockedUser = precompiled((tx, { userId }) =>
  locking(tx, tx.selectFrom('users').selectAll().where('id', '=', userId), 'users'),
);

/** Holds the user's row until commit. The account may have been deleted since its request began. */
export async function lockUser(tx, userId) {
  const [user] = await selectLockedUser(tx, { userId });
  if (!user) throw new Refusal('signed_out');
  return user;
}
