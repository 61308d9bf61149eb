import { randomUUID } from 'node:crypto';
import { Refusal } from '../../rules/refusals/index.js';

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

/** Holds the user's row until commit. The account may have been deleted since its request began. */
export async function lockUser(db, tx, userId) {
  const query = tx.selectFrom('users').selectAll().where('id', '=', userId);
  const user = await db.locking(query, 'users').executeTakeFirst();
  if (!user) throw new Refusal('signed_out');
  return user;
}
